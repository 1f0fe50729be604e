/* eslint-disable no-empty-pattern -- Playwright requires a destructuring pattern */
import { test as baseTest, expect } from '@playwright/test';
import { setServerClock } from '../../../dev/launcher/controls.js';
import { startEmulators } from '../../../dev/launcher/emulators.js';
import { NOW, toIso } from '../../support/defaults.js';
import { createLogin, EmulatedServer } from '../../support/emulatedServer.js';
import { PagePool, storeSignIn } from './pagePool.js';
import { resetFirestore } from './resetFirestore.js';

async function provideEmulators({}, provide) {
  const emulators = await startEmulators();
  await provide(emulators);
  await emulators.stop();
}

export const test = baseTest.extend({
  emulators: [provideEmulators, { scope: 'worker', auto: true, timeout: 180_000 }],
  pagePool: [({ browser }, provide) => provide(new PagePool(browser)), { scope: 'worker' }],

  async server({}, provide) {
    const server = new EmulatedServer();
    await setServerClock(toIso(NOW));
    await provide(server);
    await server.closePlayers();
    await server.waitForJobs();
    await resetFirestore();
  },

  /** `openPlayerPage(player?, path?)` opens a separate browser profile. Any console warning fails the test. */
  async openPlayerPage({ pagePool, server }, provide) {
    await provide(async (player, path = '/') => {
      const page = await pagePool.acquirePage();
      if (player) await storeSignIn(page, player);
      await page.clock.setSystemTime(server.now);
      await page.goto(path);
      return page;
    });
    expect(await pagePool.releasePages()).toEqual([]);
  },
});

export { createLogin, expect };
