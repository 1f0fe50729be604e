import {
  createActiveLeague,
  createBookedMatch,
  createDraft,
  createReportedMatch,
} from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';
import { openTournament } from './support/tournamentPage.js';

test('a draft names who has no availability', async ({ server, openPlayerPage }) => {
  const league = await createDraft({ server, playerCount: 1 });
  await ui.expectText(
    await openTournament(openPlayerPage, league),
    `${league.owner.gamerTag}. Their matches will wait`,
  );
});

test('an owner spreads a draft and starts the season', async ({ server, openPlayerPage }) => {
  const page = await openTournament(
    openPlayerPage,
    await createDraft({ server, playerCount: 4, divisionCount: 2 }),
  );
  await ui.tapButtons(
    page,
    'Spread players evenly',
    'Spread them',
    'Start season',
    'Draw fixtures and start',
  );
  await ui.tapTab(page, 'Fixtures');
  await expect(page.getByRole('button', { name: /^Division \d · Round 1 Not booked/ })).toHaveCount(
    2,
  );
});

async function openFilledCreateForm({ server, openPlayerPage }) {
  const owner = await server.createPlayer('Owner');
  const page = await openPlayerPage(owner, '/tournaments/create');
  await ui.fillFields(page, { Name: 'Friday League', Game: 'Test Football' });
  return { owner, page };
}

test('a double tap creates one tournament', async ({ server, openPlayerPage }) => {
  const { owner, page } = await openFilledCreateForm({ server, openPlayerPage });
  await ui.findButton(page, 'Create tournament').dblclick();
  await ui.expectText(page, 'Before you start');
  expect(await server.findDocuments('tournaments', { ownerId: owner.id })).toHaveLength(1);
});

test('a chosen icon shows in the header', async ({ server, openPlayerPage }) => {
  const { page } = await openFilledCreateForm({ server, openPlayerPage });
  await ui.choosePicture(page, 'Choose an icon');
  await ui.expectButton(page, 'Remove icon');
  await ui.tapButton(page, 'Create tournament');
  await expect(page.getByRole('banner').locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('leaving a form with input asks first', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage(await server.createPlayer('Owner'));
  await ui.tapButton(page, 'Create');
  await ui.fillFields(page, { Name: 'Half typed' });
  await ui.tapButtons(page, 'Back', 'Keep editing');
  await expect(ui.findField(page, 'Name')).toHaveValue('Half typed');
  await ui.tapButtons(page, 'Back', 'Discard changes');
  await ui.expectText(page, 'No tournaments yet');
});

test('edited settings show on the table tab', async ({ server, openPlayerPage }) => {
  const page = await openTournament(openPlayerPage, await createActiveLeague({ server }), {
    tab: 'Settings',
  });
  await ui.tapButton(page, /Edit tournament/);
  await ui.fillFields(page, {
    Name: 'Renamed',
    'House rules': 'No pausing',
    'Division 1 name': 'Premier',
  });
  await ui.tapButton(page, 'Save changes');
  await ui.tapTab(page, 'Table');
  await expect(page.getByRole('main')).toContainText(/Premier.*Renamed.*No pausing/);
});

test('a draft can be deleted', async ({ server, openPlayerPage }) => {
  const page = await openTournament(openPlayerPage, await createDraft({ server }), {
    tab: 'Settings',
  });
  await ui.tapButtons(page, 'Delete draft', 'Delete for everyone');
  await ui.expectText(page, 'No tournaments yet');
});

for (const [filter, option, expectedCount] of [
  ['All rounds', 'Round 2', 2],
  ['Any status', 'Scheduled', 1],
  ['Everyone', 'My matches', 3],
]) {
  test(`the fixture filter ${option} leaves ${expectedCount}`, async ({
    server,
    openPlayerPage,
  }) => {
    const page = await openTournament(
      openPlayerPage,
      await createBookedMatch({ server, playerCount: 4 }),
      { tab: 'Fixtures' },
    );
    await ui.tapButton(page, filter);
    await ui.tapRadio(page, option);
    await expect(page.getByRole('button', { name: /VS/ })).toHaveCount(expectedCount);
  });
}

test('a dispute is settled from Needs attention', async ({ server, openPlayerPage }) => {
  const match = await createReportedMatch({ server });
  await match.away.callAction('disputeResult', {
    fixtureId: match.fixtureId,
    reason: 'It was a draw',
  });
  const page = await openTournament(openPlayerPage, match);
  await ui.tapButtons(page, /^Needs attention/, /Disputed/, 'Resolve dispute', 'Set the result');
  await ui.fillScore(page, match, '1', '1');
  await ui.tapButton(page, 'Save result');
  await ui.expectText(page, `${match.owner.gamerTag} set the result to 1–1`);
});

test('an admin reschedules to another day', async ({ server, openPlayerPage }) => {
  const { owner, fixtureId } = await createBookedMatch({ server });
  const page = await openPlayerPage(owner, `/fixtures/${fixtureId}`);
  await ui.tapButtons(page, 'Admin controls', 'Reschedule');
  await page.getByRole('switch', { name: 'Rule out that whole day' }).click();
  await ui.tapButton(page, 'Find a new time');
  await ui.expectText(page, 'Booked for Tue 19 Jan, 20:00');
});

test('a past season shows its champion and results', async ({ server, openPlayerPage }) => {
  const league = await createActiveLeague({ server });
  await league.setWinner(...league.players);
  await league.callAsOwner('closeSeason', { seasonNumber: 1, deadline: '2027-06-01' });
  const page = await openTournament(openPlayerPage, league);
  await ui.tapButton(page, 'Past seasons');
  await expect(page.getByRole('main')).toContainText(`Division 1 champion${league.owner.gamerTag}`);
  await ui.tapTab(page, 'Results');
  await ui.expectButton(page, /Confirmed/);
});

test('an unbookable match leads an admin to pick its time', async ({ server, openPlayerPage }) => {
  const page = await openTournament(
    openPlayerPage,
    await createActiveLeague({ server, playerCount: 3 }),
  );
  await ui.tapButtons(
    page,
    /^Needs attention/,
    /Settle$/,
    'Settle this match',
    'Pick the time',
    'Book this time',
  );
  await ui.expectText(page, 'set the time to Mon 11 Jan, 20:00');
});

test('an admin voids a match', async ({ server, openPlayerPage }) => {
  const { owner, fixtureId } = await createBookedMatch({ server });
  const page = await openPlayerPage(owner, `/fixtures/${fixtureId}`);
  await ui.tapButtons(page, 'Admin controls', 'Void', 'Void the match');
  await ui.expectText(page, `${owner.gamerTag} voided the match`);
});

test('a season with every match played offers to close', async ({ server, openPlayerPage }) => {
  const league = await createActiveLeague({ server });
  await league.setWinner(...league.players);
  await ui.expectButton(await openTournament(openPlayerPage, league), 'Close the season');
});

test('an owner ends the tournament', async ({ server, openPlayerPage }) => {
  const page = await openTournament(openPlayerPage, await createActiveLeague({ server }), {
    tab: 'Settings',
  });
  await ui.tapButtons(page, /^End tournament/, 'End it for everyone');
  await ui.expectText(page, 'Ended · Test Football');
});
