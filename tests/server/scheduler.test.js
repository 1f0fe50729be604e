import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSlots, EVERY_DAY } from '../../dev/demo/sampleData.js';
import { runDueWork } from '../../functions/jobs/dueWork.js';
import { DAY_MS } from '../../league/time.js';
import { assertFields } from '../support/assertions.js';
import { toIso, TUESDAY, WEDNESDAY } from '../support/defaults.js';
import { createActiveLeague, createBookedMatch, TUESDAY_EVENING } from '../support/scenarios.js';

const ONE_SLOT = createSlots([TUESDAY], 20, 20.5);

const listKickOffs = async (league) =>
  (await league.listFixtures()).map((fixture) => toIso(fixture.scheduledAt));

test('an availability save books the fixture and clears its flag', async () => {
  const league = await createActiveLeague();
  for (const player of league.players) await player.saveAvailability(TUESDAY_EVENING);
  assertFields((await league.listFixtures())[0], {
    status: 'scheduled',
    scheduledAt: Date.parse('2027-01-12T20:00Z'),
    blockedReason: null,
  });
});

test('several bookings in one run make one push per player', async () => {
  const { owner } = await createActiveLeague({
    playerCount: 4,
    slots: createSlots(EVERY_DAY, 20, 22),
  });
  assert.deepEqual(
    owner.listPushes('fixture').map((push) => push.title),
    ['3 matches booked'],
  );
});

test('two leagues never take the same time', async () => {
  const { server, players } = await createActiveLeague({ slots: ONE_SLOT });
  assert.deepEqual(await listKickOffs(await createActiveLeague({ server, players })), [
    '2027-01-19T20:00:00.000Z',
  ]);
});

test('changing availability leaves a booked fixture', async () => {
  const { home, getFixture } = await createBookedMatch();
  await home.saveAvailability([]);
  assert.equal(toIso((await getFixture()).scheduledAt), '2027-01-12T20:00:00.000Z');
});

test('a time zone change books, and each push is in its reader’s zone', async () => {
  const { server, players } = await createActiveLeague();
  await players[0].saveAvailability(TUESDAY_EVENING);
  await players[1].saveAvailability(createSlots([TUESDAY], 15, 16));
  await players[1].callAction('setTimeZone', { timeZone: 'America/New_York' });
  await server.runDueWork();
  assert.deepEqual(
    players.map((player) => player.listPushes('fixture')[0].body),
    ['You play Player 2, Tue 12 Jan, 20:00', 'You play Player 1, Tue 12 Jan, 15:00'],
  );
});

test('a fit beyond 14 days is booked when it comes into range', async () => {
  const league = await createActiveLeague();
  for (const player of league.players)
    await player.saveAvailability(ONE_SLOT, { away: [{ from: '2027-01-11', to: '2027-01-25' }] });
  await league.server.runDueWork('2027-01-12T20:25Z');
  assertFields((await league.listFixtures())[0], { status: 'unscheduled', blockedReason: null });
  await league.server.runDueWork('2027-01-12T20:30Z');
  assert.deepEqual(await listKickOffs(league), ['2027-01-26T20:00:00.000Z']);
});

for (const [field, blockingValue, newValue] of [
  ['deadline', '2027-01-11', '2027-01-12'],
  ['matchMinutes', 60, 30],
]) {
  test(`a new ${field} books a blocked fixture`, async () => {
    const league = await createActiveLeague({ slots: ONE_SLOT, [field]: blockingValue });
    await league.callAsOwner('updateTournament', { [field]: newValue });
    await league.server.runDueWork();
    assert.deepEqual(await listKickOffs(league), ['2027-01-12T20:00:00.000Z']);
  });
}

test('a result before kick-off frees the time for a blocked fixture', async () => {
  const league = await createActiveLeague({ slots: ONE_SLOT, legs: 2, deadline: '2027-01-13' });
  await league.setWinner(...league.players);
  await league.server.runDueWork();
  assert.deepEqual(await listKickOffs(league), [null, '2027-01-12T20:00:00.000Z']);
});

test('a second blocked-fixture alert is delayed until 24 hours after the first', async () => {
  const { server, owner, code } = await createActiveLeague();
  await (await server.createPlayer('Late')).callAction('joinTournament', { code });
  await server.runDueWork('2027-01-12T11:55Z');
  assert.equal(owner.listPushes('attention').length, 1);
  await server.runDueWork('2027-01-12T12:00Z');
  assert.equal(owner.listPushes('attention').length, 2);
});

test('fixtures due together are booked in round order, whatever the batch size', async () => {
  const { server, listFixtures } = await createActiveLeague({
    playerCount: 8,
    divisionCapacity: 8,
    slots: ONE_SLOT,
  });
  server.now += 2 * DAY_MS;
  await runDueWork(server, { batchSize: 3 });
  assert.deepEqual(
    (await listFixtures({ status: 'scheduled' })).slice(8).map(({ round }) => round),
    [3, 3, 3, 3],
  );
});

const RESCHEDULE_CASES = {
  'never overlaps the time it gave up': [{}, '2027-01-12T20:30:00.000Z'],
  'can exclude the whole day': [{ excludeDay: true }, '2027-01-19T20:00:00.000Z'],
  'can set a time outside both grids': [
    { kickOff: '2027-01-14T09:00:00Z' },
    '2027-01-14T09:00:00.000Z',
  ],
};

for (const [name, [input, expected]] of Object.entries(RESCHEDULE_CASES)) {
  test(`a reschedule ${name}`, async () => {
    const { server, fixtureId, callAsOwner, getFixture } = await createBookedMatch();
    await callAsOwner('rescheduleFixture', { fixtureId, ...input });
    await server.runDueWork();
    assert.equal(toIso((await getFixture()).scheduledAt), expected);
  });
}

test('a reschedule repeated after the rebooking changes nothing', async () => {
  const { server, fixtureId, callAsOwner, getFixture } = await createBookedMatch();
  await callAsOwner('rescheduleFixture', { fixtureId, requestId: 'tap' });
  await server.runDueWork();
  await callAsOwner('rescheduleFixture', { fixtureId, requestId: 'tap' });
  assert.equal(toIso((await getFixture()).scheduledAt), '2027-01-12T20:30:00.000Z');
});

test('painting the suggested slots books the waiting fixture', async () => {
  const league = await createActiveLeague();
  await league.players[1].saveAvailability(createSlots([WEDNESDAY], 20, 20.5));
  await league.owner.saveAvailability((await league.callAsOwner('suggestSlots')).slots);
  assert.deepEqual(await listKickOffs(league), ['2027-01-13T20:00:00.000Z']);
});
