import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOperations } from '../support/operationCounter.js';
import { createBookedMatch, createReportedMatch } from '../support/scenarios.js';

test('a run with nothing due takes 9 reads', async () => {
  const { server } = await createBookedMatch();
  await server.deliverJobTriggers();
  assert.deepEqual(await countOperations(server, () => server.runDueWork()), {
    reads: 9,
    writes: 0,
    deletes: 0,
  });
});

test('confirming a result and sending its pushes takes 9 reads', async () => {
  const { server, away, score } = await createReportedMatch();
  await server.runDueWork('2027-01-12T20:40Z');
  const { reads } = await countOperations(server, async () => {
    await away.callAction('confirmResult', score);
    await server.deliverJobTriggers();
  });
  assert.equal(reads, 9);
});
