import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDivisionId } from '../../league/documentIds.js';
import { assertFields, assertRefused } from '../support/assertions.js';
import { SEED } from '../support/defaults.js';
import { assertInvariants } from '../support/invariants.js';
import { createRandom } from '../support/random.js';
import {
  createActiveLeague,
  createBookedMatch,
  createDraft,
  createReportedMatch,
  TUESDAY_EVENING,
} from '../support/scenarios.js';

const CLOSE_INPUT = { seasonNumber: 1, deadline: '2027-06-30' };

test('activation needs two players', async () => {
  await assertRefused(
    (await createDraft({ playerCount: 1 })).callAsOwner('activateTournament'),
    /at least two/,
  );
});

test('a repeated activation creates no more fixtures', async () => {
  const { callAsOwner, listFixtures } = await createActiveLeague({ playerCount: 4 });
  await callAsOwner('activateTournament');
  assert.equal((await listFixtures()).length, 6);
});

test('activation gives a lone player an opponent', async () => {
  const { server, getTable } = await createActiveLeague({ playerCount: 5, divisionCount: 2 });
  assert.equal((await getTable(1)).rows.length, 2);
  await assertInvariants(server);
});

test('closing promotes the lower leader and relegates the upper last', async () => {
  const { players, tournamentId, callAsOwner, setWinner, getMembership } = await createActiveLeague(
    { playerCount: 8, divisionCount: 2 },
  );
  await setWinner(players[2], players[0]);
  await setWinner(players[7], players[4]);
  await callAsOwner('closeSeason', CLOSE_INPUT);
  const memberships = await Promise.all([players[2], players[4]].map(getMembership));
  assert.deepEqual(
    memberships.map(({ divisionId }) => divisionId),
    [getDivisionId(tournamentId, 1), getDivisionId(tournamentId, 2)],
  );
});

test('the next season reuses the time of a voided fixture', async () => {
  const { server, home, away, callAsOwner, findFixture } = await createBookedMatch();
  await callAsOwner('closeSeason', CLOSE_INPUT);
  await server.runDueWork();
  assert.equal(
    (await findFixture(home, away, { seasonNumber: 2 })).scheduledAt,
    Date.parse('2027-01-12T20:00Z'),
  );
});

test('closing the same season twice at once closes it once', async () => {
  const { server, callAsOwner, getTournament } = await createActiveLeague();
  await Promise.all([
    callAsOwner('closeSeason', CLOSE_INPUT),
    callAsOwner('closeSeason', CLOSE_INPUT),
  ]);
  assert.equal((await getTournament()).seasonNumber, 2);
  await assertInvariants(server);
});

for (const action of ['closeSeason', 'endTournament']) {
  test(`a reported fixture blocks ${action}`, async () => {
    await assertRefused(
      (await createReportedMatch()).callAsOwner(action, CLOSE_INPUT),
      /Settle 1 reported/,
    );
  });

  test(`a result cannot change after ${action}`, async () => {
    const { score, callAsOwner } = await createBookedMatch();
    await callAsOwner(action, CLOSE_INPUT);
    await assertRefused(callAsOwner('setResult', score), /season is closed/);
  });

  test(`${action} records the champion`, async () => {
    const { home, score, callAsOwner, getTable } = await createBookedMatch();
    await callAsOwner('setResult', score);
    await callAsOwner(action, CLOSE_INPUT);
    assertFields(await getTable(), { isFinal: true, championId: home.id });
  });
}

test('an ended tournament cannot be joined', async () => {
  const { server, code, callAsOwner } = await createActiveLeague();
  await callAsOwner('endTournament');
  await assertRefused(
    (await server.createPlayer('Late')).callAction('joinTournament', { code }),
    /has ended/,
  );
});

test('the largest league closes: 1,900 fixtures are voided and 1,900 created', async () => {
  const { server, callAsOwner } = await createActiveLeague({
    playerCount: 100,
    divisionCount: 5,
    divisionCapacity: 20,
    legs: 2,
    promoteCount: 3,
    slots: TUESDAY_EVENING,
  });
  await callAsOwner('closeSeason', CLOSE_INPUT);
  const { fixtures } = await assertInvariants(server);
  assert.deepEqual(
    [fixtures.filter(({ status }) => status === 'void').length, fixtures.length],
    [1900, 3800],
  );
});

test('over two seasons of 40 players, stored tables always equal rebuilt ones', async () => {
  const random = createRandom(SEED);
  const { server, players, code, tournamentId, callAsOwner, listFixtures, getTable } =
    await createActiveLeague({
      playerCount: 40,
      divisionCount: 3,
      divisionCapacity: 15,
      promoteCount: 2,
    });
  const setRandomResults = async (fields, count) => {
    for (const { id } of (await listFixtures(fields)).slice(0, count)) {
      await callAsOwner('setResult', {
        fixtureId: id,
        homeGoals: random.getInteger(0, 4),
        awayGoals: random.getInteger(0, 4),
      });
    }
  };

  const finalTables = [];
  for (const seasonNumber of [1, 2]) {
    const steps = [
      () => setRandomResults({ seasonNumber, status: 'unscheduled' }, 90),
      () => callAsOwner('removeMember', { userId: players[seasonNumber].id }),
      () =>
        callAsOwner('moveMember', {
          userId: players[20 + seasonNumber].id,
          divisionId: getDivisionId(tournamentId, 1),
        }),
      async () =>
        (await server.createPlayer(`Late ${seasonNumber}`)).callAction('joinTournament', { code }),
      () => setRandomResults({ seasonNumber, status: 'confirmed' }, 10),
      () => setRandomResults({ seasonNumber, status: 'unscheduled' }, Infinity),
      () => callAsOwner('closeSeason', { ...CLOSE_INPUT, seasonNumber }),
    ];
    for (const runStep of steps) {
      server.now += 60_000;
      await runStep();
      await assertInvariants(server);
    }
    finalTables.push(await getTable(1, 1));
  }
  assert.deepEqual(finalTables[1], finalTables[0]);
});
