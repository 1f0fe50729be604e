import { createSlots } from '../../dev/demo/sampleData.js';
import { THURSDAY } from '../support/defaults.js';
import { createActiveLeague, createBookedMatch, TUESDAY_EVENING } from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import { dragByTouch, getCellCenter } from './support/gestures.js';
import * as ui from './support/interactions.js';

test('a swipe scrolls the grid and paints nothing', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage(await server.createPlayer('Painter'), '/availability');
  const before = await getCellCenter(page, 'Tuesday 19:00');
  await dragByTouch(page, 'Tuesday 19:00', 'Tuesday 22:00', { holdMs: 0 });
  await expect
    .poll(async () => (await ui.findCheckbox(page, 'Tuesday 19:00').boundingBox()).y)
    .toBeGreaterThan(before.y);
  await expect(ui.findPaintedCells(page)).toHaveCount(0);
});

test('a hold and drag from 20:00 to 21:30 paints exactly four slots', async ({
  server,
  openPlayerPage,
}) => {
  const page = await openPlayerPage(await server.createPlayer('Painter'), '/availability');
  await dragByTouch(page, 'Tuesday 20:00', 'Tuesday 21:30');
  await expect(ui.findPaintedCells(page)).toHaveCount(4);
});

test('a mouse drag from a painted slot erases', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage(await server.createPlayer('Painter'), '/availability');
  await ui.findCheckbox(page, 'Weekday evenings').click();
  await ui.findCheckbox(page, 'Monday 19:00').hover();
  const target = await getCellCenter(page, 'Tuesday 20:00');
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 4 });
  await page.mouse.up();
  await expect(ui.findPaintedCells(page)).toHaveCount(40 - 6);
});

test('at 360 points, Sunday 23:30 toggles alone under visible day headings', async ({
  server,
  openPlayerPage,
}) => {
  const page = await openPlayerPage(await server.createPlayer('Painter'), '/availability');
  await ui.findCheckbox(page, 'Sunday 23:30').tap();
  await expect(ui.findPaintedCells(page)).toHaveAccessibleName('Sunday 23:30');
  await expect(ui.findText(page, /^Sun$/)).toBeInViewport();
});

test('leaving with unsaved changes asks first', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage(await server.createPlayer('Painter'), '/availability');
  await ui.findCheckbox(page, 'Friday 20:00').tap();
  await ui.tapTab(page, 'Home');
  await ui.tapButton(page, 'Discard changes');
  await ui.expectText(page, 'No tournaments yet');
});

test('painting the marked slots books a match, and the save says so', async ({
  server,
  openPlayerPage,
}) => {
  const { players } = await createActiveLeague({ server });
  await players[1].saveAvailability(createSlots([THURSDAY], 21, 21.5));
  const opponentPage = await openPlayerPage(players[1]);
  const page = await openPlayerPage(players[0], '/availability');
  await ui.findCheckbox(page, 'Where to paint').click();
  await expect(ui.findCheckbox(page, 'Thursday 21:00, suggested')).toBeInViewport();
  await ui.tapButtons(page, 'Paint them', 'Save');
  await expect(page.getByRole('main')).toContainText(
    `You play ${players[1].gamerTag}, Thu 14 Jan, 21:00`,
  );
  await ui.expectButton(opponentPage, /Scheduled.*Thu 14 Jan, 21:00/);
});

test('going away lists the booked match and leads to a new time', async ({
  server,
  openPlayerPage,
}) => {
  const { home, away } = await createBookedMatch({ server });
  const page = await openPlayerPage(home, '/availability');
  await ui.tapButtons(page, 'Away & pace', 'Add away dates');
  await ui.tapRadio(page, '12 Jan 2027');
  await ui.tapRadio(page, '15 Jan 2027');
  await ui.tapButtons(page, 'Save away dates', 'Propose a new time', 'Propose Tue 19 Jan, 20:00');
  await ui.expectButton(await openPlayerPage(away), /Proposed: Tue 19 Jan, 20:00/);
});

test('a weekly limit spreads two matches over two weeks', async ({ server, openPlayerPage }) => {
  const { players } = await createActiveLeague({ server, legs: 2 });
  await players[0].saveAvailability(TUESDAY_EVENING);
  const page = await openPlayerPage(players[0], '/away-and-pace');
  await ui.tapButtons(page, 'Increase Most matches a week', 'Save pace');
  await expect
    .poll(() => server.store.getDocument('availabilitySlots', players[0].id))
    .toMatchObject({ maxPerWeek: 1 });
  await players[1].saveAvailability(TUESDAY_EVENING);
  await ui.expectButton(await openPlayerPage(players[1]), /Scheduled.*Tue 19 Jan, 20:00/);
});
