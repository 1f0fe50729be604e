import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { defineInteger } from '../schemas/fields.js';

export const SLOT_MINUTES = 30;
export const SLOTS_PER_DAY = 48;

// A slot index numbers the week's 336 half hours from Sunday 00:00.

export const toSlotIndex = ({ weekday, startMinute }) =>
  weekday * SLOTS_PER_DAY + startMinute / SLOT_MINUTES;

export const toSlot = (slotIndex) => ({
  weekday: Math.floor(slotIndex / SLOTS_PER_DAY),
  startMinute: (slotIndex % SLOTS_PER_DAY) * SLOT_MINUTES,
});

const slotSchema = z.object({
  weekday: z.int().check(z.gte(0), z.lte(6)),
  startMinute: z
    .int()
    .check(z.gte(0), z.lt(SLOTS_PER_DAY * SLOT_MINUTES), z.multipleOf(SLOT_MINUTES)),
});

export const awayRangeSchema = z
  .object({
    from: z.iso.date('Pick your first day away.'),
    to: z.iso.date('Pick your last day away.'),
  })
  .check(
    z.refine(({ from, to }) => from <= to, {
      error: 'The last day can’t be before the first.',
      path: ['to'],
    }),
  );

const maxPerWeekSchema = defineInteger('Matches a week', LIMITS.maxPerWeek);
const breakMinutesSchema = defineInteger('The break', LIMITS.breakMinutes);

export const paceSchema = z.object({
  maxPerWeek: z.nullable(maxPerWeekSchema),
  breakMinutes: breakMinutesSchema,
});

function parseValidItems(items, schema) {
  return Array.isArray(items) ? items.flatMap((item) => schema.safeParse(item).data ?? []) : [];
}

/**
 * Reads a client-written availability document, which may be absent. Security rules can't
 * validate 336 list items, so invalid items are dropped here.
 */
export function parseAvailability(document) {
  return {
    slots: parseValidItems(document?.slots, slotSchema),
    away: parseValidItems(document?.away, awayRangeSchema),
    maxPerWeek: maxPerWeekSchema.safeParse(document?.maxPerWeek).data ?? null,
    breakMinutes: breakMinutesSchema.safeParse(document?.breakMinutes).data ?? 0,
  };
}

export const hasAvailability = (document) => parseAvailability(document).slots.length > 0;
