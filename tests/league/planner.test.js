import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSlots, EVERY_DAY } from '../../dev/demo/sampleData.js';
import { planFixtures } from '../../league/scheduling/planner.js';
import { MONDAY, SUNDAY, TUESDAY, WEDNESDAY } from '../support/defaults.js';
import { createPlanningInput } from '../support/planningInputs.js';

const TUESDAY_EVENING = { slots: createSlots([TUESDAY], 20, 21) };

const formatMinute = (instant) => new Date(instant).toISOString().slice(0, 16);

/** Plans `count` fixtures between two players. Returns each one's UTC kick-off or its reason. */
function planMeetings({ home = TUESDAY_EVENING, away = home, count = 1, now, ...options }) {
  const pairings = Array(count).fill({ homeId: 'home', awayId: 'away' });
  const input = createPlanningInput({
    players: { home, away },
    pairings,
    now: now && Date.parse(now),
    ...options,
  });
  return planFixtures(input).map(
    ({ scheduledAt, nextPlanAt, blockedReason }) =>
      blockedReason ??
      (scheduledAt ? formatMinute(scheduledAt) : `deferred to ${formatMinute(nextPlanAt)}`),
  );
}

const NEW_YORK_AFTERNOON = { timeZone: 'America/New_York', slots: createSlots([TUESDAY], 15, 16) };

const CASES = {
  'books the earliest shared time': [{}, ['2027-01-12T20:00']],
  'allows a kick-off exactly 2 hours ahead': [{ now: '2027-01-12T18:00Z' }, ['2027-01-12T20:00']],
  'moves to the next quarter hour inside 2 hours': [
    { now: '2027-01-12T18:01Z' },
    ['2027-01-12T20:15'],
  ],
  'keeps the local time across a clock change': [
    { now: '2027-03-24T12:00Z' },
    ['2027-03-30T19:00'],
  ],
  'finds shared time before clocks change apart': [
    { away: NEW_YORK_AFTERNOON, now: '2027-03-08T12:00Z' },
    ['2027-03-09T20:00'],
  ],
  'skips the weeks when clocks have changed apart': [
    { away: NEW_YORK_AFTERNOON, now: '2027-03-15T12:00Z' },
    ['deferred to 2027-03-16T19:30'],
  ],
  'books a deferred fixture at its stored time': [
    { away: NEW_YORK_AFTERNOON, now: '2027-03-16T19:30Z' },
    ['2027-03-30T19:00'],
  ],
  'serves a half-hour zone': [
    {
      home: { timeZone: 'Asia/Kolkata', slots: createSlots([TUESDAY], 23, 24) },
      away: { slots: createSlots([TUESDAY], 17, 19) },
      matchMinutes: 60,
    },
    ['2027-01-12T17:30'],
  ],
  'serves a 45-minute zone': [
    { home: { ...TUESDAY_EVENING, timeZone: 'Asia/Kathmandu' } },
    ['2027-01-12T14:15'],
  ],
  'crosses midnight': [
    {
      home: { slots: [...createSlots([SUNDAY], 23.5, 24), ...createSlots([MONDAY], 0, 0.5)] },
      matchMinutes: 60,
    },
    ['2027-01-17T23:30'],
  ],
  'skips an hour that a clock change removes': [
    { home: { slots: createSlots([SUNDAY], 1, 2) }, now: '2027-03-27T12:00Z' },
    ['2027-04-04T00:00'],
  ],
  'counts a repeated hour twice': [
    {
      home: { slots: createSlots([SUNDAY], 1, 2) },
      now: '2027-10-30T12:00Z',
      matchMinutes: 60,
      count: 2,
    },
    ['2027-10-31T00:00', '2027-10-31T01:00'],
  ],
  'books at most two a day': [
    { home: { slots: createSlots([TUESDAY], 20, 23) }, count: 3 },
    ['2027-01-12T20:00', '2027-01-12T20:30', '2027-01-19T20:00'],
  ],
  'skips away dates': [
    { home: { ...TUESDAY_EVENING, away: [{ from: '2027-01-12', to: '2027-01-12' }] } },
    ['2027-01-19T20:00'],
  ],
  'counts maxPerWeek from Monday to Sunday': [
    { home: { slots: createSlots(EVERY_DAY, 20, 21), maxPerWeek: 1 }, count: 2 },
    ['2027-01-11T20:00', '2027-01-18T20:00'],
  ],
  'leaves breakMinutes between matches': [
    { home: { slots: createSlots([TUESDAY], 20, 23), breakMinutes: 45 }, count: 2 },
    ['2027-01-12T20:00', '2027-01-12T21:15'],
  ],
  'flags a player with no slots': [{ away: { slots: [] } }, ['no-availability']],
  'flags disjoint weeks': [
    { away: { slots: createSlots([WEDNESDAY], 20, 21) } },
    ['no-shared-time'],
  ],
  'flags a shared window shorter than the match': [{ matchMinutes: 75 }, ['no-shared-time']],
  'flags shared time that is after the deadline': [{ seasonDays: 1 }, ['no-room']],
};

for (const [name, [options, expected]] of Object.entries(CASES)) {
  test(`the planner ${name}`, () => assert.deepEqual(planMeetings(options), expected));
}
