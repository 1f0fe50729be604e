import sortedIndex from 'lodash/sortedIndex.js';
import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { SLOT_MINUTES } from './availability.js';

// A day number counts local calendar days from Thursday 1970-01-01.
const EPOCH_WEEKDAY = 4;

export const getWeekday = (dayNumber) => (dayNumber + EPOCH_WEEKDAY) % 7;

export const getMondayNumber = (dayNumber) => dayNumber - ((getWeekday(dayNumber) + 6) % 7);

export const parseDayNumber = (date) => Date.parse(date) / DAY_MS;

/** The periods of constant UTC offset in `timeZone` that cover `range`. */
export function listOffsetPeriods(timeZone, range) {
  const { untils, offsets } = moment.tz.zone(timeZone);
  const periods = [];
  const lastIndex = sortedIndex(untils, range.endAt);
  for (let index = sortedIndex(untils, range.startAt); index <= lastIndex; index += 1) {
    periods.push({
      startAt: untils[index - 1] ?? -Infinity,
      endAt: untils[index],
      offsetMs: -offsets[index] * MINUTE_MS,
    });
  }
  return periods;
}

function appendInterval(intervals, startAt, endAt) {
  if (startAt >= endAt) return;
  const last = intervals[intervals.length - 1];
  if (last && last.endAt >= startAt) last.endAt = endAt;
  else intervals.push({ startAt, endAt });
}

/** For each weekday, the merged slots as intervals in ms from local midnight. */
function mergeSlotsByWeekday(slots) {
  const intervalsByWeekday = Array.from({ length: 7 }, () => []);
  const sortedSlots = [...slots].sort((first, second) => first.startMinute - second.startMinute);
  for (const { weekday, startMinute } of sortedSlots) {
    appendInterval(
      intervalsByWeekday[weekday],
      startMinute * MINUTE_MS,
      (startMinute + SLOT_MINUTES) * MINUTE_MS,
    );
  }
  return intervalsByWeekday;
}

/**
 * The UTC intervals within `range` whose local time is in a slot. Clipping to each offset period
 * drops a skipped hour and emits a repeated hour twice.
 */
export function expandSlots(slots, offsetPeriods, range) {
  const intervalsByWeekday = mergeSlotsByWeekday(slots);
  const intervals = [];
  for (const period of offsetPeriods) {
    const startAt = Math.max(period.startAt, range.startAt);
    const endAt = Math.min(period.endAt, range.endAt);
    const firstDay = Math.floor((startAt + period.offsetMs) / DAY_MS);
    const lastDay = Math.floor((endAt + period.offsetMs) / DAY_MS);
    for (let day = firstDay; day <= lastDay; day += 1) {
      const midnightAt = day * DAY_MS - period.offsetMs;
      for (const local of intervalsByWeekday[getWeekday(day)]) {
        appendInterval(
          intervals,
          Math.max(midnightAt + local.startAt, startAt),
          Math.min(midnightAt + local.endAt, endAt),
        );
      }
    }
  }
  return intervals;
}
