import {
  createActiveLeague,
  createBookedMatch,
  createDraft,
  createReportedMatch,
} from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

async function openAsOwner(openPhone, { owner, tournamentId }, tab) {
  const page = await openPhone(owner, `/tournaments/${tournamentId}`);
  if (tab) await ui.tapTab(page, tab);
  return page;
}

test('a draft names who has no availability', async ({ server, openPhone }) => {
  const league = await createDraft({ server, playerCount: 1 });
  await ui.expectText(
    await openAsOwner(openPhone, league),
    `${league.owner.gamerTag}. Their matches will wait`,
  );
});

test('an owner spreads a draft and starts the season', async ({ server, openPhone }) => {
  const page = await openAsOwner(
    openPhone,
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
  await expect(page.getByRole('button', { name: /^Round 1 Not booked/ })).toHaveCount(2);
});

test('a double tap creates one tournament, with its icon', async ({ server, openPhone }) => {
  const owner = await server.createPlayer('Owner');
  const page = await openPhone(owner, '/tournaments/create');
  await ui.fillFields(page, { Name: 'Double Tap', Game: 'Test Football' });
  await ui.choosePicture(page, 'Choose an icon');
  await ui.expectButton(page, 'Remove icon');
  await ui.findButton(page, 'Create tournament').dblclick();
  await ui.expectText(page, 'Before you start');
  expect(await server.findDocuments('tournaments', { ownerId: owner.id })).toMatchObject([
    { iconUrl: expect.stringContaining('/image/') },
  ]);
});

test('leaving a form with input asks first', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createPlayer('Owner'));
  await ui.tapButton(page, 'Create');
  await ui.fillFields(page, { Name: 'Half typed' });
  await ui.tapButtons(page, 'Back', 'Keep editing');
  await expect(ui.findField(page, 'Name')).toHaveValue('Half typed');
  await ui.tapButtons(page, 'Back', 'Discard changes');
  await ui.expectText(page, 'No tournaments yet');
});

test('edited settings show on the table tab', async ({ server, openPhone }) => {
  const page = await openAsOwner(openPhone, await createActiveLeague({ server }), 'Settings');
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

test('a draft can be deleted', async ({ server, openPhone }) => {
  const page = await openAsOwner(openPhone, await createDraft({ server }), 'Settings');
  await ui.tapButtons(page, 'Delete draft', 'Delete for everyone');
  await ui.expectText(page, 'No tournaments yet');
});

test('fixtures filter by round and status', async ({ server, openPhone }) => {
  const page = await openAsOwner(
    openPhone,
    await createActiveLeague({ server, playerCount: 4 }),
    'Fixtures',
  );
  await ui.tapButton(page, 'All rounds');
  await ui.tapRadio(page, 'Round 2');
  await expect(page.getByRole('button', { name: /VS/ })).toHaveText([/Round 2/, /Round 2/]);
  await ui.tapButton(page, 'Any status');
  await ui.tapRadio(page, 'Confirmed');
  await ui.expectText(page, 'No matches here');
});

test('a dispute is settled from Needs attention', async ({ server, openPhone }) => {
  const match = await createReportedMatch({ server });
  await match.away.callAction('disputeResult', {
    fixtureId: match.fixtureId,
    reason: 'It was a draw',
  });
  const page = await openAsOwner(openPhone, match);
  await ui.tapButtons(page, /^Needs attention/, /Disputed/, 'Resolve dispute', 'Set the result');
  await ui.fillScore(page, match, '1', '1');
  await ui.tapButton(page, 'Save result');
  await ui.expectText(page, `${match.owner.gamerTag} set the result to 1–1`);
});

test('an admin reschedules to another day', async ({ server, openPhone }) => {
  const { owner, fixtureId } = await createBookedMatch({ server });
  const page = await openPhone(owner, `/fixtures/${fixtureId}`);
  await ui.tapButtons(page, 'Admin controls', 'Reschedule');
  await page.getByRole('switch', { name: 'Rule out that whole day' }).click();
  await ui.tapButton(page, 'Find a new time');
  await ui.expectText(page, 'Booked for Tue 19 Jan, 20:00');
});

test('a move into a full division is refused with the remedy', async ({ server, openPhone }) => {
  const league = await createDraft({ server, playerCount: 5, divisionCount: 2 });
  const page = await openAsOwner(openPhone, league, 'Members');
  await ui.tapButtons(
    page,
    `Manage ${league.players[4].gamerTag}`,
    'Move to another division',
    /^Division 2/,
    'Move player',
  );
  await expect(page.getByRole('alert')).toContainText(
    'Division 2 is full. Swap two players instead.',
  );
});

test('a removed player loses the chat at once and can be allowed back', async ({
  server,
  openPhone,
}) => {
  const league = await createDraft({ server });
  const memberPage = await openPhone(league.players[1], `/tournaments/${league.tournamentId}`);
  await league.owner.sendMessage(league.tournamentId, 'Members only');
  await ui.tapTab(memberPage, 'Chat');
  await ui.expectText(memberPage, 'Members only');
  const page = await openAsOwner(openPhone, league, 'Members');
  await ui.tapButtons(
    page,
    `Manage ${league.players[1].gamerTag}`,
    'Remove from tournament',
    'Remove player',
  );
  await expect(ui.findText(memberPage, 'Members only')).toBeHidden();

  await ui.tapButton(page, 'Allow back');
  await ui.expectText(page, 'can join with the code again');
  await league.players[1].callAction('joinTournament', { code: league.code });
  await ui.tapTab(memberPage, 'Chat');
  await ui.expectText(memberPage, 'Members only');
});

test('a points deduction shows its reason under a player’s table', async ({
  server,
  openPhone,
}) => {
  const league = await createActiveLeague({ server });
  const [, player] = league.players;
  const page = await openAsOwner(openPhone, league, 'Members');
  await ui.tapButtons(page, `Manage ${player.gamerTag}`, 'Add or deduct points');
  await ui.fillFields(page, { Reason: 'Late twice' });
  await ui.tapButton(page, 'Apply to the table');
  await ui.expectText(
    await openPhone(player, `/tournaments/${league.tournamentId}`),
    `* ${player.gamerTag} -1: Late twice`,
  );
});

test('a past season shows its champion and results', async ({ server, openPhone }) => {
  const league = await createActiveLeague({ server });
  await league.setWinner(...league.players);
  await league.callAsOwner('closeSeason', { seasonNumber: 1, deadline: '2027-06-01' });
  const page = await openAsOwner(openPhone, league);
  await ui.tapButton(page, 'Past seasons');
  await expect(page.getByRole('main')).toContainText(`Division 1 champion${league.owner.gamerTag}`);
  await ui.tapTab(page, 'Results');
  await ui.expectButton(page, /Confirmed/);
});
