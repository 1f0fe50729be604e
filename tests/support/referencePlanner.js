import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import moment from 'moment-timezone';

// The scheduling rules by brute force. It shares no code with league/scheduling.

const MINUTE_MS = 60_000;
const QUARTER_MS = 15 * MINUTE_MS;
const HORIZON_MS = 14 * 24 * 60 * MINUTE_MS;

const getLocalTime = memoize(
  (instant, timeZone) => {
    const local = moment.tz(instant, timeZone);
    return {
      date: local.format('YYYY-MM-DD'),
      week: local.format('GGGG-WW'),
      weekday: local.day(),
      minute: local.hour() * 60 + local.minute(),
    };
  },
  (instant, timeZone) => `${instant} ${timeZone}`,
);

function isPainted(player, instant) {
  const { weekday, minute } = getLocalTime(instant, player.timeZone);
  return player.slots.some(
    (slot) =>
      slot.weekday === weekday && minute >= slot.startMinute && minute < slot.startMinute + 30,
  );
}

function canPlay(player, startAt, endAt) {
  const { timeZone, bookings, away = [], maxPerWeek, breakMinutes = 0 } = player;
  const countSame = (unit) =>
    bookings.filter(
      (booking) =>
        getLocalTime(booking.startAt, timeZone)[unit] === getLocalTime(startAt, timeZone)[unit],
    ).length;
  const dates = range(startAt, endAt, QUARTER_MS).map(
    (instant) => getLocalTime(instant, timeZone).date,
  );
  const breakMs = breakMinutes * MINUTE_MS;
  return (
    countSame('date') < 2 &&
    countSame('week') < (maxPerWeek ?? Infinity) &&
    !dates.some((date) => away.some(({ from, to }) => date >= from && date <= to)) &&
    bookings.every(
      (booking) => booking.endAt + breakMs <= startAt || endAt + breakMs <= booking.startAt,
    )
  );
}

function decideFixture(fixture, { matchMinutes, deadlineAt }, players, { now, searchEndAt }) {
  if (players.some((player) => player.slots.length === 0))
    return { blockedReason: 'no-availability' };
  const duration = matchMinutes * MINUTE_MS;
  let blockedReason = 'no-shared-time';
  for (
    let startAt = Math.ceil((now + 120 * MINUTE_MS) / QUARTER_MS) * QUARTER_MS;
    startAt + duration <= searchEndAt;
    startAt += QUARTER_MS
  ) {
    const endAt = startAt + duration;
    if (
      !range(startAt, endAt, QUARTER_MS).every((instant) =>
        players.every((player) => isPainted(player, instant)),
      )
    )
      continue;
    blockedReason = 'no-room';
    const isExcluded = fixture.excludedIntervals.some(
      (excluded) => excluded.startAt < endAt && startAt < excluded.endAt,
    );
    if (
      endAt > deadlineAt ||
      isExcluded ||
      !players.every((player) => canPlay(player, startAt, endAt))
    )
      continue;
    if (endAt > now + HORIZON_MS) return { nextPlanAt: endAt - HORIZON_MS };
    for (const player of players) player.bookings.push({ startAt, endAt });
    return { scheduledAt: startAt };
  }
  return { blockedReason };
}

export function planByBruteForce({ fixtures, tournamentsById, playersById, now }) {
  const players = structuredClone(playersById);
  const searchEndAt = Math.max(
    now + HORIZON_MS,
    ...Object.values(tournamentsById).map((tournament) => tournament.deadlineAt),
  );
  return sortBy(
    fixtures,
    'round',
    (fixture) => tournamentsById[fixture.tournamentId].createdAt,
    'id',
  ).map((fixture) => ({
    fixture,
    scheduledAt: null,
    nextPlanAt: null,
    blockedReason: null,
    ...decideFixture(
      fixture,
      tournamentsById[fixture.tournamentId],
      [players[fixture.homeId], players[fixture.awayId]],
      { now, searchEndAt },
    ),
  }));
}
