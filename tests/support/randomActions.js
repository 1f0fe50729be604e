import assert from 'node:assert/strict';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { listDivisionIds } from '../../league/documentIds.js';
import { RuleViolation } from '../../league/ruleViolation.js';
import { addDays, HOUR_MS, MINUTE_MS, toLocalDate } from '../../league/time.js';
import { toIso } from './defaults.js';
import { assertInvariants } from './invariants.js';
import { createRandom } from './random.js';
import { createActiveLeague } from './scenarios.js';
import { TestServer } from './testServer.js';

const TIME_ZONES = ['Europe/London', 'Europe/London', 'Europe/Berlin', 'Asia/Kolkata'];

async function createScenario(random) {
  const server = new TestServer();
  const players = [];
  for (const index of range(12)) {
    players.push(await server.createPlayer(`Player ${index}`, random.pickItem(TIME_ZONES)));
    await players[index].saveAvailability(random.createEveningSlots());
  }
  const leagues = [
    await createActiveLeague({
      server,
      players: players.slice(0, 8),
      divisionCount: 2,
      divisionCapacity: 5,
    }),
    await createActiveLeague({
      server,
      players: players.slice(5, 10),
      divisionCapacity: 6,
      legs: 2,
      matchMinutes: 45,
    }),
  ];
  return { server, players, leagues };
}

/** Operations with plausible random input. Some are refused, as real requests would be. */
function listOperations({ server, players, leagues }, state, random) {
  const { tournamentId, code } = random.pickItem(leagues);
  const tournament = state.tournaments.find(({ id }) => id === tournamentId);
  const { seasonNumber } = tournament;
  const fixtures = sortBy(
    state.fixtures.filter(
      (fixture) => fixture.tournamentId === tournamentId && fixture.seasonNumber === seasonNumber,
    ),
    'id',
  );
  const findPlayer = (userId) => players.find((player) => player.id === userId);
  const input = {
    tournamentId,
    code,
    seasonNumber,
    userId: random.pickItem(players).id,
    otherUserId: random.pickItem(tournament.memberIds),
    homeGoals: random.getInteger(0, 4),
    awayGoals: random.getInteger(0, 4),
    kickOff: toIso(server.now + random.getInteger(0, 200) * 15 * MINUTE_MS),
    deadline: addDays(toLocalDate(server.now, 'UTC'), random.getInteger(5, 40)),
    role: random.pickItem(['admin', 'player']),
    points: random.getInteger(-3, 3),
    reason: 'Random',
  };

  const defineCall = (userId, action, overrides) => () =>
    findPlayer(userId).callAction(action, { ...input, ...overrides });
  const defineOwnerCall = (action, overrides) => defineCall(tournament.ownerId, action, overrides);
  const defineFixtureCall =
    (action, isEligible, getOverrides = () => ({})) =>
    async () => {
      const fixture =
        random.pickItem(fixtures.filter(isEligible)) ?? random.pickItem(state.fixtures);
      const { actorId = fixture.responderId ?? random.pickItem(fixture.playerIds), ...overrides } =
        getOverrides(fixture);
      const imageIds = [await findPlayer(actorId).createImage()];
      return defineCall(actorId, action, { fixtureId: fixture.id, imageIds, ...overrides })();
    };
  const hasStatus =
    (...statuses) =>
    (fixture) =>
      statuses.includes(fixture.status);
  const defineRuling = (action, overrides) =>
    defineFixtureCall(action, Boolean, () => ({ actorId: tournament.ownerId, ...overrides }));
  const advanceClock = async (instant) => {
    server.now = instant;
  };
  const nextKickOffAt = Math.min(
    server.now + 24 * HOUR_MS,
    ...state.fixtures.map((fixture) => fixture.scheduledAt).filter((time) => time > server.now),
  );

  const operationsWithWeights = [
    [5, defineFixtureCall('reportResult', hasStatus('scheduled'))],
    [
      4,
      defineFixtureCall('confirmResult', hasStatus('reported'), ({ homeGoals, awayGoals }) => ({
        homeGoals,
        awayGoals,
      })),
    ],
    [1, defineFixtureCall('disputeResult', hasStatus('reported'))],
    [
      1,
      defineFixtureCall('withdrawReport', hasStatus('reported'), (fixture) => ({
        actorId: fixture.reportedBy ?? undefined,
      })),
    ],
    [1, defineFixtureCall('concedeFixture', hasStatus('scheduled', 'unscheduled'))],
    [
      1,
      defineFixtureCall(
        'withdrawProposal',
        (fixture) => fixture.proposal,
        ({ proposal }) => ({ actorId: proposal?.proposerId }),
      ),
    ],
    [3, defineFixtureCall('proposeTime', hasStatus('scheduled', 'unscheduled'))],
    [
      3,
      defineFixtureCall(
        'answerProposal',
        (fixture) => fixture.proposal,
        ({ proposal }) => ({
          kickOff: toIso(proposal?.kickOffAt ?? 0),
          accept: random.getInteger(0, 3) > 0,
        }),
      ),
    ],
    [
      2,
      defineFixtureCall(
        'checkIn',
        (fixture) => Math.abs(fixture.scheduledAt - server.now) < MINUTE_MS,
      ),
    ],
    [
      1,
      defineFixtureCall(
        'claimWalkover',
        (fixture) => fixture.checkedInIds.length === 1,
        (fixture) => ({ actorId: fixture.checkedInIds[0] }),
      ),
    ],
    [
      2,
      defineFixtureCall('setResult', hasStatus('disputed'), () => ({
        actorId: tournament.ownerId,
      })),
    ],
    [1, defineRuling('setResult')],
    [1, defineRuling('voidFixture')],
    [1, defineRuling('rescheduleFixture')],
    [1, defineRuling('rescheduleFixture', { kickOff: undefined })],
    [4, defineCall(input.userId, 'joinTournament')],
    [1, defineCall(input.userId, 'leaveTournament')],
    [3, defineOwnerCall('allowRejoin')],
    [
      1,
      defineOwnerCall('moveMember', { divisionId: random.pickItem(listDivisionIds(tournament)) }),
    ],
    ...[
      'removeMember',
      'swapMembers',
      'setRole',
      'transferOwnership',
      'adjustPoints',
      'updateTournament',
      'closeSeason',
    ].map((action) => [1, defineOwnerCall(action)]),
    [
      3,
      () =>
        findPlayer(input.userId).saveAvailability(random.createEveningSlots(), {
          maxPerWeek: random.pickItem([null, 2]),
          breakMinutes: random.pickItem([0, 30]),
        }),
    ],
    [3, () => advanceClock(nextKickOffAt)],
    [1, () => advanceClock(server.now + 30 * HOUR_MS)],
  ];
  return operationsWithWeights.flatMap(([weight, operation]) => Array(weight).fill(operation));
}

/** Each alert is pushed once, and each player with a new booking or result has an alert for it. */
async function assertAlerts(server, previousState, state) {
  const pushes = server.push.sent.splice(0);
  const alerts = await server.findDocuments('alerts');
  assert.deepEqual(
    pushes.map((push) => push.alertId).sort(),
    alerts.map((alert) => alert.id).sort(),
  );
  const kindsByStatus = { scheduled: 'fixture', confirmed: 'result' };
  for (const fixture of state.fixtures.filter(({ status }) => status in kindsByStatus)) {
    const previous = previousState.fixtures.find(({ id }) => id === fixture.id);
    const isChanged =
      fixture.status === 'confirmed'
        ? previous?.status !== 'confirmed'
        : previous?.scheduledAt !== fixture.scheduledAt;
    const affectedIds = fixture.playerIds.filter(
      (userId) => userId !== fixture.history.at(-1).actorId,
    );
    for (const userId of isChanged ? affectedIds : []) {
      const isAlerted = pushes.some(
        (push) => push.userId === userId && push.kind === kindsByStatus[fixture.status],
      );
      assert.ok(
        isAlerted,
        `userId=${userId} has no alert for fixtureId=${fixture.id}, status=${fixture.status}`,
      );
    }
  }
  await server.store.deleteMatching({ collection: 'alerts' });
  return alerts.map((alert) => alert.id);
}

/** Runs `actionCount` seeded operations, each followed by the 5-minute run and every invariant. */
export async function runRandomActions(seed, actionCount) {
  const random = createRandom(seed);
  const scenario = await createScenario(random);
  const alertIds = [];
  let state = await assertInvariants(scenario.server);
  let refusedCount = 0;
  for (let index = 0; index < actionCount; index += 1) {
    try {
      await random.pickItem(listOperations(scenario, state, random))();
    } catch (error) {
      if (!(error instanceof RuleViolation)) throw error;
      refusedCount += 1;
    }
    await scenario.server.runDueWork();
    const previousState = state;
    state = await assertInvariants(scenario.server);
    alertIds.push(...(await assertAlerts(scenario.server, previousState, state)));
    scenario.server.now += 1;
  }
  assert.equal(new Set(alertIds).size, alertIds.length);
  return { appliedCount: actionCount - refusedCount, refusedCount };
}
