import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEED } from '../support/defaults.js';
import { runRandomActions } from '../support/randomActions.js';

test('the invariants hold after each of 150 random actions', async () => {
  const { appliedCount } = await runRandomActions(SEED, 150);
  assert.ok(appliedCount > 60, `appliedCount=${appliedCount}`);
});
