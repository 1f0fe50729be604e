import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { formatKickOff, MINUTE_MS } from '../../league/time.js';
import { assertFields, assertRefused } from '../support/assertions.js';
import { NOW, SEED, toIso } from '../support/defaults.js';
import { assertInvariants } from '../support/invariants.js';
import { createRandom, WORLD_ZONES } from '../support/random.js';
import { createActiveLeague, createBookedMatch, TUESDAY_EVENING } from '../support/scenarios.js';
import { TestServer } from '../support/testServer.js';

const BOOKED_AT = Date.parse('2027-01-12T20:00Z');
const PROPOSED_KICK_OFF = '2027-01-13T21:00:00.000Z';

async function createProposal() {
  const match = await createBookedMatch();
  await match.home.callAction('proposeTime', {
    fixtureId: match.fixtureId,
    kickOff: PROPOSED_KICK_OFF,
  });
  return {
    ...match,
    acceptance: { fixtureId: match.fixtureId, kickOff: PROPOSED_KICK_OFF, accept: true },
  };
}

test('a proposal moves nothing and awaits the opponent', async () => {
  const { away, getFixture } = await createProposal();
  assertFields(await getFixture(), { scheduledAt: BOOKED_AT, responderId: away.id });
});

test('an accepted proposal books outside both grids, also when repeated', async () => {
  const { away, acceptance, getFixture } = await createProposal();
  await away.callAction('answerProposal', acceptance);
  await away.callAction('answerProposal', acceptance);
  assertFields(await getFixture(), { scheduledAt: Date.parse(PROPOSED_KICK_OFF), proposal: null });
});

test('the proposer cannot accept', async () => {
  const { home, acceptance } = await createProposal();
  await assertRefused(home.callAction('answerProposal', acceptance), { code: 'permission-denied' });
});

test('a declined proposal leaves the booking', async () => {
  const { away, acceptance, getFixture } = await createProposal();
  await away.callAction('answerProposal', { ...acceptance, accept: false });
  assertFields(await getFixture(), { scheduledAt: BOOKED_AT, proposal: null, responderId: null });
});

test('a counter-proposal awaits the first proposer', async () => {
  const { home, away, fixtureId, getFixture } = await createProposal();
  await away.callAction('proposeTime', { fixtureId, kickOff: '2027-01-14T21:00:00Z' });
  assert.equal((await getFixture()).responderId, home.id);
});

test('accepting fails if the proposed time has changed', async () => {
  const { home, away, fixtureId, acceptance } = await createProposal();
  await home.callAction('proposeTime', { fixtureId, kickOff: '2027-01-14T03:00:00Z' });
  await assertRefused(away.callAction('answerProposal', acceptance), /has changed/);
});

test('clashes are checked again on acceptance', async () => {
  const { owner, home, away, acceptance, findFixture, callAsOwner } = await createProposal();
  await callAsOwner('rescheduleFixture', {
    fixtureId: (await findFixture(owner, home)).id,
    kickOff: PROPOSED_KICK_OFF,
  });
  await assertRefused(away.callAction('answerProposal', acceptance), /clashes/);
});

test('a withdrawn proposal cannot be accepted', async () => {
  const { home, away, acceptance } = await createProposal();
  await home.callAction('withdrawProposal', acceptance);
  await assertRefused(away.callAction('answerProposal', acceptance), /withdrawn/);
});

test('the opponent is told of a withdrawn proposal', async () => {
  const { server, home, away, fixtureId } = await createProposal();
  await server.runDueWork();
  await home.callAction('withdrawProposal', { fixtureId });
  await server.runDueWork();
  assert.match(away.listPushes('proposal').at(-1).title, /withdrew their proposed time/);
});

/** The kick-offs of the owner's matches against `home` and `away`, once the owner is free on Tuesdays. */
async function bookOwnerFixtures({ owner, home, away, findFixture }) {
  await owner.saveAvailability(TUESDAY_EVENING);
  const fixtures = [await findFixture(owner, home), await findFixture(owner, away)];
  return fixtures.map((fixture) => formatKickOff(fixture.scheduledAt, 'UTC'));
}

test('the day of a postponed match is refilled only for the player who did not ask', async () => {
  const match = await createProposal();
  await match.away.callAction('answerProposal', match.acceptance);
  assert.deepEqual(await bookOwnerFixtures(match), ['Tue 19 Jan, 20:00', 'Tue 12 Jan, 20:00']);
});

test('a counter-proposal does not change who asked to postpone', async () => {
  const match = await createProposal();
  const counter = { ...match.acceptance, kickOff: '2027-01-14T21:00:00Z' };
  await match.away.callAction('proposeTime', counter);
  await match.home.callAction('answerProposal', counter);
  assert.deepEqual(await bookOwnerFixtures(match), ['Tue 19 Jan, 20:00', 'Tue 12 Jan, 20:00']);
});

test('a later counter to an earlier time makes its author the one who postponed', async () => {
  const match = await createBookedMatch();
  const { home, away, fixtureId } = match;
  const counter = { fixtureId, kickOff: PROPOSED_KICK_OFF, accept: true };
  await home.callAction('proposeTime', { fixtureId, kickOff: '2027-01-12T18:00:00Z' });
  await away.callAction('proposeTime', counter);
  await home.callAction('answerProposal', counter);
  assert.deepEqual(await bookOwnerFixtures(match), ['Tue 12 Jan, 20:00', 'Tue 19 Jan, 20:00']);
});

test('a move within the day leaves that day open for both players', async () => {
  const match = await createBookedMatch();
  const input = { fixtureId: match.fixtureId, kickOff: '2027-01-12T22:00:00Z', accept: true };
  await match.home.callAction('proposeTime', input);
  await match.away.callAction('answerProposal', input);
  assert.deepEqual((await bookOwnerFixtures(match)).sort(), [
    'Tue 12 Jan, 20:00',
    'Tue 12 Jan, 20:30',
  ]);
});

test('a proposal expires after 48 hours', async () => {
  const { server, getFixture } = await createProposal();
  await server.runDueWork('2027-01-13T12:00Z');
  assertFields(await getFixture(), { proposal: null, responderId: null });
});

test('"play now" accepted late starts on acceptance', async () => {
  const { server, home, away, fixtureId, getFixture } = await createBookedMatch();
  await home.callAction('proposeTime', { fixtureId });
  server.now += 10 * MINUTE_MS;
  await away.callAction('answerProposal', { fixtureId, kickOff: toIso(NOW), accept: true });
  assert.equal((await getFixture()).scheduledAt, server.now);
});

for (const [kickOff, message] of [
  ['2027-01-10T20:00:00Z', /already passed/],
  ['2027-04-01T20:00:00Z', /deadline/],
]) {
  test(`a proposal for ${kickOff} is refused`, async () => {
    const { home, fixtureId } = await createBookedMatch();
    await assertRefused(home.callAction('proposeTime', { fixtureId, kickOff }), message);
  });
}

test('in a 20-player league across continents, every blocked fixture has a daytime or evening suggestion that books', async () => {
  const random = createRandom(SEED);
  const server = new TestServer();
  const players = await Promise.all(
    range(20).map((index) =>
      server.createPlayer(`Player ${index}`, WORLD_ZONES[index % WORLD_ZONES.length]),
    ),
  );
  for (const player of players) await player.saveAvailability(random.createEveningSlots());
  const { listFixtures } = await createActiveLeague({ server, players, divisionCapacity: 20 });
  const listBlocked = async () => (await listFixtures()).filter((fixture) => fixture.blockedReason);

  const blocked = await listBlocked();
  assert.ok(blocked.length > 20);
  for (const { id: fixtureId, playerIds } of blocked) {
    const [proposer, responder] = playerIds.map((id) => players.find((player) => player.id === id));
    const [{ kickOff }] = (await proposer.callAction('suggestTimes', { fixtureId })).suggestions;
    for (const { timeZone } of await server.store.getDocuments('users', playerIds))
      assert.doesNotMatch(formatKickOff(kickOff, timeZone), / 0[1-7]:/);
    await proposer.callAction('proposeTime', { fixtureId, kickOff });
    await responder.callAction('answerProposal', { fixtureId, kickOff, accept: true });
  }
  assert.deepEqual(await listBlocked(), []);
  await assertInvariants(server);
});

test('a proposal made well ahead cannot be accepted within 2 hours of its time', async () => {
  const { server, home, away, fixtureId } = await createBookedMatch();
  const input = { fixtureId, kickOff: '2027-01-12T07:00:00Z', accept: true };
  await home.callAction('proposeTime', input);
  server.now = Date.parse('2027-01-12T05:00Z');
  await assertRefused(away.callAction('answerProposal', input), /expired/);
});
