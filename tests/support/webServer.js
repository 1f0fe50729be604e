import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-handler';
import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorConfig.js';
import { ROOT_DIRECTORY, RUNTIME_DIRECTORY } from '../../dev/launcher/emulators.js';
import { EXPORT_ENVIRONMENT, OFFLINE_ENVIRONMENT } from '../../scripts/exportEnvironment.js';
import { LONDON } from './defaults.js';

const BUILD_DIRECTORY = path.join(RUNTIME_DIRECTORY, 'web');

export const PHONE_CONTEXT = {
  baseURL: `http://${LOOPBACK_HOST}:${PORTS.app}`,
  viewport: { width: 360, height: 740 },
  isMobile: true,
  hasTouch: true,
  timezoneId: LONDON,
  permissions: ['clipboard-read', 'clipboard-write'],
};

export function findChromium() {
  const candidates = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ].filter(Boolean);
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Builds the dev entry for the web, unless SKIP_BUILD is set, and serves it. Returns a stop function. */
export default async function startWebServer() {
  if (!process.env.SKIP_BUILD) {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', 'web', '--output-dir', BUILD_DIRECTORY, 'dev'],
      {
        cwd: ROOT_DIRECTORY,
        // CI takes the time to test a bundle optimized as in production.
        env: { ...process.env, ...(process.env.CI ? EXPORT_ENVIRONMENT : OFFLINE_ENVIRONMENT) },
      },
    );
  }
  const options = {
    public: BUILD_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => serveStatic(request, response, options));
  await once(server.listen(PORTS.app, LOOPBACK_HOST), 'listening');
  return () => server.close();
}
