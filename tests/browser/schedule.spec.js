import { createBookedMatch } from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

test('a week shows completed and upcoming matches together', async ({ server, openPlayerPage }) => {
  const { home, owner, setWinner } = await createBookedMatch({ server });
  await setWinner(home, owner);
  const page = await openPlayerPage(home, '/schedule');
  await expect(page.getByRole('main').getByRole('button')).toHaveText([/Confirmed/, /Scheduled/]);
});

test('the arrow moves to the next week’s matches', async ({ server, openPlayerPage }) => {
  const { home } = await createBookedMatch({ server, legs: 2, matchMinutes: 60 });
  const page = await openPlayerPage(home, '/schedule');
  await ui.tapButton(page, 'Next week');
  await ui.expectText(page, 'Tuesday 19 January');
});

test('the picker jumps to a date’s week', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage(await server.createPlayer('Player'), '/schedule');
  await ui.tapButton(page, /This week/);
  await ui.tapRadio(page, '27 Jan 2027');
  await ui.expectText(page, '25 Jan – 31 Jan 2027');
});
