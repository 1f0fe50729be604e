import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertRefused } from '../support/assertions.js';
import { assertInvariants } from '../support/invariants.js';
import { createBookedMatch, createReportedMatch } from '../support/scenarios.js';

test('a confirmed report updates the table', async () => {
  const { home, away, score, getTable } = await createReportedMatch();
  await away.callAction('confirmResult', score);
  assertFields((await getTable()).rows[0], {
    userId: home.id,
    points: 3,
    goalDifference: 2,
    form: 'W',
  });
});

test('an unconfirmed report does not count', async () => {
  assert.equal((await (await createReportedMatch()).getTable()).rows[0].played, 0);
});

test('only the opponent is told of a report', async () => {
  const { server, home, away } = await createReportedMatch();
  await server.runDueWork();
  assert.deepEqual([home.listPushes('report').length, away.listPushes('report').length], [0, 1]);
});

test('repeated report and confirm requests are applied once', async () => {
  const { home, away, score, report, getFixture } = await createReportedMatch();
  await home.callAction('reportResult', report);
  await away.callAction('confirmResult', score);
  await away.callAction('confirmResult', score);
  assert.deepEqual(
    (await getFixture()).history.map((entry) => entry.type),
    ['booked', 'reported', 'confirmed'],
  );
});

test('a report needs a screenshot', async () => {
  const { home, score } = await createBookedMatch();
  await assertRefused(home.callAction('reportResult', { ...score, imageIds: [] }), {
    field: 'imageIds',
  });
});

test('a report with another player’s image stores nothing', async () => {
  const { home, away, score, getFixture } = await createBookedMatch();
  await assertRefused(
    home.callAction('reportResult', { ...score, imageIds: [await away.createImage()] }),
    { code: 'permission-denied' },
  );
  assert.equal((await getFixture()).status, 'scheduled');
});

test('an overdue fixture stays reportable', async () => {
  const { server, home, score, getFixture } = await createBookedMatch();
  await server.runDueWork('2027-02-01T12:00Z');
  await home.callAction('reportResult', { ...score, imageIds: [await home.createImage()] });
  assert.equal((await getFixture()).status, 'reported');
});

test('the first report stands', async () => {
  const { away, score } = await createReportedMatch();
  await assertRefused(
    away.callAction('reportResult', {
      ...score,
      homeGoals: 0,
      imageIds: [await away.createImage()],
    }),
    /already been reported/,
  );
});

for (const action of ['confirmResult', 'disputeResult']) {
  test(`the reporter cannot call ${action}`, async () => {
    const { home, score } = await createReportedMatch();
    await assertRefused(home.callAction(action, { ...score, reason: 'Typo' }), {
      code: 'permission-denied',
    });
  });
}

test('confirming fails if the score has changed', async () => {
  const { home, away, score, report } = await createReportedMatch();
  await home.callAction('withdrawReport', score);
  await home.callAction('reportResult', { ...report, homeGoals: 9 });
  await assertRefused(away.callAction('confirmResult', score), /changed to 9–1/);
});

test('the opponent cannot withdraw a report', async () => {
  const { away, fixtureId } = await createReportedMatch();
  await assertRefused(away.callAction('withdrawReport', { fixtureId }), {
    code: 'permission-denied',
  });
});

test('a report confirms itself at 48 hours and not before', async () => {
  const { server, getFixture } = await createReportedMatch();
  await server.runDueWork('2027-01-13T11:59Z');
  assert.equal((await getFixture()).status, 'reported');
  await server.runDueWork('2027-01-13T12:00Z');
  assert.equal((await getFixture()).status, 'confirmed');
});

test('a disputed report never confirms itself', async () => {
  const { server, away, fixtureId, getFixture } = await createReportedMatch();
  await away.callAction('disputeResult', { fixtureId, reason: 'It was 1–1' });
  await server.runDueWork('2027-01-20T12:00Z');
  assert.equal((await getFixture()).status, 'disputed');
});

test('admins are told of a dispute', async () => {
  const { server, owner, away, fixtureId } = await createReportedMatch();
  await away.callAction('disputeResult', { fixtureId, reason: 'It was 1–1' });
  await server.runDueWork();
  assert.deepEqual(
    owner.listPushes('dispute').map((push) => push.subject),
    [{ fixtureId }],
  );
});

test('a correction reaches the table, statistics and head-to-head', async () => {
  const { server, away, score, callAsOwner, getTable } = await createReportedMatch();
  await away.callAction('confirmResult', score);
  await callAsOwner('setResult', { ...score, homeGoals: 0 });
  assertFields((await getTable()).rows[0], { userId: away.id, played: 1, points: 3 });
  await assertInvariants(server);
});

test('voiding a confirmed result removes it from the statistics', async () => {
  const { server, home, score, callAsOwner } = await createBookedMatch();
  await callAsOwner('setResult', score);
  await callAsOwner('voidFixture', score);
  assertFields(await server.store.getDocument('playerStats', home.id), {
    played: 0,
    won: 0,
    goalsFor: 0,
  });
});

test('a screenshot reused for another fixture is marked', async () => {
  const { server, home, away, score, fixtureId, findFixture } = await createBookedMatch({
    legs: 2,
  });
  const returnLeg = await findFixture(home, away, { leg: 2 });
  for (const id of [fixtureId, returnLeg.id]) {
    await home.callAction('reportResult', {
      ...score,
      fixtureId: id,
      imageIds: [await home.createImage('same-content')],
    });
  }
  const [evidence] = await server.findDocuments('resultEvidence', { fixtureId: returnLeg.id });
  assert.equal(evidence.duplicateOfFixtureId, fixtureId);
});

test('a points adjustment with a repeated requestId applies once', async () => {
  const { home, callAsOwner, getTable } = await createBookedMatch();
  const adjustment = { userId: home.id, points: -3, reason: 'Late', requestId: 'tap' };
  await callAsOwner('adjustPoints', adjustment);
  await callAsOwner('adjustPoints', adjustment);
  assertFields((await getTable()).rows.at(-1), { userId: home.id, points: -3 });
});

test('a removed adjustment restores the points', async () => {
  const { home, callAsOwner, getTable } = await createBookedMatch();
  await callAsOwner('adjustPoints', {
    userId: home.id,
    points: 5,
    reason: 'Bonus',
    requestId: 'bonus',
  });
  await callAsOwner('removeAdjustment', {
    divisionId: (await getTable()).divisionId,
    adjustmentId: 'bonus',
  });
  assert.equal((await getTable()).rows[0].points, 0);
});

test('a replay is refused after the deadline', async () => {
  const { server, fixtureId, callAsOwner } = await createReportedMatch();
  server.now = Date.parse('2027-04-02');
  await assertRefused(callAsOwner('rescheduleFixture', { fixtureId }), /deadline has passed/);
});

test('a new time for a reported match is announced as a replay', async () => {
  const { server, home, fixtureId, callAsOwner } = await createReportedMatch();
  await callAsOwner('rescheduleFixture', { fixtureId, kickOff: '2027-01-13T20:00:00Z' });
  await server.runDueWork();
  assert.equal(home.listPushes('fixture').at(-1).title, 'An admin ordered a replay');
});
