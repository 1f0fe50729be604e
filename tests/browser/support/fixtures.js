import { test as baseTest, expect } from '@playwright/test';
import { FIREBASE_CONFIG } from '../../../dev/emulatorConfig.js';
import { setServerClock } from '../../../dev/launcher/controls.js';
import { startEmulators } from '../../../dev/launcher/emulators.js';
import { NOW, toIso } from '../../support/defaults.js';
import { createLogin, EmulatedServer } from '../../support/emulatedServer.js';
import { PHONE_CONTEXT } from '../../support/chromium.js';
import { resetFirestore } from './resetFirestore.js';

// Chromium logs each refused request, and Firestore each lost connection.
const EXPECTED_CONSOLE_OUTPUT = /Failed to load resource|@firebase\/firestore/;

/** The browser storage of a stored sign-in. accounts.spec.js covers signing in through the form. */
function createSignedInState({ authUser }) {
  const storedUser = authUser.toJSON();
  // The token's real expiry would be compared with the page's pinned clock.
  storedUser.stsTokenManager.expirationTime = NOW;
  const entry = {
    name: `firebase:authUser:${FIREBASE_CONFIG.apiKey}:[DEFAULT]`,
    value: JSON.stringify(storedUser),
  };
  return { cookies: [], origins: [{ origin: PHONE_CONTEXT.baseURL, localStorage: [entry] }] };
}

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
async function provideEmulators({}, provide) {
  const emulators = await startEmulators();
  await provide(emulators);
  await emulators.stop();
}

export const test = baseTest.extend({
  emulators: [provideEmulators, { scope: 'worker', auto: true, timeout: 180_000 }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  async server({}, provide) {
    const server = new EmulatedServer();
    await setServerClock(toIso(NOW));
    await provide(server);
    await server.closePlayers();
    await server.waitForJobs();
    await resetFirestore();
  },

  /** `openPlayerPage(player?, path?)` opens a separate browser profile. Any console warning fails the test. */
  async openPlayerPage({ browser, server }, provide) {
    const contexts = [];
    const consoleErrors = [];
    await provide(async (player, path = '/') => {
      const context = await browser.newContext({
        ...PHONE_CONTEXT,
        reducedMotion: 'reduce',
        storageState: player ? createSignedInState(player) : undefined,
      });
      contexts.push(context);
      await context.clock.setSystemTime(server.now);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack));
      page.on('console', (message) => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !EXPECTED_CONSOLE_OUTPUT.test(message.text())
        )
          consoleErrors.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { createLogin, expect };
