import uniq from 'lodash/uniq.js';
import { SLOT_MINUTES, SLOTS_PER_DAY } from './availability.js';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_USUAL_MINUTE = 20 * 60;
const NIGHT = { startMinute: 60, endMinute: 8 * 60 };

/**
 * Returns a function that compares a slot index with the times of day in `slots`, on any weekday:
 * its distance in minutes, and whether it is at night for a player who never plays then.
 */
export function createTimeOfDayMeasure(slots) {
  const usualMinutes =
    slots.length > 0 ? uniq(slots.map((slot) => slot.startMinute)) : [DEFAULT_USUAL_MINUTE];
  return (slotIndex) => {
    const minute = (slotIndex % SLOTS_PER_DAY) * SLOT_MINUTES;
    const differences = usualMinutes.map((usualMinute) => Math.abs(usualMinute - minute));
    const distanceMinutes = Math.min(
      ...differences.map((difference) => Math.min(difference, MINUTES_PER_DAY - difference)),
    );
    return {
      distanceMinutes,
      isNight: distanceMinutes > 60 && minute >= NIGHT.startMinute && minute < NIGHT.endMinute,
    };
  };
}
