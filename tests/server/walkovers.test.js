import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createBookedMatch } from '../support/scenarios.js';

/** The 20:00 match, with `callAt(time, player, action)` for its evening. */
async function createMatchDay() {
  const match = await createBookedMatch();
  const callAt = (time, player, action) => {
    match.server.now = Date.parse(`2027-01-12T${time}Z`);
    return player.callAction(action, { fixtureId: match.fixtureId });
  };
  return { ...match, callAt };
}

async function createClaimedWalkover() {
  const match = await createMatchDay();
  await match.callAt('19:55', match.away, 'checkIn');
  await match.callAt('20:15', match.away, 'claimWalkover');
  return match;
}

test('check-in is refused more than 15 minutes early', async () => {
  const { home, callAt } = await createMatchDay();
  await assertRefused(callAt('19:44', home, 'checkIn'), /opens 15 minutes before/);
});

test('check-in is refused after the match time', async () => {
  const { home, callAt } = await createMatchDay();
  await assertRefused(callAt('20:30', home, 'checkIn'), /closed/);
});

test('a claim is refused before 15 minutes have passed', async () => {
  const { home, callAt } = await createMatchDay();
  await callAt('20:00', home, 'checkIn');
  await assertRefused(callAt('20:14', home, 'claimWalkover'), /15 minutes after/);
});

test('a claim is refused without a check-in', async () => {
  const { home, callAt } = await createMatchDay();
  await assertRefused(callAt('20:15', home, 'claimWalkover'), /who checked in/);
});

test('a claim is refused against an opponent who checked in', async () => {
  const { home, away, callAt } = await createMatchDay();
  await callAt('20:00', home, 'checkIn');
  await callAt('20:10', away, 'checkIn');
  await assertRefused(callAt('20:15', home, 'claimWalkover'), /opponent checked in/);
});

test('a claim is a 3–0 report', async () => {
  const { getFixture } = await createClaimedWalkover();
  assertFields(await getFixture(), {
    status: 'reported',
    homeGoals: 0,
    awayGoals: 3,
    isWalkover: true,
  });
});

test('a claim can be disputed', async () => {
  const { home, fixtureId, getFixture } = await createClaimedWalkover();
  await home.callAction('disputeResult', { fixtureId, reason: 'I was in the lobby' });
  assert.equal((await getFixture()).status, 'disputed');
});

test('a concession is 3–0 in the table and marked', async () => {
  const { home, away, fixtureId, getTable } = await createBookedMatch();
  await away.callAction('concedeFixture', { fixtureId });
  assertFields((await getTable()).rows[0], {
    userId: home.id,
    goalsFor: 3,
    points: 3,
    walkoverCount: 1,
  });
});

test('walkover goals are left out of personal statistics', async () => {
  const { server, away } = await createClaimedWalkover();
  await server.runDueWork('2027-01-15T12:00Z');
  assertFields(await server.store.getDocument('playerStats', away.id), { won: 1, goalsFor: 0 });
});

test('a new time clears the check-ins', async () => {
  const { home, fixtureId, callAt, callAsOwner, getFixture } = await createMatchDay();
  await callAt('20:00', home, 'checkIn');
  await callAsOwner('rescheduleFixture', { fixtureId, kickOff: '2027-01-13T20:00:00Z' });
  assert.deepEqual((await getFixture()).checkedInIds, []);
});
