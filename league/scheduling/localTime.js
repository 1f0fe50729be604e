import sortedIndex from 'lodash/sortedIndex.js';
import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { SLOT_MINUTES, toSlotIndex } from './availability.js';
import { IntervalList } from './intervals.js';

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

/** The merged slots, in ms from local Sunday 00:00. */
function mergeSlots(slots) {
  const slotMs = SLOT_MINUTES * MINUTE_MS;
  const week = new IntervalList();
  for (const slotIndex of Uint16Array.from(slots.map(toSlotIndex)).sort())
    week.append(slotIndex * slotMs, (slotIndex + 1) * slotMs);
  return week;
}

/**
 * The UTC intervals within `range` whose local time is in a slot. Clipping to each offset period
 * drops a skipped hour and emits a repeated hour twice.
 */
export function expandSlots(slots, offsetPeriods, range) {
  const week = mergeSlots(slots);
  const intervals = new IntervalList();
  for (const period of offsetPeriods) {
    const startAt = Math.max(period.startAt, range.startAt);
    const endAt = Math.min(period.endAt, range.endAt);
    const firstDay = Math.floor((startAt + period.offsetMs) / DAY_MS);
    const firstSundayAt = (firstDay - getWeekday(firstDay)) * DAY_MS - period.offsetMs;
    for (let sundayAt = firstSundayAt; sundayAt < endAt; sundayAt += 7 * DAY_MS) {
      for (let index = 0; index < week.starts.length; index += 1) {
        intervals.append(
          Math.max(sundayAt + week.starts[index], startAt),
          Math.min(sundayAt + week.ends[index], endAt),
        );
      }
    }
  }
  return intervals;
}
