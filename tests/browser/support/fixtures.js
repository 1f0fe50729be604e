import { test as baseTest, expect } from '@playwright/test';
import { FIREBASE_CONFIG } from '../../../dev/emulatorConfig.js';
import { setServerClock } from '../../../dev/launcher/controls.js';
import { startEmulators } from '../../../dev/launcher/emulators.js';
import { NOW, toIso } from '../../support/defaults.js';
import { createLogin, EmulatedServer } from '../../support/emulatedServer.js';
import { PHONE_CONTEXT } from '../../support/webServer.js';

// Chromium logs each refused request, and Firestore each lost connection.
const EXPECTED_CONSOLE_OUTPUT = /Failed to load resource|@firebase\/firestore/;

/** The browser storage of a stored sign-in. accounts.spec.js covers signing in through the form. */
function createSignedInState({ authUser }) {
  const entry = {
    name: `firebase:authUser:${FIREBASE_CONFIG.apiKey}:[DEFAULT]`,
    value: JSON.stringify(authUser),
  };
  return { cookies: [], origins: [{ origin: PHONE_CONTEXT.baseURL, localStorage: [entry] }] };
}

// The Firestore emulator keeps evaluating a closed page's listeners, which slows every later write.
const TESTS_PER_EMULATOR_START = 20;

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
async function provideEmulators({}, provide) {
  let emulators;
  let testCount = 0;
  await provide(async () => {
    if (testCount % TESTS_PER_EMULATOR_START === 0) {
      await emulators?.stop();
      emulators = await startEmulators();
    }
    testCount += 1;
  });
  await emulators?.stop();
}

export const test = baseTest.extend({
  prepareEmulators: [provideEmulators, { scope: 'worker', timeout: 60_000 }],

  async server({ prepareEmulators }, provide) {
    await prepareEmulators();
    const server = new EmulatedServer();
    await setServerClock(toIso(NOW));
    await provide(server);
    await server.closePlayers();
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
