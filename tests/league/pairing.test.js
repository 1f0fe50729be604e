import assert from 'node:assert/strict';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import { getPairId } from '../../league/documentIds.js';
import { pairLateEntrant, pairRoundRobin } from '../../league/pairing.js';

const createIds = (count) => range(count).map((index) => `p${index}`);
const EVERY_ROSTER = range(2, 21).map(createIds);

const listPairIds = (pairings) => pairings.map(({ homeId, awayId }) => getPairId(homeId, awayId));

function assertOneMatchPerRound(pairings) {
  const appearances = pairings.flatMap(({ round, homeId, awayId }) => [
    `${round} ${homeId}`,
    `${round} ${awayId}`,
  ]);
  assert.equal(new Set(appearances).size, appearances.length);
}

test('every pair meets exactly once per leg', () => {
  for (const ids of EVERY_ROSTER) {
    const pairIds = listPairIds(pairRoundRobin(ids, 1));
    const expectedCount = (ids.length * (ids.length - 1)) / 2;
    assert.deepEqual([pairIds.length, new Set(pairIds).size], [expectedCount, expectedCount]);
  }
});

test('nobody plays twice in a round', () => {
  for (const ids of EVERY_ROSTER) assertOneMatchPerRound(pairRoundRobin(ids, 2));
});

test('home and away counts differ by at most one per leg', () => {
  for (const ids of EVERY_ROSTER) {
    const homeCounts = countBy(pairRoundRobin(ids, 1), 'homeId');
    for (const id of ids)
      assert.ok(
        Math.abs(2 * (homeCounts[id] ?? 0) - (ids.length - 1)) <= 1,
        `${id} of ${ids.length}`,
      );
  }
});

test('5 players get 10 fixtures in 5 rounds', () => {
  assert.deepEqual(countBy(pairRoundRobin(createIds(5), 1), 'round'), {
    1: 2,
    2: 2,
    3: 2,
    4: 2,
    5: 2,
  });
});

test('12 players over 2 legs each host 11 matches', () => {
  assert.deepEqual(
    Object.values(countBy(pairRoundRobin(createIds(12), 2), 'homeId')),
    Array(12).fill(11),
  );
});

test('with 4 players, round 4 is round 1 with sides swapped', () => {
  const listRound = (round) =>
    pairRoundRobin(createIds(4), 2).filter((pairing) => pairing.round === round);
  assert.deepEqual(
    listRound(4).map(({ homeId, awayId }) => [homeId, awayId]),
    listRound(1).map(({ homeId, awayId }) => [awayId, homeId]),
  );
});

test('a division of zero or one has no fixtures', () => {
  assert.deepEqual([pairRoundRobin([], 2), pairRoundRobin(['p0'], 2)], [[], []]);
});

test('a late entrant hosts and visits each opponent once', () => {
  const opponentIds = createIds(5);
  const pairings = pairLateEntrant({
    playerId: 'late',
    opponentIds,
    legs: 2,
    existingPairings: pairRoundRobin(opponentIds, 2),
  });
  assert.deepEqual(countBy(pairings, 'homeId'), { late: 5, p0: 1, p1: 1, p2: 1, p3: 1, p4: 1 });
});

test('a late entrant to 12 players gets one fixture in each of rounds 1 to 24', () => {
  const opponentIds = createIds(12);
  const pairings = pairLateEntrant({
    playerId: 'late',
    opponentIds,
    legs: 2,
    existingPairings: pairRoundRobin(opponentIds, 2),
  });
  assert.deepEqual(
    pairings.map(({ round }) => round),
    range(1, 25),
  );
});

test('a returning entrant is not paired again for a leg already played', () => {
  const existingPairings = [{ homeId: 'late', awayId: 'p0', round: 1, leg: 1 }];
  const pairings = pairLateEntrant({
    playerId: 'late',
    opponentIds: createIds(2),
    legs: 1,
    existingPairings,
  });
  assert.deepEqual(listPairIds(pairings), ['late_p1']);
});
