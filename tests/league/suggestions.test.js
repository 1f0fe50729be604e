import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { createSlots } from '../../dev/demo/sampleData.js';
import { suggestSlots } from '../../league/scheduling/slotHints.js';
import { suggestKickOffs } from '../../league/scheduling/suggestions.js';
import { MONDAY, THURSDAY, toIso, TUESDAY } from '../support/defaults.js';
import { createPlanningInput } from '../support/planningInputs.js';

function suggestKickOffsFor(viewer, opponent, options) {
  const input = createPlanningInput({ players: { viewer, opponent }, ...options });
  return suggestKickOffs({
    ...input,
    fixture: input.fixtures[0],
    tournament: input.tournamentsById.league,
    userId: 'viewer',
  });
}

function suggestSlotsAgainst(opponentSlotLists) {
  const opponents = Object.fromEntries(
    opponentSlotLists.map((slots, index) => [`opponent${index}`, { slots }]),
  );
  const pairings = Object.keys(opponents).map((awayId) => ({ homeId: 'viewer', awayId }));
  const players = { viewer: { slots: createSlots([MONDAY], 20, 21) }, ...opponents };
  return suggestSlots({ ...createPlanningInput({ players, pairings }), userId: 'viewer' });
}

const EARLY_PLAYER = { slots: createSlots([THURSDAY], 19, 21) };
const LATE_PLAYER = { slots: createSlots([THURSDAY], 21, 23) };

test('the best suggestion for adjacent evenings asks the viewer to stay 30 minutes longer', () => {
  assert.deepEqual(suggestKickOffsFor(EARLY_PLAYER, LATE_PLAYER)[0], {
    kickOffAt: Date.parse('2027-01-14T21:00Z'),
    ownFit: { type: 'later', minutes: 30 },
    opponentFit: { type: 'inside' },
  });
});

test('players with evenings on different days are offered only evenings', () => {
  const suggestions = suggestKickOffsFor({ slots: createSlots([MONDAY], 19, 21) }, EARLY_PLAYER);
  assert.deepEqual(
    suggestions.map(({ kickOffAt }) => new Date(kickOffAt).getUTCHours()),
    [19, 19, 19],
  );
});

test('a declined time is not suggested again', () => {
  const history = [{ type: 'declined', proposedKickOffAt: Date.parse('2027-01-14T21:00Z') }];
  const [{ kickOffAt }] = suggestKickOffsFor(EARLY_PLAYER, LATE_PLAYER, {
    pairings: [{ homeId: 'viewer', awayId: 'opponent', history }],
  });
  assert.equal(toIso(kickOffAt), '2027-01-21T21:00:00.000Z');
});

test('no hint is at night', () => {
  assert.deepEqual(suggestSlotsAgainst([createSlots([TUESDAY], 3, 5)]).slots, []);
});

test('suggestions skip away dates', () => {
  const [{ kickOffAt }] = suggestKickOffsFor(EARLY_PLAYER, {
    ...LATE_PLAYER,
    away: [{ from: '2027-01-14', to: '2027-01-14' }],
  });
  assert.equal(toIso(kickOffAt), '2027-01-21T21:00:00.000Z');
});

test('a fixture blocked only by pace still has suggestions', () => {
  const bookings = [
    { startAt: Date.parse('2027-01-12T20:00Z'), endAt: Date.parse('2027-01-12T20:30Z') },
  ];
  assert.notEqual(
    suggestKickOffsFor({ ...EARLY_PLAYER, bookings, maxPerWeek: 1 }, EARLY_PLAYER, {
      seasonDays: 5,
    }).length,
    0,
  );
});

test('there is no suggestion when neither player has slots', () => {
  assert.deepEqual(suggestKickOffsFor({ slots: [] }, { slots: [] }), []);
});

test('the first hinted slot is the one that most opponents share', () => {
  const shared = createSlots([THURSDAY], 20, 20.5);
  assert.deepEqual(
    suggestSlotsAgainst([createSlots([TUESDAY], 20, 20.5), shared, shared]).slots[0],
    shared[0],
  );
});

test('hints stop at six slots', () => {
  const { slots } = suggestSlotsAgainst(
    range(12, 21).map((hour) => createSlots([TUESDAY], hour, hour + 0.5)),
  );
  assert.equal(slots.length, 6);
});

test('a hint prefers the time of day that the player already uses', () => {
  assert.deepEqual(
    suggestSlotsAgainst([createSlots([TUESDAY], 6, 23)]).slots,
    createSlots([TUESDAY], 20, 20.5),
  );
});
