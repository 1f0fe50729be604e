import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import range from 'lodash/range.js';
import { toSlot } from '../../league/scheduling/availability.js';
import { planFixtures } from '../../league/scheduling/planner.js';
import { addDays, DAY_MS, MINUTE_MS, toLocalDate } from '../../league/time.js';
import { SEED } from '../support/defaults.js';
import { planByBruteForce } from '../support/referencePlanner.js';

// Covers 45-minute offsets, a 30-minute clock change, changes at midnight and both hemispheres.
const TIME_ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
];
const START_DATES = [
  '2027-01-04',
  '2027-03-06',
  '2027-03-22',
  '2027-03-29',
  '2027-08-30',
  '2027-09-22',
  '2027-10-25',
  '2027-11-01',
  '2027-12-24',
];
const PLAYER_IDS = ['a', 'b', 'c', 'd'];

const defineInteger = (min, max) => fc.integer({ min, max });

const slots = fc
  .array(fc.tuple(defineInteger(0, 335), defineInteger(1, 70)), { maxLength: 6 })
  .map((blocks) =>
    blocks.flatMap(([first, length]) =>
      range(first, first + length).map((index) => toSlot(index % 336)),
    ),
  );

function defineInput(now) {
  const interval = fc
    .tuple(defineInteger(-3000, 12_000), defineInteger(15, 90))
    .map(([offset, length]) => ({
      startAt: now + offset * MINUTE_MS,
      endAt: now + (offset + length) * MINUTE_MS,
    }));
  const today = toLocalDate(now, 'UTC');
  const awayRange = fc
    .tuple(defineInteger(-2, 12), defineInteger(0, 9))
    .map(([offset, length]) => ({
      from: addDays(today, offset),
      to: addDays(today, offset + length),
    }));
  const player = fc.record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    slots,
    bookings: fc.array(interval, { maxLength: 6 }),
    away: fc.array(awayRange, { maxLength: 2 }),
    maxPerWeek: fc.option(defineInteger(1, 4), { freq: 2 }),
    breakMinutes: fc.constantFrom(0, 0, 10, 45, 240),
  });
  const tournament = fc.record({
    createdAt: defineInteger(0, 1),
    matchMinutes: defineInteger(15, 90),
    deadlineAt: defineInteger(1, 32).map((dayCount) => now + dayCount * DAY_MS),
  });
  const fixture = fc.record({
    tournamentId: fc.constantFrom('first', 'second'),
    round: defineInteger(1, 3),
    playerIds: fc.shuffledSubarray(PLAYER_IDS, { minLength: 2, maxLength: 2 }),
    excludedIntervals: fc.array(interval, { maxLength: 2 }),
  });
  return fc.record({
    now: fc.constant(now),
    playersById: fc.record(Object.fromEntries(PLAYER_IDS.map((id) => [id, player]))),
    tournamentsById: fc.record({ first: tournament, second: tournament }),
    fixtures: fc.array(fixture, { minLength: 8, maxLength: 24 }).map((items) =>
      items.map((item, index) => ({
        ...item,
        id: `f${index}`,
        homeId: item.playerIds[0],
        awayId: item.playerIds[1],
      })),
    ),
  });
}

const planningInput = fc
  .tuple(fc.constantFrom(...START_DATES), defineInteger(0, 10_000))
  .chain(([date, minutes]) => defineInput(Date.parse(date) + minutes * MINUTE_MS));

test('the planner equals a brute-force reading of the rules', () => {
  fc.assert(
    fc.property(planningInput, (input) =>
      assert.deepEqual(planFixtures(input), planByBruteForce(input)),
    ),
    { seed: SEED, numRuns: 300 },
  );
});

test('the generated inputs reach every kind of decision', () => {
  const decisions = fc
    .sample(planningInput, { seed: SEED, numRuns: 300 })
    .flatMap((input) => planFixtures(input));
  const kinds = new Set(
    decisions.map(
      ({ blockedReason, nextPlanAt }) => blockedReason ?? (nextPlanAt ? 'deferred' : 'booked'),
    ),
  );
  assert.deepEqual(
    kinds,
    new Set(['booked', 'deferred', 'no-availability', 'no-shared-time', 'no-room']),
  );
});
