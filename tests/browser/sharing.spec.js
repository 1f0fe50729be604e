import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createBookedMatch } from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    ui.tapButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

async function openShareMenu({ server, openPlayerPage }) {
  const { home, score, tournamentId, callAsOwner } = await createBookedMatch({ server });
  await callAsOwner('setResult', score);
  const page = await openPlayerPage(home, `/tournaments/${tournamentId}`);
  await ui.tapButton(page, 'Share Division 1');
  return { page, winner: home };
}

test('a table is shared as text', async ({ server, openPlayerPage }) => {
  const { page, winner } = await openShareMenu({ server, openPlayerPage });
  await ui.tapButton(page, 'Table as text');
  await expect
    .poll(() => ui.readClipboard(page))
    .toContain(`1. ${winner.gamerTag}: 3 pts (P1, GD +2)`);
});

test('a table is shared as a picture', async ({ server, openPlayerPage }) => {
  const { page } = await openShareMenu({ server, openPlayerPage });
  const { entropy } = await sharp(await downloadFile(page, 'Table as a picture')).stats();
  expect(entropy).toBeGreaterThan(0.2);
});

test('results are shared as CSV', async ({ server, openPlayerPage }) => {
  const { page } = await openShareMenu({ server, openPlayerPage });
  expect(String(await downloadFile(page, 'All results as CSV'))).toContain(',3,1,confirmed');
});

test('booked matches are shared as a calendar file', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage((await createBookedMatch({ server })).away, '/schedule');
  expect(String(await downloadFile(page, 'Share my matches as a calendar file'))).toContain(
    'DTSTART:20270112T200000Z',
  );
});
