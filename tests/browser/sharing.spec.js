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

async function openShareMenu({ server, openPhone }) {
  const { home, score, tournamentId, callAsOwner } = await createBookedMatch({ server });
  await callAsOwner('setResult', score);
  const page = await openPhone(home, `/tournaments/${tournamentId}`);
  await ui.tapButton(page, 'Share Division 1');
  return { page, winner: home };
}

test('a table is shared as text', async ({ server, openPhone }) => {
  const { page, winner } = await openShareMenu({ server, openPhone });
  await ui.tapButton(page, 'Table as text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`1. ${winner.gamerTag}: 3 pts (P1, GD +2)`);
});

test('a table is shared as a picture', async ({ server, openPhone }) => {
  const { page } = await openShareMenu({ server, openPhone });
  const { entropy } = await sharp(await downloadFile(page, 'Table as a picture')).stats();
  expect(entropy).toBeGreaterThan(0.2);
});

test('results are shared as CSV', async ({ server, openPhone }) => {
  const { page } = await openShareMenu({ server, openPhone });
  expect(String(await downloadFile(page, 'All results as CSV'))).toContain(',3,1,confirmed');
});

test('booked matches are shared as a calendar file', async ({ server, openPhone }) => {
  const page = await openPhone((await createBookedMatch({ server })).away, '/schedule');
  expect(String(await downloadFile(page, 'Add my matches to a calendar'))).toContain(
    'DTSTART:20270112T200000Z',
  );
});
