import { createActiveLeague, createDraft } from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';
import { openTournament } from './support/tournamentPage.js';

/** The owner's menu for the player who joined last. */
async function openMemberMenu(openPlayerPage, league) {
  const member = league.players.at(-1);
  const page = await openTournament(openPlayerPage, league, { tab: 'Members' });
  await ui.tapButton(page, `Manage ${member.gamerTag}`);
  return { page, member };
}

for (const [option, confirmation, role] of [
  ['Make admin', 'Change role', 'Admin'],
  ['Hand over ownership', 'Hand over', 'Owner'],
]) {
  test(`a member becomes ${role}`, async ({ server, openPlayerPage }) => {
    const { page, member } = await openMemberMenu(openPlayerPage, await createDraft({ server }));
    await ui.tapButtons(page, option, confirmation);
    await ui.expectButton(page, `${member.gamerTag} ${role}`);
  });
}

test('a move into a full division is refused with the remedy', async ({
  server,
  openPlayerPage,
}) => {
  const { page } = await openMemberMenu(
    openPlayerPage,
    await createDraft({ server, playerCount: 5, divisionCount: 2 }),
  );
  await ui.tapButtons(page, 'Move to another division', /^Division 2/, 'Move player');
  await expect(page.getByRole('alert')).toContainText(
    'Division 2 is full. Swap two players instead.',
  );
});

test('two players are swapped', async ({ server, openPlayerPage }) => {
  const league = await createDraft({ server, playerCount: 5, divisionCount: 2 });
  const { page, member } = await openMemberMenu(openPlayerPage, league);
  await ui.tapButtons(
    page,
    'Swap with another player',
    `${league.owner.gamerTag} Division 2`,
    'Swap players',
  );
  await ui.expectButton(
    page.getByRole('group', { name: 'Division 2' }),
    `${member.gamerTag} Player`,
  );
});

test('a removed player loses the chat at once', async ({ server, openPlayerPage }) => {
  const league = await createDraft({ server });
  await league.owner.sendMessage(league.tournamentId, 'Members only');
  const { page, member } = await openMemberMenu(openPlayerPage, league);
  const memberPage = await openTournament(openPlayerPage, league, { player: member, tab: 'Chat' });
  await ui.expectText(memberPage, 'Members only');
  await ui.tapButtons(page, 'Remove from tournament', 'Remove player');
  await expect(ui.findText(memberPage, 'Members only')).toBeHidden();
});

test('a removed player is allowed back', async ({ server, openPlayerPage }) => {
  const league = await createDraft({ server });
  await league.callAsOwner('removeMember', { userId: league.players[1].id });
  const page = await openTournament(openPlayerPage, league, { tab: 'Members' });
  await ui.tapButton(page, 'Allow back');
  await ui.expectText(page, 'Can rejoin with the code');
});

test('a player leaves', async ({ server, openPlayerPage }) => {
  const league = await createDraft({ server });
  const page = await openTournament(openPlayerPage, league, {
    player: league.players[1],
    tab: 'Members',
  });
  await ui.tapButtons(page, 'Leave tournament', 'Leave');
  await ui.expectText(page, 'No tournaments yet');
});

test('a regenerated code replaces the one in the header', async ({ server, openPlayerPage }) => {
  const league = await createDraft({ server, playerCount: 1 });
  const page = await openTournament(openPlayerPage, league, { tab: 'Members' });
  await ui.tapButtons(page, 'Regenerate code', 'Make a new code');
  await ui.expectButton(page, new RegExp(`^Copy join code (?!${league.code})`));
});

test('a member’s own invite link leads to the tournament', async ({ server, openPlayerPage }) => {
  const { owner, code, tournamentId } = await createDraft({ server, playerCount: 1 });
  const page = await openPlayerPage(owner, `/invite/${code}`);
  await ui.tapButtons(page, 'Join tournament', 'Open the tournament');
  await expect(page).toHaveURL(`/tournaments/${tournamentId}`);
});

test('a deduction shows its reason and author under a player’s table', async ({
  server,
  openPlayerPage,
}) => {
  const league = await createActiveLeague({ server });
  const { page, member } = await openMemberMenu(openPlayerPage, league);
  await ui.tapButton(page, 'Add or deduct points');
  await ui.fillFields(page, { Reason: 'Late twice' });
  await ui.tapButton(page, 'Apply to the table');
  const memberPage = await openPlayerPage(member, `/tournaments/${league.tournamentId}`);
  await ui.expectText(
    memberPage,
    `* ${member.gamerTag} -1: Late twice (by ${league.owner.gamerTag})`,
  );
});

test('an adjustment is undone from the table', async ({ server, openPlayerPage }) => {
  const { owner, tournamentId, callAsOwner } = await createActiveLeague({ server });
  await callAsOwner('adjustPoints', { userId: owner.id, points: 9, reason: 'Mistake' });
  const page = await openPlayerPage(owner, `/tournaments/${tournamentId}`);
  await ui.tapButtons(page, 'Undo', 'Undo adjustment');
  await ui.expectButton(page, new RegExp(`${owner.gamerTag}, 0 points`));
});

test('a late joiner who is alone in a division needs attention', async ({
  server,
  openPlayerPage,
}) => {
  const league = await createActiveLeague({ server, playerCount: 4, divisionCount: 2 });
  const joiner = await server.createPlayer('Late');
  await joiner.callAction('joinTournament', { code: league.code });
  const page = await openTournament(openPlayerPage, league);
  await ui.tapButtons(page, /a player with no opponent/, /Has no opponent in Division 1/);
  await ui.expectButton(page, 'Move to another division');
});
