import * as z from 'zod/mini';
import { DELETED_GAMER_TAG, getGamerTagKey, normalizeGamerTag } from '../gamerTags.js';
import { LIMITS } from '../limits.js';
import { defineText, documentId, timeZone } from './fields.js';

export const PLATFORMS = ['PlayStation', 'Xbox', 'PC', 'Switch', 'Mobile'];

const { gamerTagLength, passwordLength } = LIMITS;

function hasGamerTagLength(tag) {
  const codePointCount = [...tag].length;
  return codePointCount >= gamerTagLength.min && codePointCount <= gamerTagLength.max;
}

function hasGamerTagCharacters(tag) {
  // Invisible letters would let one tag impersonate another.
  return (
    /^(?!\p{M})[\p{L}\p{M}\p{Nd}_. -]*$/u.test(tag) &&
    !/\p{Default_Ignorable_Code_Point}/u.test(tag)
  );
}

function isReservedGamerTag(tag) {
  // Firestore reserves document ids that match __.*__.
  return /^__.*__$/.test(tag) || getGamerTagKey(tag) === getGamerTagKey(DELETED_GAMER_TAG);
}

const gamerTag = z.string('Enter a gamer tag.').check(
  z.overwrite(normalizeGamerTag),
  z.refine(
    hasGamerTagLength,
    `A gamer tag has ${gamerTagLength.min} to ${gamerTagLength.max} characters.`,
  ),
  z.refine(hasGamerTagCharacters, 'A gamer tag can only have letters, digits, spaces and _ - .'),
  z.refine((tag) => !isReservedGamerTag(tag), 'That gamer tag is reserved. Try another.'),
);

const email = z.pipe(
  z.string().check(z.trim(), z.toLowerCase()),
  z.email('Enter a valid email address.'),
);

const currentPassword = z.string().check(z.minLength(1, 'Enter your password.'));

const newPassword = z
  .string()
  .check(
    z.minLength(passwordLength.min, `Use at least ${passwordLength.min} characters.`),
    z.maxLength(passwordLength.max, `Use at most ${passwordLength.max} characters.`),
  );

function completeStreamUrl(text) {
  const hasScheme = /^[a-z]+:/i.test(text);
  return text === '' || hasScheme ? text.replace(/^https:/i, 'https:') : `https://${text}`;
}

const streamUrl = z
  .string()
  .check(
    z.trim(),
    z.overwrite(completeStreamUrl),
    z.maxLength(LIMITS.streamUrlLength, 'That link is too long.'),
    z.regex(
      /^(https:\/\/[\w-]+(\.[\w-]+)+([/?#]\S*)?)?$/,
      'Enter an https link, such as twitch.tv/yourname.',
    ),
  );

const mapEmptyToNull = (schema) =>
  z.pipe(
    schema,
    z.transform((text) => text || null),
  );

export const emptySchema = z.object({});
export const signUpSchema = z.object({ gamerTag, email, password: newPassword, timeZone });
export const signInSchema = z.object({ email, password: currentPassword });
export const emailSchema = z.object({ email });
export const passwordSchema = z.object({ password: currentPassword });
export const createProfileSchema = z.object({ gamerTag, timeZone });
export const timeZoneSchema = z.object({ timeZone });
export const setAvatarSchema = z.object({ imageId: z.nullable(documentId) });
export const streamUrlSchema = z.object({ streamUrl: mapEmptyToNull(streamUrl) });

export const profileDetailsSchema = z.object({
  bio: defineText('Your bio', LIMITS.bioLength),
  platform: z.nullable(z.enum(PLATFORMS)),
  inGameId: mapEmptyToNull(defineText('An in-game ID', LIMITS.inGameIdLength)),
});
