import mapValues from 'lodash/mapValues.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getOpponentId } from '../outcomes.js';
import { MINUTE_MS } from '../time.js';
import { createSchedules, getConstraints, listKickOffs, MIN_NOTICE_MS } from './planner.js';

const MAX_SUGGESTIONS = 3;

/** The smallest extension of one free interval that would contain the match. */
function measureExtension({ freeIntervals }, startAt, endAt) {
  const nextIndex = sortedIndexBy(freeIntervals, { startAt }, 'startAt');
  const extensions = freeIntervals.slice(Math.max(0, nextIndex - 1), nextIndex + 1).map((free) => {
    const earlierMs = Math.max(0, free.startAt - startAt);
    const laterMs = Math.max(0, endAt - free.endAt);
    return {
      minutes: Math.ceil((earlierMs + laterMs) / MINUTE_MS),
      direction: earlierMs > laterMs ? 'earlier' : 'later',
    };
  });
  return minBy(extensions, 'minutes') ?? { minutes: 0, direction: null };
}

function rankKickOffs({ fixture, tournament, playersById, userId, now }) {
  const schedulesById = createSchedules({
    playersById,
    tournamentsById: { [tournament.id]: tournament },
    now,
  });
  const constraints = getConstraints(fixture, tournament, schedulesById);
  const ownSchedule = schedulesById[userId];
  const opponentSchedule = schedulesById[getOpponentId(fixture, userId)];
  if (!ownSchedule.hasSlots && !opponentSchedule.hasSlots) return [];

  const anyTime = { startAt: now + MIN_NOTICE_MS, endAt: tournament.deadlineAt };
  const candidates = listKickOffs(constraints, [anyTime]).map((kickOffAt) => ({
    kickOffAt,
    own: measureExtension(ownSchedule, kickOffAt, kickOffAt + constraints.durationMs),
    opponent: measureExtension(opponentSchedule, kickOffAt, kickOffAt + constraints.durationMs),
  }));
  const ranked = sortBy(
    candidates,
    ({ own, opponent }) => own.minutes + opponent.minutes,
    // A gap of hours is split between the players; within an hour, the proposer covers it.
    ({ own, opponent }) => Math.ceil(Math.max(own.minutes, opponent.minutes) / 60),
    ({ opponent }) => opponent.minutes,
  );
  return uniqBy(ranked, ({ kickOffAt }) => ownSchedule.getDayNumber(kickOffAt)).slice(
    0,
    MAX_SUGGESTIONS,
  );
}

/**
 * Up to three bookable kick-offs, on different days, that are nearest to both players' slots.
 * Each is `{ kickOffAt, own, opponent }`, with the extension that each player would need.
 */
export function suggestKickOffs(context) {
  const suggestions = rankKickOffs(context);
  if (suggestions.length > 0) return suggestions;
  // An agreed time may exceed a player's pace, so pace must not leave a fixture without options.
  const playersById = mapValues(context.playersById, (player) => ({
    ...player,
    maxPerWeek: null,
    breakMinutes: 0,
  }));
  return rankKickOffs({ ...context, playersById });
}
