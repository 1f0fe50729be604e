import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../league/time.js';
import { assertInvariants } from '../support/invariants.js';
import { createReportedMatch } from '../support/scenarios.js';

test('exactly one of a racing confirm and dispute succeeds', async () => {
  const { server, away, score } = await createReportedMatch();
  const results = await Promise.allSettled([
    away.callAction('confirmResult', score),
    away.callAction('disputeResult', { ...score, reason: 'No' }),
  ]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  await assertInvariants(server);
});

test('a confirm racing the auto-confirm counts once', async () => {
  const { server, home, away, score } = await createReportedMatch();
  server.now += 48 * HOUR_MS;
  const [, run] = await Promise.allSettled([
    away.callAction('confirmResult', score),
    server.runDueWork(),
  ]);
  assert.ifError(run.reason);
  assert.equal((await server.store.getDocument('playerStats', home.id)).played, 1);
});

test('a confirm racing a removal keeps the result', async () => {
  const { server, home, away, score, callAsOwner, getTable } = await createReportedMatch();
  await Promise.all([
    away.callAction('confirmResult', score),
    callAsOwner('removeMember', { userId: home.id }),
  ]);
  assert.equal((await getTable()).rows[0].points, 3);
  await assertInvariants(server);
});

test('an action is retried when the emulator has closed its transaction', async (context) => {
  const { server, away, score, getFixture } = await createReportedMatch();
  const { mock } = context.mock.method(server.store.db, 'runTransaction');
  mock.mockImplementationOnce(() =>
    Promise.reject({ details: 'Transaction is invalid or closed.' }),
  );
  await away.callAction('confirmResult', score);
  assert.equal((await getFixture()).status, 'confirmed');
});
