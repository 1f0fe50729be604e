import mapValues from 'lodash/mapValues.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '../time.js';
import { findOverlap, searchIntersections, roundUp } from './intervals.js';
import { PlayerSchedule } from './playerSchedule.js';

export const KICK_OFF_STEP_MS = QUARTER_HOUR_MS;
export const MIN_NOTICE_MS = 2 * HOUR_MS;
export const BOOKING_HORIZON_DAYS = 14;
export const BOOKING_HORIZON_MS = BOOKING_HORIZON_DAYS * DAY_MS;

/**
 * Expands each player's week once. The range covers the horizon even when a deadline is nearer,
 * which is what distinguishes `no-shared-time` from `no-room`.
 */
export function createSchedules({ playersById, tournamentsById, now }) {
  const deadlines = Object.values(tournamentsById).map((tournament) => tournament.deadlineAt);
  const range = {
    startAt: now + MIN_NOTICE_MS,
    endAt: Math.max(now + BOOKING_HORIZON_MS, ...deadlines),
  };
  return mapValues(playersById, (player) => new PlayerSchedule(player, range));
}

/** Everything that constrains the kick-off of one fixture. */
export function getConstraints(fixture, tournament, schedulesById) {
  return {
    homeSchedule: schedulesById[fixture.homeId],
    awaySchedule: schedulesById[fixture.awayId],
    durationMs: tournament.matchMinutes * MINUTE_MS,
    deadlineAt: tournament.deadlineAt,
    excludedIntervals: fixture.excludedIntervals,
  };
}

/** The earliest conflict-free kick-off of a match that lies within the interval, or null. */
function findKickOffWithin(constraints, intervalStartAt, intervalEndAt) {
  const { homeSchedule, awaySchedule, durationMs, deadlineAt, excludedIntervals } = constraints;
  const latestStartAt = Math.min(intervalEndAt, deadlineAt) - durationMs;
  let startAt = roundUp(intervalStartAt, KICK_OFF_STEP_MS);
  while (startAt <= latestStartAt) {
    const endAt = startAt + durationMs;
    const blockedUntil =
      homeSchedule.findConflict(startAt, endAt)?.untilAt ??
      awaySchedule.findConflict(startAt, endAt)?.untilAt ??
      findOverlap(excludedIntervals, startAt, endAt)?.endAt;
    if (blockedUntil === undefined) return startAt;
    startAt = roundUp(blockedUntil, KICK_OFF_STEP_MS);
  }
  return null;
}

/** Conflict-free kick-offs within an IntervalList, up to one horizon after the first of them. */
export function listKickOffs(constraints, { starts, ends }) {
  const kickOffs = [];
  for (const [index, startAt] of starts.entries()) {
    let kickOffAt = findKickOffWithin(constraints, startAt, ends[index]);
    while (kickOffAt !== null) {
      if (kickOffs.length > 0 && kickOffAt > kickOffs[0] + BOOKING_HORIZON_MS) return kickOffs;
      kickOffs.push(kickOffAt);
      kickOffAt = findKickOffWithin(constraints, kickOffAt + KICK_OFF_STEP_MS, ends[index]);
    }
  }
  return kickOffs;
}

/** Returns `{ kickOffAt }` for the earliest fit before the deadline, or `{ blockedReason }`. */
function searchKickOff(constraints) {
  const { homeSchedule, awaySchedule, durationMs } = constraints;
  if (!homeSchedule.hasSlots || !awaySchedule.hasSlots) return { blockedReason: 'no-availability' };
  let hasSharedWindow = false;
  const kickOffAt = searchIntersections(
    homeSchedule.freeIntervals,
    awaySchedule.freeIntervals,
    (startAt, endAt) => {
      hasSharedWindow ||= roundUp(startAt, KICK_OFF_STEP_MS) + durationMs <= endAt;
      return findKickOffWithin(constraints, startAt, endAt);
    },
  );
  if (kickOffAt !== null) return { kickOffAt };
  return { blockedReason: hasSharedWindow ? 'no-room' : 'no-shared-time' };
}

function createDecision(fixture, { scheduledAt = null, nextPlanAt = null, blockedReason = null }) {
  return { fixture, scheduledAt, nextPlanAt, blockedReason };
}

function planFixture(fixture, constraints, now) {
  const { kickOffAt, blockedReason } = searchKickOff(constraints);
  if (blockedReason) return createDecision(fixture, { blockedReason });
  const endAt = kickOffAt + constraints.durationMs;
  if (endAt > now + BOOKING_HORIZON_MS)
    return createDecision(fixture, { nextPlanAt: endAt - BOOKING_HORIZON_MS });
  constraints.homeSchedule.addBooking(kickOffAt, endAt);
  constraints.awaySchedule.addBooking(kickOffAt, endAt);
  return createDecision(fixture, { scheduledAt: kickOffAt });
}

/**
 * Decides each unscheduled fixture. Exactly one field of a decision is set: `scheduledAt`,
 * `nextPlanAt` (when its first fit enters the horizon) or `blockedReason`.
 * `input` is `{ fixtures, tournamentsById, playersById, now }`. Bookings are added to `schedulesById`.
 */
export function planFixtures(input, schedulesById = createSchedules(input)) {
  const { fixtures, tournamentsById, now } = input;
  const comparePriority = (first, second) =>
    first.round - second.round ||
    tournamentsById[first.tournamentId].createdAt -
      tournamentsById[second.tournamentId].createdAt ||
    (first.id < second.id ? -1 : 1);
  return [...fixtures].sort(comparePriority).map((fixture) => {
    const constraints = getConstraints(
      fixture,
      tournamentsById[fixture.tournamentId],
      schedulesById,
    );
    return planFixture(fixture, constraints, now);
  });
}
