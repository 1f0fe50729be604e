import moment from 'moment-timezone';
import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';

export const documentId = z
  .string('An id is missing.')
  .check(z.regex(/^(?!__)[\w-]{1,300}$/, 'That id isn’t valid.'));

/** Idempotency key: requests with the same `requestId` are applied once. */
export const requestId = z.optional(documentId);

export const instant = z.pipe(
  z.iso.datetime({ offset: true, error: 'Pick a date and time.' }),
  z.transform(Date.parse),
);

export function defineInteger(label, { min, max }) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

export function defineText(label, { min, max }) {
  const missingMessage = `${label} is required.`;
  return z.string(missingMessage).check(
    z.trim(),
    z.normalize('NFC'),
    z.refine(
      (text) => text.length >= min,
      min === 1 ? missingMessage : `${label} needs at least ${min} characters.`,
    ),
    // UTF-16 units, the measure of both TextInput's maxLength and size() in firestore.rules.
    z.refine((text) => text.length <= max, `${label} can have at most ${max} characters.`),
  );
}

export const reason = defineText('A reason', LIMITS.reasonLength);

function findTimeZoneName(text) {
  const key = text.trim().toLowerCase().replace(/ /g, '_');
  return moment.tz.names().find((name) => name.toLowerCase() === key) ?? '';
}

export const timeZone = z
  .string('Pick a time zone.')
  .check(
    z.overwrite(findTimeZoneName),
    z.minLength(1, 'Unknown time zone. Pick one from the list.'),
  );
