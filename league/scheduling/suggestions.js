import mapValues from 'lodash/mapValues.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndex from 'lodash/sortedIndex.js';
import uniqBy from 'lodash/uniqBy.js';
import { getOpponentId } from '../outcomes.js';
import { MINUTE_MS } from '../time.js';
import { IntervalList } from './intervals.js';
import { createSchedules, getConstraints, listKickOffs, MIN_NOTICE_MS } from './planner.js';
import { createTimeOfDayMeasure } from './timeOfDay.js';

const MAX_SUGGESTIONS = 3;
const MAX_EXTENSION_MINUTES = 120;

/** Exceeds any two players' other costs, so a night kick-off ranks last. */
const NIGHT_COST = 10_000;

/** The smallest extension of one free interval that would contain the match. */
function measureExtension({ freeIntervals: { starts, ends } }, startAt, endAt) {
  const nextIndex = sortedIndex(starts, startAt);
  const neighbourIndexes = [nextIndex - 1, nextIndex].filter((index) => index in starts);
  const extensions = neighbourIndexes.map((index) => {
    const earlierMs = Math.max(0, starts[index] - startAt);
    const laterMs = Math.max(0, endAt - ends[index]);
    return {
      type: earlierMs > laterMs ? 'earlier' : 'later',
      minutes: Math.ceil((earlierMs + laterMs) / MINUTE_MS),
    };
  });
  return minBy(extensions, 'minutes');
}

/**
 * Returns a function from a kick-off to `{ fit, cost }` for one player. `fit.type` is 'inside',
 * 'outside', or 'earlier' or 'later' by `fit.minutes`. `cost` is in minutes.
 */
function createFitMeasure(player, schedule, durationMs) {
  const measureTimeOfDay = createTimeOfDayMeasure(player.slots);
  return (kickOffAt) => {
    const extension = measureExtension(schedule, kickOffAt, kickOffAt + durationMs);
    if (extension?.minutes === 0) return { fit: { type: 'inside' }, cost: 0 };
    const { distanceMinutes, isNight } = measureTimeOfDay(schedule.getSlotIndex(kickOffAt));
    const nightCost = isNight ? NIGHT_COST : 0;
    if (extension?.minutes <= MAX_EXTENSION_MINUTES)
      return { fit: extension, cost: extension.minutes + nightCost };
    return { fit: { type: 'outside' }, cost: MAX_EXTENSION_MINUTES + distanceMinutes + nightCost };
  };
}

function rankKickOffs({ fixture, tournament, userId, now }, playersById) {
  const schedulesById = createSchedules({
    playersById,
    tournamentsById: { [tournament.id]: tournament },
    now,
  });
  const constraints = getConstraints(fixture, tournament, schedulesById);
  const [measureOwnFit, measureOpponentFit] = [userId, getOpponentId(fixture, userId)].map((id) =>
    createFitMeasure(playersById[id], schedulesById[id], constraints.durationMs),
  );
  // Kick-offs near the booked time or a declined one are no alternative to it.
  const declinedTimes = fixture.history
    .filter(({ type }) => type === 'declined')
    .map((entry) => entry.proposedKickOffAt);
  const isNearRejectedTime = (kickOffAt) =>
    [fixture.scheduledAt, ...declinedTimes].some(
      (time) => time && Math.abs(time - kickOffAt) < MIN_NOTICE_MS,
    );

  const searchIntervals = new IntervalList().append(now + MIN_NOTICE_MS, tournament.deadlineAt);
  const candidates = listKickOffs(constraints, searchIntervals)
    .filter((kickOffAt) => !isNearRejectedTime(kickOffAt))
    .map((kickOffAt) => ({
      kickOffAt,
      own: measureOwnFit(kickOffAt),
      opponent: measureOpponentFit(kickOffAt),
    }));
  const ranked = sortBy(
    candidates,
    ({ own, opponent }) => own.cost + opponent.cost,
    ({ opponent }) => opponent.cost,
  );
  return uniqBy(ranked, ({ kickOffAt }) => schedulesById[userId].getDayNumber(kickOffAt))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ kickOffAt, own, opponent }) => ({
      kickOffAt,
      ownFit: own.fit,
      opponentFit: opponent.fit,
    }));
}

/**
 * Up to three bookable kick-offs, on different days, that are nearest to both players' slots.
 * `context.proposedBookings` are the players' open proposals, which count as bookings.
 */
export function suggestKickOffs(context) {
  const { fixture, proposedBookings = [] } = context;
  const playersById = mapValues(context.playersById, (player, playerId) => {
    const bookings = [
      ...player.bookings,
      ...proposedBookings.filter(({ playerIds }) => playerIds.includes(playerId)),
    ];
    return { ...player, bookings: bookings.filter((booking) => booking.fixtureId !== fixture.id) };
  });
  if (Object.values(playersById).every((player) => player.slots.length === 0)) return [];

  const suggestions = rankKickOffs(context, playersById);
  if (suggestions.length > 0) return suggestions;
  // An agreed time may exceed a player's pace, so pace must not leave a fixture without options.
  const playersWithoutPace = mapValues(playersById, (player) => ({
    ...player,
    maxPerWeek: null,
    breakMinutes: 0,
  }));
  return rankKickOffs(context, playersWithoutPace).map((suggestion) => ({
    ...suggestion,
    exceedsPace: true,
  }));
}
