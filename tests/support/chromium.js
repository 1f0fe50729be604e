import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorConfig.js';
import { LONDON } from './defaults.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // Extra renderer processes that cost about 1.5 seconds of CPU per browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Requests to outside hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Changes to navigation that break automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const PHONE_CONTEXT = {
  baseURL: `http://${LOOPBACK_HOST}:${PORTS.app}`,
  viewport: { width: 360, height: 740 },
  isMobile: true,
  hasTouch: true,
  timezoneId: LONDON,
  permissions: ['clipboard-read', 'clipboard-write'],
};

function findExecutable() {
  const executablePath = [process.env.CHROMIUM_PATH, ...EXECUTABLE_NAMES]
    .filter(Boolean)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export const getLaunchOptions = () => ({
  executablePath: findExecutable(),
  args: [`--disable-features=${DISABLED_FEATURES.join()}`],
});
