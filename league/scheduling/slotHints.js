import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { getOpponentId } from '../outcomes.js';
import { toSlot, toSlotIndex } from './availability.js';
import {
  BOOKING_HORIZON_MS,
  createSchedules,
  getConstraints,
  KICK_OFF_STEP_MS,
  listKickOffs,
  planFixtures,
} from './planner.js';
import { createTimeOfDayMeasure } from './timeOfDay.js';

const MAX_HINTED_SLOTS = 6;

function planWithSlots(input, slotIndexes) {
  const { playersById, userId } = input;
  const player = { ...playersById[userId], slots: slotIndexes.map(toSlot) };
  const changedInput = { ...input, playersById: { ...playersById, [userId]: player } };
  const schedulesById = createSchedules(changedInput);
  return { schedulesById, decisions: planFixtures(changedInput, schedulesById) };
}

/** The kick-offs that only the player's own slots rule out. A deferred fixture needs one in the horizon. */
function listOpponentKickOffs(
  { tournamentsById, userId, now },
  schedulesById,
  { fixture, blockedReason },
) {
  const constraints = getConstraints(fixture, tournamentsById[fixture.tournamentId], schedulesById);
  const deadlineAt = blockedReason ? constraints.deadlineAt : now + BOOKING_HORIZON_MS;
  const { freeIntervals } = schedulesById[getOpponentId(fixture, userId)];
  return listKickOffs({ ...constraints, deadlineAt }, freeIntervals).map((startAt) => ({
    startAt,
    endAt: startAt + constraints.durationMs,
  }));
}

/** Each set of unpainted slots that would make a kick-off possible, with the decisions it could change. */
function listCandidates(input, { schedulesById, decisions }, paintedIndexes) {
  const candidatesByKey = new Map();
  for (const decision of decisions.filter(({ scheduledAt }) => scheduledAt === null)) {
    for (const { startAt, endAt } of listOpponentKickOffs(input, schedulesById, decision)) {
      const instants = range(startAt, endAt, KICK_OFF_STEP_MS);
      const coveredIndexes = uniq(
        instants.map((instant) => schedulesById[input.userId].getSlotIndex(instant)),
      );
      const slotIndexes = coveredIndexes.filter((index) => !paintedIndexes.includes(index));
      const key = slotIndexes.join();
      if (!candidatesByKey.has(key))
        candidatesByKey.set(key, { slotIndexes, decisions: new Set() });
      candidatesByKey.get(key).decisions.add(decision);
    }
  }
  return [...candidatesByKey.values()];
}

/**
 * Ranks by blocked fixtures per slot, then all fixtures per slot, then the player's usual time of
 * day. Night slots are left out, because a painted slot books without a further question.
 */
function chooseCandidate(candidates, slotBudget, measureTimeOfDay) {
  const eligible = candidates.filter(
    ({ slotIndexes }) =>
      slotIndexes.length > 0 &&
      slotIndexes.length <= slotBudget &&
      !slotIndexes.some((index) => measureTimeOfDay(index).isNight),
  );
  const criteria = [
    ({ decisions, slotIndexes }) =>
      [...decisions].filter((decision) => decision.blockedReason).length / slotIndexes.length,
    ({ decisions, slotIndexes }) => decisions.size / slotIndexes.length,
    ({ slotIndexes }) => measureTimeOfDay(slotIndexes[0]).distanceMinutes,
  ];
  return orderBy(eligible, criteria, ['desc', 'desc', 'asc'])[0];
}

/** How many fixtures are no longer blocked or are newly booked, whichever is more. */
function countUnlocked(before, after) {
  const countWith = ({ decisions }, field) =>
    decisions.filter((decision) => decision[field] !== null).length;
  return Math.max(
    countWith(before, 'blockedReason') - countWith(after, 'blockedReason'),
    countWith(after, 'scheduledAt') - countWith(before, 'scheduledAt'),
  );
}

/**
 * Greedy set cover: up to six unpainted slots that unlock the most fixtures of `input.userId`.
 * `unlockedCount` is measured by running the planner with those slots painted.
 */
export function suggestSlots(input) {
  const paintedIndexes = input.playersById[input.userId].slots.map(toSlotIndex);
  const measureTimeOfDay = createTimeOfDayMeasure(input.playersById[input.userId].slots);
  const initialPlan = planWithSlots(input, paintedIndexes);
  const hintedIndexes = [];
  let plan = initialPlan;
  while (hintedIndexes.length < MAX_HINTED_SLOTS) {
    const currentIndexes = [...paintedIndexes, ...hintedIndexes];
    const candidates = listCandidates(input, plan, currentIndexes);
    const candidate = chooseCandidate(
      candidates,
      MAX_HINTED_SLOTS - hintedIndexes.length,
      measureTimeOfDay,
    );
    if (!candidate) break;
    const nextPlan = planWithSlots(input, [...currentIndexes, ...candidate.slotIndexes]);
    if (countUnlocked(plan, nextPlan) <= 0) break;
    hintedIndexes.push(...candidate.slotIndexes);
    plan = nextPlan;
  }
  return { slots: hintedIndexes.map(toSlot), unlockedCount: countUnlocked(initialPlan, plan) };
}
