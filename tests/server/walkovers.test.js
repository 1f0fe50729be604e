import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createBookedMatch } from '../support/scenarios.js';

/** The 20:00 match, with `callActionAt(time, player, action)` for its evening. */
async function createMatchDay() {
  const match = await createBookedMatch();
  const callActionAt = (time, player, action) => {
    match.server.now = Date.parse(`2027-01-12T${time}Z`);
    return player.callAction(action, { fixtureId: match.fixtureId });
  };
  return { ...match, callActionAt };
}

async function createClaimedWalkover() {
  const match = await createMatchDay();
  await match.callActionAt('19:55', match.away, 'checkIn');
  await match.callActionAt('20:15', match.away, 'claimWalkover');
  return match;
}

test('check-in is refused more than 15 minutes early', async () => {
  const { home, callActionAt } = await createMatchDay();
  await assertRefused(callActionAt('19:44', home, 'checkIn'), /opens 15 minutes before/);
});

test('check-in closes 15 minutes after kick-off', async () => {
  const { home, callActionAt } = await createMatchDay();
  await assertRefused(callActionAt('20:15', home, 'checkIn'), /closed/);
});

test('a player who asked to move the match cannot claim', async () => {
  const { home, fixtureId, callActionAt } = await createMatchDay();
  await callActionAt('19:50', home, 'checkIn');
  await home.callAction('proposeTime', { fixtureId, kickOff: '2027-01-13T20:00:00Z' });
  await assertRefused(callActionAt('20:15', home, 'claimWalkover'), /asked to move/);
});

async function createWithdrawnProposal(withdrawalTime) {
  const match = await createMatchDay();
  const { home, fixtureId, callActionAt } = match;
  await home.callAction('proposeTime', { fixtureId, kickOff: '2027-01-13T20:00:00Z' });
  await callActionAt(withdrawalTime, home, 'withdrawProposal');
  await callActionAt('20:10', home, 'checkIn');
  return match;
}

test('a player who withdrew a proposal within 2 hours of kick-off cannot claim', async () => {
  const { home, callActionAt } = await createWithdrawnProposal('18:01');
  await assertRefused(callActionAt('20:15', home, 'claimWalkover'), /withdrew/);
});

test('a player who withdrew a proposal 2 hours before kick-off can claim', async () => {
  const { home, callActionAt, getFixture } = await createWithdrawnProposal('18:00');
  await callActionAt('20:15', home, 'claimWalkover');
  assert.equal((await getFixture()).isWalkover, true);
});

test('replacing a proposal counts as withdrawing it', async () => {
  const { home, fixtureId, callActionAt } = await createMatchDay();
  await callActionAt('19:50', home, 'checkIn');
  await home.callAction('proposeTime', { fixtureId, kickOff: '2027-01-13T20:00:00Z' });
  await callActionAt('20:16', home, 'proposeTime');
  await assertRefused(callActionAt('20:32', home, 'claimWalkover'), /withdrew/);
});

test('a proposal made and withdrawn after check-in closed leaves the claim open', async () => {
  const { home, callActionAt, getFixture } = await createMatchDay();
  await callActionAt('20:00', home, 'checkIn');
  await callActionAt('20:15', home, 'proposeTime');
  await callActionAt('20:20', home, 'withdrawProposal');
  await callActionAt('20:21', home, 'claimWalkover');
  assert.equal((await getFixture()).isWalkover, true);
});

test('a player whose report blocked the opponent’s check-in cannot claim', async () => {
  const { home, score, callActionAt } = await createMatchDay();
  await callActionAt('19:50', home, 'checkIn');
  await home.callAction('reportResult', { ...score, imageIds: [await home.createImage()] });
  await callActionAt('20:16', home, 'withdrawReport');
  await assertRefused(callActionAt('20:17', home, 'claimWalkover'), /withdrew/);
});

test('a claim is refused before 15 minutes have passed', async () => {
  const { home, callActionAt } = await createMatchDay();
  await callActionAt('20:00', home, 'checkIn');
  await assertRefused(callActionAt('20:14', home, 'claimWalkover'), /15 minutes after/);
});

test('a claim is refused without a check-in', async () => {
  const { home, callActionAt } = await createMatchDay();
  await assertRefused(callActionAt('20:15', home, 'claimWalkover'), /who checked in/);
});

test('a claim is refused against an opponent who checked in', async () => {
  const { home, away, callActionAt } = await createMatchDay();
  await callActionAt('20:00', home, 'checkIn');
  await callActionAt('20:10', away, 'checkIn');
  await assertRefused(callActionAt('20:15', home, 'claimWalkover'), /opponent checked in/);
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
    walkoverWinCount: 1,
  });
});

test('walkover goals are left out of personal statistics', async () => {
  const { server, away } = await createClaimedWalkover();
  await server.runDueWork('2027-01-15T12:00Z');
  assertFields(await server.store.getDocument('playerStats', away.id), { won: 1, goalsFor: 0 });
});

test('a new time clears the check-ins', async () => {
  const { home, fixtureId, callActionAt, callAsOwner, getFixture } = await createMatchDay();
  await callActionAt('20:00', home, 'checkIn');
  await callAsOwner('rescheduleFixture', { fixtureId, kickOff: '2027-01-13T20:00:00Z' });
  assert.deepEqual((await getFixture()).checkedInIds, []);
});
