import * as z from 'zod/mini';
import { JOIN_CODE_LENGTH, normalizeJoinCode } from '../joinCodes.js';
import { LIMITS } from '../limits.js';
import { PALETTE } from '../palette.js';
import { defineInteger, defineText, documentId, reason, requestId } from './fields.js';

export const PROMOTION_OVERFLOW_MESSAGE =
  'With three or more divisions, at most half a division can be promoted. Promote fewer players or make divisions bigger.';

/** A middle division receives `promoteCount` players from each adjacent tier. */
export function isPromotionWithinCapacity({ divisionCount, divisionCapacity, promoteCount }) {
  return divisionCount < 3 || promoteCount * 2 <= divisionCapacity;
}

const colorHex = z.pipe(
  z.string('Pick a colour.').check(z.trim(), z.toLowerCase()),
  z.enum(
    PALETTE.map((swatch) => swatch.colorHex),
    'Pick a colour from the palette.',
  ),
);

const settingsSchema = z.object({
  name: defineText('The name', LIMITS.nameLength),
  gameTitle: defineText('The game', LIMITS.gameTitleLength),
  colorHex,
  iconImageId: z.nullish(documentId),
  divisionCount: defineInteger('Divisions', LIMITS.divisionCount),
  divisionCapacity: defineInteger('Players per division', LIMITS.divisionCapacity),
  legs: defineInteger('Legs', LIMITS.legs),
  promoteCount: defineInteger('Promotion places', LIMITS.promoteCount),
  matchMinutes: defineInteger('Match length', LIMITS.matchMinutes),
  deadline: z.iso.date('Pick a deadline date.'),
});

const tournamentId = documentId;
const userId = documentId;

export const createTournamentSchema = z.extend(settingsSchema, { requestId }).check(
  z.refine(isPromotionWithinCapacity, {
    error: PROMOTION_OVERFLOW_MESSAGE,
    path: ['promoteCount'],
  }),
);

export const updateTournamentSchema = z.extend(z.partial(settingsSchema), {
  tournamentId,
  houseRules: z.optional(defineText('House rules', LIMITS.houseRulesLength)),
  divisionNames: z.optional(
    z
      .array(defineText('A division name', LIMITS.divisionNameLength))
      .check(z.maxLength(LIMITS.divisionCount.max, 'There are too many division names.')),
  ),
});

export const joinTournamentSchema = z.object({
  code: z
    .string('Enter the join code.')
    .check(
      z.overwrite(normalizeJoinCode),
      z.regex(
        new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`),
        `A join code has ${JOIN_CODE_LENGTH} letters and digits.`,
      ),
    ),
});

const keepLonePlayers = z.optional(z.boolean());
const seasonNumber = z
  .int('The season number is missing.')
  .check(z.gte(1, 'Seasons are numbered from 1.'));

export const tournamentIdSchema = z.object({ tournamentId });
export const activateTournamentSchema = z.object({ tournamentId, keepLonePlayers });
export const memberSchema = z.object({ tournamentId, userId });
export const moveMemberSchema = z.extend(memberSchema, { divisionId: documentId });
export const swapMembersSchema = z.extend(memberSchema, {
  otherUserId: userId,
  divisionId: z.optional(documentId),
});

export const setRoleSchema = z.extend(memberSchema, {
  role: z.enum(['admin', 'player'], 'The role must be admin or player.'),
});

export const closeSeasonSchema = z.object({
  tournamentId,
  seasonNumber,
  deadline: settingsSchema.shape.deadline,
  legs: z.optional(settingsSchema.shape.legs),
  keepLonePlayers,
});

export const adjustPointsSchema = z.extend(memberSchema, {
  points: defineInteger('Points', LIMITS.adjustmentPoints).check(
    z.refine((points) => points !== 0, 'Add or deduct at least one point.'),
  ),
  reason,
  requestId,
});

export const removeAdjustmentSchema = z.object({
  tournamentId,
  divisionId: documentId,
  adjustmentId: documentId,
});

export const exportSeasonSchema = z.object({ tournamentId, seasonNumber });
