import range from 'lodash/range';
import { WEEKDAYS } from '../constants/weekdays';
import { SLOT_MINUTES, toSlotIndex } from '../league/scheduling/availability';

// A cell is { column, row }: a day in display order and a half hour.

export const getCellSlotIndex = ({ column, row }) =>
  toSlotIndex({ weekday: WEEKDAYS[column].weekday, startMinute: row * SLOT_MINUTES });

const listBetween = (first, second) => range(Math.min(first, second), Math.max(first, second) + 1);

/** The slot indexes of the rectangle with these opposite corners. */
export function listRectangleSlots(from, to) {
  return listBetween(from.column, to.column).flatMap((column) =>
    listBetween(from.row, to.row).map((row) => getCellSlotIndex({ column, row })),
  );
}

export function setSlotsPainted(paintedSlots, slotIndexes, isPainted) {
  const result = new Set(paintedSlots);
  for (const slotIndex of slotIndexes) {
    if (isPainted) result.add(slotIndex);
    else result.delete(slotIndex);
  }
  return result;
}

const listHourSlots = ([firstColumn, lastColumn], [startHour, endHour]) =>
  listRectangleSlots(
    { column: firstColumn, row: startHour * 2 },
    { column: lastColumn, row: endHour * 2 - 1 },
  );

export const PRESETS = [
  { label: 'Weekday evenings', slotIndexes: listHourSlots([0, 4], [19, 23]) },
  { label: 'Weekends', slotIndexes: listHourSlots([5, 6], [14, 23]) },
  { label: 'Late nights', slotIndexes: listHourSlots([0, 6], [22, 24]) },
];
