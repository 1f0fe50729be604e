import { DAY_MS, MINUTE_MS } from '../time.js';
import { SLOT_MINUTES, toSlotIndex } from './availability.js';
import { findOverlap } from './intervals.js';
import {
  expandSlots,
  getMondayNumber,
  getWeekday,
  listOffsetPeriods,
  parseDayNumber,
} from './localTime.js';

const MAX_FIXTURES_PER_DAY = 2;

/** A booking further than this from a time can't share its local week. */
export const BOOKING_RELEVANCE_MS = 8 * DAY_MS;

const incrementCount = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1);

/** One player's free time, bookings and limits within `range`. */
export class PlayerSchedule {
  constructor(player, range) {
    const {
      timeZone,
      bookings,
      slots = [],
      away = [],
      maxPerWeek = null,
      breakMinutes = 0,
    } = player;
    const relevantRange = {
      startAt: range.startAt - BOOKING_RELEVANCE_MS,
      endAt: range.endAt + BOOKING_RELEVANCE_MS,
    };
    this.offsetPeriods = listOffsetPeriods(timeZone, relevantRange);
    this.hasSlots = slots.length > 0;
    this.freeIntervals = expandSlots(slots, this.offsetPeriods, range);
    this.awayDays = away.map(({ from, to }) => ({
      firstDay: parseDayNumber(from),
      lastDay: parseDayNumber(to),
    }));
    this.maxPerWeek = maxPerWeek ?? Infinity;
    this.breakMs = breakMinutes * MINUTE_MS;
    this.bookings = [];
    this.countByDay = new Map();
    this.countByWeek = new Map();
    for (const { startAt, endAt } of bookings) {
      if (startAt > relevantRange.startAt && startAt < relevantRange.endAt)
        this.addBooking(startAt, endAt);
    }
  }

  addBooking(startAt, endAt) {
    const day = this.getDayNumber(startAt);
    this.bookings.push({ startAt, endAt });
    incrementCount(this.countByDay, day);
    incrementCount(this.countByWeek, getMondayNumber(day));
  }

  getOffsetPeriod(instant) {
    return this.offsetPeriods.find((period) => instant < period.endAt);
  }

  getDayNumber(instant) {
    return Math.floor((instant + this.getOffsetPeriod(instant).offsetMs) / DAY_MS);
  }

  getSlotIndex(instant) {
    const minuteOfDay = ((instant + this.getOffsetPeriod(instant).offsetMs) % DAY_MS) / MINUTE_MS;
    return toSlotIndex({
      weekday: getWeekday(this.getDayNumber(instant)),
      startMinute: minuteOfDay - (minuteOfDay % SLOT_MINUTES),
    });
  }

  /** The next local midnight, or the next offset change if that comes first. */
  getDayEnd(instant) {
    const period = this.getOffsetPeriod(instant);
    return Math.min((this.getDayNumber(instant) + 1) * DAY_MS - period.offsetMs, period.endAt);
  }

  isAway(startAt, endAt) {
    return this.awayDays.some(
      ({ firstDay, lastDay }) =>
        this.getDayNumber(startAt) <= lastDay && this.getDayNumber(endAt - 1) >= firstDay,
    );
  }

  /**
   * Why a match can't take this interval, or null. Painted slots are not considered.
   * Every kick-off before `untilAt` conflicts too, so a search can skip to it.
   */
  findConflict(startAt, endAt) {
    const day = this.getDayNumber(startAt);
    if ((this.countByDay.get(day) ?? 0) >= MAX_FIXTURES_PER_DAY) {
      return { type: 'dailyLimit', untilAt: this.getDayEnd(startAt) };
    }
    if ((this.countByWeek.get(getMondayNumber(day)) ?? 0) >= this.maxPerWeek) {
      return { type: 'weeklyLimit', untilAt: this.getDayEnd(startAt) };
    }
    if (this.isAway(startAt, endAt)) return { type: 'away', untilAt: this.getDayEnd(startAt) };
    const booking = findOverlap(this.bookings, startAt - this.breakMs, endAt + this.breakMs);
    return booking ? { type: 'overlap', untilAt: booking.endAt + this.breakMs } : null;
  }
}
