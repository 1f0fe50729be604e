import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { handleFollowWrite } from '../../functions/follows/followTrigger.js';
import { runDueWork } from '../../functions/jobs/dueWork.js';
import { handleJobCreate } from '../../functions/jobs/tasks.js';
import { handleAvailabilityWrite } from '../../functions/scheduler/availabilityTrigger.js';
import { scheduleFixtures } from '../../functions/scheduler/booking.js';
import { LIMITS } from '../../league/limits.js';
import { HOUR_MS, MINUTE_MS } from '../../league/time.js';
import { assertInvariants } from '../support/invariants.js';
import {
  createActiveLeague,
  createDraft,
  createReportedMatch,
  TUESDAY_EVENING,
} from '../support/scenarios.js';
import { TestServer } from '../support/testServer.js';

/** Makes the transaction after `successCount` successful ones fail, once. */
function injectTransactionFailure(context, server, successCount) {
  const { mock } = context.mock.method(server.store, 'runTransaction');
  mock.mockImplementationOnce(
    () => Promise.reject(new Error('Injected transaction failure')),
    successCount,
  );
}

test('availability triggers delivered twice and in reverse leave the latest state', async () => {
  const { server, owner, players, getMembership, listFixtures } = await createActiveLeague();
  const events = [await owner.saveAvailability(TUESDAY_EVENING), await owner.saveAvailability([])];
  await players[1].saveAvailability(TUESDAY_EVENING);
  for (const event of events.reverse()) await handleAvailabilityWrite(server, event);
  assert.equal((await getMembership(owner)).hasAvailability, false);
  assert.equal((await listFixtures())[0].status, 'unscheduled');
});

test('job triggers delivered twice and in reverse send each push once', async () => {
  const { server, owner, callAsOwner } = await createDraft({ slots: TUESDAY_EVENING });
  await callAsOwner('activateTournament');
  const jobs = [];
  for (let generation = 0; generation < 3; generation += 1) {
    jobs.unshift(...(await server.findDocuments('jobs')));
    await Promise.all([...jobs, ...jobs].map((job) => handleJobCreate(server, job)));
  }
  assert.equal(owner.listPushes('fixture').length, 1);
});

test('a follow trigger that arrives after its unfollow adds nobody', async () => {
  const {
    server,
    players: [follower, followee],
  } = await createDraft();
  const follow = { followerId: follower.id, followeeId: followee.id };
  await server.store.mergeFields('follows', 'follow', follow);
  await handleFollowWrite(server, { id: 'follow', after: follow });
  await server.store.deleteDocument('follows', 'follow');
  await handleFollowWrite(server, { id: 'follow', before: follow });
  await handleFollowWrite(server, { id: 'follow', after: follow });
  assert.deepEqual((await server.store.getDocument('followLists', follower.id)).followeeIds, []);
});

test('a booking planned from a stale fixture does not overwrite its result', async () => {
  const { server, players, setWinner, listFixtures, callAsOwner } = await createDraft({
    slots: TUESDAY_EVENING,
  });
  await callAsOwner('activateTournament');
  const staleFixtures = await listFixtures();
  await setWinner(...players);
  await scheduleFixtures(server, staleFixtures);
  assert.equal((await listFixtures())[0].status, 'confirmed');
  await assertInvariants(server);
});

test('a delegated batch of fixtures is processed by its job', async () => {
  const { server } = await createReportedMatch();
  const players = await Promise.all(
    ['Second 1', 'Second 2'].map((tag) => server.createPlayer(tag)),
  );
  await createReportedMatch({ server, players });
  server.now += 48 * HOUR_MS;
  await runDueWork(server, { batchSize: 1 });
  await server.deliverJobTriggers();
  assert.equal((await server.findDocuments('fixtures', { status: 'confirmed' })).length, 2);
});

test('overlapping runs over two leagues double-book nobody', async () => {
  const first = await createDraft({ slots: TUESDAY_EVENING, legs: 2 });
  const { server, players } = first;
  const second = await createDraft({ server, players, legs: 2 });
  for (const league of [first, second]) await league.callAsOwner('activateTournament');
  await Promise.all(range(3).map(() => server.runDueWork()));
  const { fixtures } = await assertInvariants(server);
  assert.deepEqual(
    fixtures.map(({ status }) => status),
    Array(4).fill('scheduled'),
  );
});

for (const successCount of [1, 2, 3]) {
  test(`activation that fails after ${successCount} commits is resumed`, async (context) => {
    const { server, callAsOwner, listFixtures } = await createDraft({
      playerCount: 6,
      divisionCount: 2,
      slots: TUESDAY_EVENING,
    });
    injectTransactionFailure(context, server, successCount);
    await assert.rejects(callAsOwner('activateTournament'), /Injected/);
    await server.runDueWork();
    assert.equal((await listFixtures({ status: 'scheduled' })).length, 7);
  });

  test(`a season close that fails after ${successCount} commits is resumed, with a join in between`, async (context) => {
    const { server, code, callAsOwner, listFixtures } = await createActiveLeague({
      playerCount: 6,
      divisionCount: 2,
      slots: TUESDAY_EVENING,
    });
    injectTransactionFailure(context, server, successCount);
    await assert.rejects(
      callAsOwner('closeSeason', { seasonNumber: 1, deadline: '2027-06-30' }),
      /Injected/,
    );
    await (await server.createPlayer('Late')).callAction('joinTournament', { code });
    await server.runDueWork();
    assert.equal((await listFixtures({ status: 'void' })).length, 7);
    assert.equal((await listFixtures({ seasonNumber: 2 })).length, 9);
    await assertInvariants(server);
  });

  test(`account deletion that fails after ${successCount} commits is resumed`, async (context) => {
    const { server, home, getFixture } = await createReportedMatch();
    injectTransactionFailure(context, server, successCount);
    await assert.rejects(home.callAction('deleteAccount'), /Injected/);
    await server.runDueWork();
    assert.equal((await getFixture()).homeGamerTag, 'Deleted player');
    await assertInvariants(server);
  });
}

test('a push that fails for an hour is delivered once afterwards', async () => {
  const { server, away } = await createReportedMatch();
  for (const minutes of range(0, 75, 5)) {
    server.push.isFailing = minutes < 60;
    await server.runDueWork();
    server.now += 5 * MINUTE_MS;
  }
  assert.equal(away.listPushes('report').length, 1);
});

test('a malformed availability document blocks only its own player', async () => {
  const { server, owner, callAsOwner, listFixtures } = await createDraft({
    playerCount: 3,
    slots: TUESDAY_EVENING,
  });
  await owner.saveAvailability([null, { weekday: 'Tue' }], {
    away: [{ from: 7 }],
    maxPerWeek: 'many',
  });
  await callAsOwner('activateTournament');
  await server.runDueWork();
  assert.deepEqual(
    (await listFixtures()).map((fixture) => fixture.blockedReason ?? fixture.status).sort(),
    ['no-availability', 'no-availability', 'scheduled'],
  );
});

for (const [collection, corruptFields] of [
  ['tournaments', { deadlineAt: 'soon' }],
  ['fixtures', { excludedIntervals: null }],
]) {
  test(`a corrupt document in ${collection} does not stop its players’ other league`, async () => {
    const { server, players } = await createActiveLeague();
    const [{ id }] = await server.findDocuments(collection);
    const validLeague = await createActiveLeague({ server, players });
    await server.store.mergeFields(collection, id, corruptFields);
    for (const player of players)
      await Promise.allSettled([player.saveAvailability(TUESDAY_EVENING)]);
    assert.equal((await validLeague.listFixtures())[0].status, 'scheduled');
  });
}

test('a time freed after its player left an ending tournament is rebooked', async (context) => {
  const { server, players, tournamentId, callAsOwner } = await createActiveLeague({
    slots: TUESDAY_EVENING,
    matchMinutes: 60,
  });
  const otherLeague = await createActiveLeague({ server, players, deadline: '2027-01-13' });
  injectTransactionFailure(context, server, 1);
  await assert.rejects(callAsOwner('endTournament'), /Injected/);
  await players[1].callAction('leaveTournament', { tournamentId });
  await server.runDueWork();
  assert.equal((await otherLeague.listFixtures())[0].status, 'scheduled');
});

test('a follow beyond the limit is deleted by its trigger', async () => {
  const { server, owner } = await createDraft();
  const follow = { followerId: owner.id, followeeId: 'extra' };
  await server.store.mergeFields('followLists', owner.id, {
    followeeIds: range(LIMITS.followsPerPlayer).map(String),
  });
  await server.store.mergeFields('follows', 'follow', follow);
  await handleFollowWrite(server, { id: 'follow', after: follow });
  assert.deepEqual(await server.findDocuments('follows'), []);
});

test('due work beyond one batch is delegated to a job', async () => {
  const server = new TestServer();
  await server.store.runTransaction((transaction) => {
    for (const index of range(8))
      transaction.saveDocument('images', { id: `image${index}`, expiresAt: server.now });
  });
  await runDueWork(server, { batchSize: 5 });
  assert.deepEqual(
    (await server.findDocuments('jobs')).map((job) => job.tasks.deleteImages.length),
    [3],
  );
});
