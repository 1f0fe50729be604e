import { FIREBASE_CONFIG } from '../../../dev/emulatorConfig.js';
import { PHONE_CONTEXT } from '../../support/chromium.js';
import { NOW } from '../../support/defaults.js';
import { BLANK_PAGE_PATH } from '../../support/webServer.js';

const AUTH_STORAGE_KEY = `firebase:authUser:${FIREBASE_CONFIG.apiKey}:[DEFAULT]`;

// Chromium logs each refused request, and Firestore each lost connection.
const EXPECTED_CONSOLE_OUTPUT = /Failed to load resource|@firebase\/firestore/;

/** Stores a sign-in. accounts.spec.js covers signing in through the form. */
export async function storeSignIn(page, { authUser }) {
  const storedUser = authUser.toJSON();
  // The token's real expiry would be compared with the page's pinned clock.
  storedUser.stsTokenManager.expirationTime = NOW;
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [AUTH_STORAGE_KEY, JSON.stringify(storedUser)],
  );
}

async function resetPage(page) {
  const context = page.context();
  for (const popup of context.pages().filter((other) => other !== page)) await popup.close();
  await context.setOffline(false);
  await page.goto(BLANK_PAGE_PATH);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate(() => localStorage.clear());
}

/**
 * Pages with a browser profile each, reused between tests: a renderer that has already compiled
 * the app starts it in half the time.
 */
export class PagePool {
  #pages = [];
  #acquiredCount = 0;
  #consoleErrors = [];

  constructor(browser) {
    this.browser = browser;
  }

  /** A blank page on the app's origin, with empty storage. */
  async acquirePage() {
    const index = this.#acquiredCount;
    this.#acquiredCount += 1;
    this.#pages[index] ??= await this.#createPage();
    return this.#pages[index];
  }

  /** Resolves to the errors and warnings that the acquired pages logged. */
  async releasePages() {
    await Promise.all(this.#pages.slice(0, this.#acquiredCount).map(resetPage));
    this.#acquiredCount = 0;
    return this.#consoleErrors.splice(0);
  }

  async #createPage() {
    const context = await this.browser.newContext({ ...PHONE_CONTEXT, reducedMotion: 'reduce' });
    const page = await context.newPage();
    page.on('pageerror', (error) => this.#consoleErrors.push(error.stack));
    page.on('console', (message) => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !EXPECTED_CONSOLE_OUTPUT.test(message.text())
      )
        this.#consoleErrors.push(message.text());
    });
    await page.goto(BLANK_PAGE_PATH);
    return page;
  }
}
