import { expect } from '@playwright/test';
import range from 'lodash/range.js';
import { findCheckbox } from './interactions.js';

const MOVE_COUNT = 12;

/** A page's timers fire in order, so its shorter hold timer has run by the time this resolves. */
const waitInPage = (page, delayMs) =>
  page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), delayMs);

export async function getCellCenter(page, name) {
  await expect(findCheckbox(page, name)).toBeInViewport();
  const { x, y, width, height } = await findCheckbox(page, name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Playwright has no touch drag, so this sends DevTools touch events. */
export async function dragBetweenPoints(page, from, to, { holdMs = 700 } = {}) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const points = range(1, MOVE_COUNT + 1).map((step) => ({
    x: from.x + ((to.x - from.x) * step) / MOVE_COUNT,
    y: from.y + ((to.y - from.y) * step) / MOVE_COUNT,
  }));
  // Not awaited before a swipe, so that a slow machine can't turn it into a hold.
  const touchStart = sendTouch('touchStart', [from]);
  if (holdMs > 0) await touchStart.then(() => waitInPage(page, holdMs));
  for (const point of points) await sendTouch('touchMove', [point]);
  await sendTouch('touchEnd', []);
}

export async function dragByTouch(page, fromName, toName, options) {
  await dragBetweenPoints(
    page,
    await getCellCenter(page, fromName),
    await getCellCenter(page, toName),
    options,
  );
}
