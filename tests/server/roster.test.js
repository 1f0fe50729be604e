import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDivisionId } from '../../league/documentIds.js';
import { assertFields, assertRefused } from '../support/assertions.js';
import { assertInvariants } from '../support/invariants.js';
import {
  createActiveLeague,
  createBookedMatch,
  createDraft,
  createReportedMatch,
  TUESDAY_EVENING,
} from '../support/scenarios.js';

test('removal keeps a confirmed fixture and voids the scheduled and unscheduled ones', async () => {
  const { server, players, callAsOwner, setWinner, findFixture } = await createBookedMatch({
    playerCount: 4,
  });
  const removed = players[3];
  await setWinner(removed, players[0]);
  await callAsOwner('removeMember', { userId: removed.id });
  const fixtures = await Promise.all(
    players.slice(0, 3).map((opponent) => findFixture(removed, opponent)),
  );
  assert.deepEqual(
    fixtures.map((fixture) => fixture.status),
    ['confirmed', 'void', 'void'],
  );
  await assertInvariants(server);
});

test('withdrawing a report against a removed player voids the fixture', async () => {
  const { home, away, fixtureId, callAsOwner, getFixture } = await createReportedMatch();
  await callAsOwner('removeMember', { userId: away.id });
  await home.callAction('withdrawReport', { fixtureId });
  assert.equal((await getFixture()).status, 'void');
});

test('a removed player can rejoin only after an admin allows it', async () => {
  const {
    players: [, player],
    code,
    tournamentId,
    callAsOwner,
  } = await createDraft();
  await callAsOwner('removeMember', { userId: player.id });
  await assertRefused(player.callAction('joinTournament', { code }), /were removed/);
  await callAsOwner('allowRejoin', { userId: player.id });
  assert.deepEqual(await player.callAction('joinTournament', { code }), { tournamentId });
});

test('a late joiner gets fixtures, booked on their own week', async () => {
  const { server, home, code, findFixture } = await createBookedMatch();
  const joiner = await server.createPlayer('Joiner');
  await joiner.saveAvailability(TUESDAY_EVENING);
  await joiner.callAction('joinTournament', { code });
  await server.runDueWork();
  assert.equal((await findFixture(joiner, home)).status, 'scheduled');
  await assertInvariants(server);
});

test('a player who leaves and rejoins does not replay a confirmed match', async () => {
  const { players, code, tournamentId, setWinner, listFixtures } = await createActiveLeague();
  await setWinner(...players);
  await players[1].callAction('leaveTournament', { tournamentId });
  await players[1].callAction('joinTournament', { code });
  assert.equal((await listFixtures()).length, 1);
});

test('a move into a full division is refused', async () => {
  const { players, tournamentId, callAsOwner } = await createDraft({
    playerCount: 5,
    divisionCount: 2,
  });
  await assertRefused(
    callAsOwner('moveMember', {
      userId: players[4].id,
      divisionId: getDivisionId(tournamentId, 2),
    }),
    /is full/,
  );
});

test('a move leaves a marked row in the old division', async () => {
  const { server, players, tournamentId, callAsOwner, setWinner, getTable } =
    await createActiveLeague({ playerCount: 6, divisionCount: 2 });
  await setWinner(players[1], players[0]);
  await callAsOwner('moveMember', {
    userId: players[1].id,
    divisionId: getDivisionId(tournamentId, 1),
  });
  assertFields((await getTable(2)).rows[0], { userId: players[1].id, isActive: false, zone: null });
  await assertInvariants(server);
});

test('a repeated swap between two full divisions swaps once', async () => {
  const { server, players, tournamentId, callAsOwner, getMembership } = await createActiveLeague({
    playerCount: 8,
    divisionCount: 2,
  });
  const swap = {
    userId: players[1].id,
    otherUserId: players[7].id,
    divisionId: getDivisionId(tournamentId, 1),
  };
  await callAsOwner('swapMembers', swap);
  await callAsOwner('swapMembers', swap);
  assert.equal((await getMembership(players[1])).divisionId, swap.divisionId);
  await assertInvariants(server);
});

test('spreading evens out a draft', async () => {
  const { callAsOwner, getTable } = await createDraft({
    playerCount: 6,
    divisionCount: 3,
    divisionCapacity: 6,
  });
  await callAsOwner('spreadPlayers');
  const tables = await Promise.all([1, 2, 3].map((tier) => getTable(tier)));
  assert.deepEqual(
    tables.map((table) => table.rows.length),
    [2, 2, 2],
  );
});

test('an admin cannot remove another admin', async () => {
  const { players, tournamentId, callAsOwner } = await createDraft({ playerCount: 3 });
  for (const { id } of players.slice(1))
    await callAsOwner('setRole', { userId: id, role: 'admin' });
  await assertRefused(
    players[1].callAction('removeMember', { tournamentId, userId: players[2].id }),
    /Only the owner/,
  );
});

for (const [action, message] of [
  ['removeMember', /can’t be removed/],
  ['leaveTournament', /Hand over/],
  ['setRole', /Hand over/],
]) {
  test(`${action} cannot leave a tournament without its owner`, async () => {
    const { owner, callAsOwner } = await createDraft();
    await assertRefused(callAsOwner(action, { userId: owner.id, role: 'player' }), message);
  });
}

test('handing over makes the old owner an admin', async () => {
  const { players, callAsOwner, getMembership } = await createDraft();
  await callAsOwner('transferOwnership', { userId: players[1].id });
  assert.deepEqual(
    (await Promise.all(players.map(getMembership))).map(({ role }) => role),
    ['admin', 'owner'],
  );
});

async function leaveAndRejoin({ tournamentId, code }, player) {
  await player.callAction('leaveTournament', { tournamentId });
  await player.callAction('joinTournament', { code });
}

test('rejoining reopens the old fixtures instead of adding more', async () => {
  const league = await createActiveLeague();
  await leaveAndRejoin(league, league.players[1]);
  assert.deepEqual(
    (await league.listFixtures()).map(({ status }) => status),
    ['unscheduled'],
  );
});

test('rejoining does not undo an admin’s void', async () => {
  const match = await createBookedMatch();
  await match.callAsOwner('voidFixture', match.score);
  await leaveAndRejoin(match, match.home);
  assert.equal(
    await match.findFixture(match.home, match.away, { status: 'unscheduled' }),
    undefined,
  );
});

test('a player who left can be kept out', async () => {
  const {
    players: [, player],
    code,
    tournamentId,
    callAsOwner,
  } = await createDraft();
  await player.callAction('leaveTournament', { tournamentId });
  await callAsOwner('removeMember', { userId: player.id });
  await assertRefused(player.callAction('joinTournament', { code }), /were removed/);
});

test('an admin can enter the result of a player who has left', async () => {
  const { server, home, score, callAsOwner, getTable } = await createBookedMatch();
  await callAsOwner('removeMember', { userId: home.id });
  await callAsOwner('setResult', score);
  assertFields((await getTable()).rows[0], { userId: home.id, points: 3 });
  await assertInvariants(server);
});

test('the opponent is told when a departure cancels a booked match', async () => {
  const { server, home, away } = await createBookedMatch();
  await home.callAction('deleteAccount');
  await server.runDueWork();
  assert.deepEqual(
    away.listPushes('proposal').map(({ title }) => title),
    ['Match cancelled'],
  );
});
