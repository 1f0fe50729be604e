import { expect } from '@playwright/test';
import { drawScreenshot } from '../../../dev/demo/sampleData.js';
import { PORTS } from '../../../dev/emulatorConfig.js';

const findByRole = (scope, role, name) => scope.getByRole(role, { name, exact: true }).first();

export const findButton = (scope, name) => findByRole(scope, 'button', name);
export const findCheckbox = (scope, name) => findByRole(scope, 'checkbox', name);
export const findPaintedCells = (page) =>
  page.getByRole('checkbox', { name: /\d\d:\d\d/, checked: true });
export const findField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const findText = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const tapButton = (scope, name) => findButton(scope, name).click();
export const tapTab = (page, name) => page.getByRole('tab', { name }).click();
export const tapRadio = (page, name) => findByRole(page, 'radio', name).click();

export async function tapButtons(page, ...names) {
  for (const name of names) await tapButton(page, name);
}

export const expectText = (page, text) => expect(findText(page, text)).toBeVisible();
export const expectButton = (scope, name) => expect(findButton(scope, name)).toBeVisible();

export const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await findField(page, label).fill(value);
}

export async function signIn(page, { email, password }) {
  await fillFields(page, { Email: email, Password: password });
  await tapButton(page, 'Sign in');
  await expectText(page, 'Ready to play');
}

export async function submitSignUp(page, { gamerTag, email, password }) {
  await fillFields(page, { 'Gamer tag': gamerTag, Email: email, Password: password });
  await tapButton(page, 'Sign up');
}

export async function joinWithCode(page, code) {
  await tapButton(page, 'Join with code');
  await fillFields(page, { 'Join code': code });
  await tapButton(page, 'Join tournament');
}

export async function choosePicture(page, buttonName, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'picture.png',
    mimeType: 'image/png',
    buffer: buffer ?? (await drawScreenshot('3 - 1')),
  });
}

export function fillScore(page, { home, away }, homeGoals, awayGoals) {
  return fillFields(page, {
    [`Goals for ${home.gamerTag}`]: homeGoals,
    [`Goals for ${away.gamerTag}`]: awayGoals,
  });
}

export async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await tapButton(page, 'Send');
}

const isBackendUrl = (url) => url.port !== String(PORTS.app);

/** Holds every request to the emulators until the returned function is called. */
export async function stallBackend(page) {
  let resumeBackend;
  const resumed = new Promise((resolve) => {
    resumeBackend = resolve;
  });
  await page.context().route(isBackendUrl, (route) => resumed.then(() => route.continue()));
  return resumeBackend;
}

/** Fails every request to the emulators while the app itself still loads, as on an offline phone. */
export async function restartWithoutBackend(page) {
  await page.context().route(isBackendUrl, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
}

export async function restoreBackend(page) {
  await page.context().setOffline(true);
  await page.context().unrouteAll();
  await page.context().setOffline(false);
}
