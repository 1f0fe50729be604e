import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { getOpponentId } from '../outcomes.js';
import { SLOTS_PER_DAY, toSlot, toSlotIndex } from './availability.js';
import {
  createSchedules,
  getConstraints,
  KICK_OFF_STEP_MS,
  listKickOffs,
  planFixtures,
} from './planner.js';

const MAX_HINTED_SLOTS = 6;
const DEFAULT_PREFERRED_SLOT_INDEX = toSlotIndex({ weekday: 0, startMinute: 20 * 60 });

function planWithSlots(input, slotIndexes) {
  const { playersById, userId } = input;
  const player = { ...playersById[userId], slots: slotIndexes.map(toSlot) };
  const changedInput = { ...input, playersById: { ...playersById, [userId]: player } };
  const schedulesById = createSchedules(changedInput);
  return { schedulesById, decisions: planFixtures(changedInput, schedulesById) };
}

/** Each set of unpainted slots that would make a kick-off possible, with the fixtures it serves. */
function listCandidates({ tournamentsById, userId }, { schedulesById, decisions }, paintedIndexes) {
  const candidatesByKey = new Map();
  for (const { fixture } of decisions.filter((decision) => decision.blockedReason)) {
    const constraints = getConstraints(
      fixture,
      tournamentsById[fixture.tournamentId],
      schedulesById,
    );
    const { freeIntervals } = schedulesById[getOpponentId(fixture, userId)];
    for (const kickOffAt of listKickOffs(constraints, freeIntervals)) {
      const instants = range(kickOffAt, kickOffAt + constraints.durationMs, KICK_OFF_STEP_MS);
      const coveredIndexes = uniq(
        instants.map((instant) => schedulesById[userId].getSlotIndex(instant)),
      );
      const slotIndexes = coveredIndexes.filter((index) => !paintedIndexes.includes(index));
      const key = slotIndexes.join();
      if (!candidatesByKey.has(key))
        candidatesByKey.set(key, { slotIndexes, fixtureIds: new Set() });
      candidatesByKey.get(key).fixtureIds.add(fixture.id);
    }
  }
  return [...candidatesByKey.values()];
}

/** Distance in slots from `slotIndex` to the nearest time of day in `preferredIndexes`. */
function getTimeOfDayDistance(slotIndex, preferredIndexes) {
  const distances = preferredIndexes.map((index) => Math.abs(index - slotIndex) % SLOTS_PER_DAY);
  return Math.min(...distances.map((distance) => Math.min(distance, SLOTS_PER_DAY - distance)));
}

function chooseCandidate(candidates, slotBudget, preferredIndexes) {
  const affordable = candidates.filter(
    ({ slotIndexes }) => slotIndexes.length > 0 && slotIndexes.length <= slotBudget,
  );
  const getDistance = ({ slotIndexes }) => getTimeOfDayDistance(slotIndexes[0], preferredIndexes);
  // maxBy keeps the first maximum, so ties go to the time of day nearest the player's usual one.
  return maxBy(
    sortBy(affordable, getDistance),
    ({ fixtureIds, slotIndexes }) => fixtureIds.size / slotIndexes.length,
  );
}

const countBlocked = ({ decisions }) =>
  decisions.filter((decision) => decision.blockedReason).length;

/**
 * Greedy set cover: up to six unpainted slots that unblock the most fixtures of `input.userId`.
 * `unlockedCount` is measured by running the planner with those slots painted.
 */
export function suggestSlots(input) {
  const paintedIndexes = input.playersById[input.userId].slots.map(toSlotIndex);
  const preferredIndexes =
    paintedIndexes.length > 0 ? paintedIndexes : [DEFAULT_PREFERRED_SLOT_INDEX];
  const initialPlan = planWithSlots(input, paintedIndexes);
  const hintedIndexes = [];
  let plan = initialPlan;
  while (hintedIndexes.length < MAX_HINTED_SLOTS) {
    const currentIndexes = [...paintedIndexes, ...hintedIndexes];
    const candidates = listCandidates(input, plan, currentIndexes);
    const candidate = chooseCandidate(
      candidates,
      MAX_HINTED_SLOTS - hintedIndexes.length,
      preferredIndexes,
    );
    if (!candidate) break;
    const nextPlan = planWithSlots(input, [...currentIndexes, ...candidate.slotIndexes]);
    if (countBlocked(nextPlan) >= countBlocked(plan)) break;
    hintedIndexes.push(...candidate.slotIndexes);
    plan = nextPlan;
  }
  return {
    slots: hintedIndexes.map(toSlot),
    unlockedCount: countBlocked(initialPlan) - countBlocked(plan),
  };
}
