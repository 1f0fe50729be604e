import omit from 'lodash/omit.js';
import { listDivisionIds } from '../../league/documentIds.js';
import { fitToFormat, getAllocation, listMoves } from '../../league/roster.js';
import { assertValidField } from '../../league/ruleViolation.js';
import {
  isPromotionWithinCapacity,
  PROMOTION_OVERFLOW_MESSAGE,
  tournamentIdSchema,
  updateTournamentSchema,
} from '../../league/schemas/tournaments.js';
import { resolveDeadline } from '../../league/time.js';
import { getImageUrl, replaceImage } from '../images/attachments.js';
import { applyMoves } from '../roster/divisionMoves.js';
import { loadTables } from '../standings/tables.js';
import { requireRole } from './access.js';
import { deleteDraftDivisions, syncDivisions } from './divisions.js';
import { issueJoinCode } from './joinCodes.js';

/** Attaches `input.iconImageId` and returns the tournament's icon fields. */
export async function replaceIcon(transaction, tournament, { backend, user, input }) {
  const { iconImageId = tournament.iconImageId } = input;
  await replaceImage(transaction, {
    previousImageId: tournament.iconImageId,
    imageId: iconImageId,
    userId: user.id,
    usage: `icon:${tournament.id}`,
  });
  return { iconImageId, iconUrl: getImageUrl(backend, iconImageId) };
}

function assertSafeFormatChange(before, after, allocation) {
  assertValidField(isPromotionWithinCapacity(after), 'promoteCount', PROMOTION_OVERFLOW_MESSAGE);
  assertValidField(
    before.memberIds.length <= after.divisionCount * after.divisionCapacity,
    'divisionCapacity',
    `That leaves no room for all ${before.memberIds.length} players.`,
  );
  if (before.status === 'draft') return;
  assertValidField(
    after.legs === before.legs,
    'legs',
    'Legs can change when you close the season.',
  );
  assertValidField(
    after.divisionCount >= before.divisionCount,
    'divisionCount',
    'A division can’t be removed once the tournament has started.',
  );
  const largestSize = Math.max(...allocation.map((userIds) => userIds.length));
  assertValidField(
    after.divisionCapacity >= largestSize,
    'divisionCapacity',
    `A division already has ${largestSize} players.`,
  );
}

async function updateTournament(transaction, before, request) {
  const { user, input } = request;
  const hasNewDeadline = input.deadline !== undefined && input.deadline !== before.deadline;
  const after = {
    ...before,
    ...omit(input, 'tournamentId', 'divisionNames'),
    ...(hasNewDeadline && resolveDeadline(input.deadline, user.timeZone, transaction.now)),
    ...(await replaceIcon(transaction, before, request)),
  };
  const allocation = getAllocation(await loadTables(transaction, before));
  assertSafeFormatChange(before, after, allocation);

  transaction.saveDocument('tournaments', after);
  await syncDivisions(transaction, after, input.divisionNames);
  await applyMoves(transaction, after, listMoves(allocation, fitToFormat(allocation, after)));
  deleteDraftDivisions(transaction, listDivisionIds(before).slice(after.divisionCount));
  if (after.status === 'active' && (hasNewDeadline || after.matchMinutes !== before.matchMinutes)) {
    transaction.enqueueTask('schedulePlayers', after.memberIds);
  }
}

async function regenerateCode(transaction, tournament) {
  return { code: await issueJoinCode(transaction, tournament.id) };
}

export const settingsActions = {
  updateTournament: {
    schema: updateTournamentSchema,
    rateLimit: 'planning',
    execute: requireRole('admin', updateTournament),
  },
  regenerateCode: { schema: tournamentIdSchema, execute: requireRole('admin', regenerateCode) },
};
