import assert from 'node:assert/strict';
import pick from 'lodash/pick.js';

export function assertFields(actual, expected) {
  assert.deepEqual(pick(actual, Object.keys(expected)), expected);
}

export function assertRefused(promise, expected) {
  return assert.rejects(promise, {
    name: 'RuleViolation',
    ...(expected instanceof RegExp ? { message: expected } : expected),
  });
}
