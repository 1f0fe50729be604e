import range from 'lodash/range.js';
import seedrandom from 'seedrandom';
import { createSlots, EVERY_DAY } from '../../dev/demo/sampleData.js';

export const WORLD_ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Asia/Kolkata',
];

export function createRandom(seed) {
  const getFraction = seedrandom(String(seed));
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  const pickItem = (items) => items[getInteger(0, items.length - 1)];

  /** Two to four evening hours on up to five days. */
  function createEveningSlots() {
    const weekdays = new Set(range(5).map(() => pickItem(EVERY_DAY)));
    return [...weekdays].flatMap((weekday) => {
      const startHour = getInteger(36, 40) / 2;
      return createSlots([weekday], startHour, startHour + getInteger(2, 4));
    });
  }
  return { getInteger, pickItem, createEveningSlots };
}
