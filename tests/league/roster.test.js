import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import range from 'lodash/range.js';
import { chooseSuccessor, listLonePlayerIds, spreadEvenly } from '../../league/roster.js';
import { isPromotionWithinCapacity } from '../../league/schemas/tournaments.js';
import { planNextSeason } from '../../league/seasons.js';
import { assignZones } from '../../league/standings.js';
import { SEED } from '../support/defaults.js';

const league = fc
  .record({
    divisionCapacity: fc.integer({ min: 4, max: 8 }),
    promoteCount: fc.nat(3),
    sizes: fc.array(fc.nat(8), { minLength: 1, maxLength: 5 }),
    status: fc.constantFrom('draft', 'active'),
  })
  .map(({ sizes, ...settings }) => {
    const tournament = { ...settings, divisionCount: sizes.length };
    const allocation = sizes.map((size, tier) =>
      range(Math.min(size, tournament.divisionCapacity)).map((index) => `p${tier}-${index}`),
    );
    const tables = allocation.map((ids, index) => ({
      rows: assignZones(
        ids.map((userId) => ({ userId, isActive: true })),
        index + 1,
        tournament,
      ),
    }));
    return { tournament, tables, allocation };
  })
  .filter(
    ({ tournament, allocation }) =>
      isPromotionWithinCapacity(tournament) && allocation.flat().length >= 2,
  );

const assertForAllLeagues = (assertProperty) =>
  fc.assert(fc.property(league, assertProperty), { seed: SEED, numRuns: 1000 });

test('the next season has every player exactly once', () => {
  assertForAllLeagues((input) =>
    assert.deepEqual(
      planNextSeason(input).allocation.flat().sort(),
      input.allocation.flat().sort(),
    ),
  );
});

test('the next season has no division over capacity', () => {
  assertForAllLeagues((input) =>
    assert.ok(
      planNextSeason(input).allocation.every(
        (ids) => ids.length <= input.tournament.divisionCapacity,
      ),
    ),
  );
});

test('the next season leaves nobody alone by default', () => {
  assertForAllLeagues((input) =>
    assert.deepEqual(listLonePlayerIds(planNextSeason(input).allocation), []),
  );
});

test('keepLonePlayers leaves exactly the named players alone', () => {
  assertForAllLeagues((input) => {
    const { allocation, lonePlayerIds } = planNextSeason({ ...input, keepLonePlayers: true });
    assert.deepEqual(listLonePlayerIds(allocation), lonePlayerIds);
  });
});

test('spreading keeps every player', () => {
  assertForAllLeagues(({ allocation }) =>
    assert.deepEqual(spreadEvenly(allocation).flat().sort(), allocation.flat().sort()),
  );
});

test('spreading makes the used divisions differ by at most one', () => {
  assertForAllLeagues(({ allocation }) => {
    const sizes = spreadEvenly(allocation)
      .map((ids) => ids.length)
      .filter(Boolean);
    assert.ok(Math.max(...sizes) - Math.min(...sizes) <= 1);
  });
});

test('an admin succeeds the owner before a longer-serving player', () => {
  const memberships = [
    { role: 'player', joinedAt: 1 },
    { role: 'admin', joinedAt: 3 },
    { role: 'admin', joinedAt: 2 },
  ];
  assert.equal(chooseSuccessor(memberships), memberships[2]);
});
