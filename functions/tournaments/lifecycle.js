import { listDivisionIds } from '../../league/documentIds.js';
import { assertRule } from '../../league/ruleViolation.js';
import { createTournamentSchema, tournamentIdSchema } from '../../league/schemas/tournaments.js';
import { resolveDeadline } from '../../league/time.js';
import { assertRole } from '../../league/roles.js';
import { wrapInTransaction } from '../api/wrapInTransaction.js';
import { releaseImage } from '../images/attachments.js';
import { addMember } from '../roster/joining.js';
import { deriveId } from '../store/deriveId.js';
import { selectTournamentMemberships } from '../store/queries.js';
import { requireRole } from './access.js';
import { deleteDraftDivisions, syncDivisions } from './divisions.js';
import { issueJoinCode } from './joinCodes.js';
import { replaceIcon } from './settings.js';

async function createTournament(transaction, request) {
  const { user, input } = request;
  const { requestId = transaction.generateId('tournaments'), ...settings } = input;
  const id = deriveId(user.id, requestId);
  const [existing, internals] = await Promise.all([
    transaction.getDocument('tournaments', id),
    transaction.getDocument('tournamentInternals', id),
  ]);
  if (existing) {
    assertRole(existing, user.id, 'member');
    return { tournamentId: id, code: internals.code };
  }

  const tournament = {
    ...settings,
    ...resolveDeadline(input.deadline, user.timeZone, transaction.now),
    ...(await replaceIcon(transaction, { id, iconImageId: null }, request)),
    id,
    ownerId: user.id,
    adminIds: [user.id],
    memberIds: [],
    houseRules: '',
    seasonNumber: 1,
    seasonSetupDueAt: null,
    status: 'draft',
    createdAt: transaction.now,
  };
  transaction.mergeFields('conversations', id, { kind: 'tournament', tournamentId: id });
  await syncDivisions(transaction, tournament);
  await addMember(transaction, tournament, request);
  return { tournamentId: id, code: await issueJoinCode(transaction, id) };
}

async function deleteTournament(transaction, tournament) {
  assertRule(
    tournament.status === 'draft',
    'Only a draft can be deleted. End the tournament instead.',
  );
  const internals = await transaction.getDocument('tournamentInternals', tournament.id);
  const memberships = await transaction.findDocuments(selectTournamentMemberships(tournament.id));
  for (const membership of memberships) transaction.deleteDocument('memberships', membership.id);
  for (const collection of ['tournaments', 'tournamentInternals', 'conversations']) {
    transaction.deleteDocument(collection, tournament.id);
  }
  transaction.deleteDocument('joinCodes', internals.code);
  deleteDraftDivisions(transaction, listDivisionIds(tournament));
  if (tournament.iconImageId) releaseImage(transaction, tournament.iconImageId);
  transaction.enqueueTask('deleteMessages', [tournament.id]);
  transaction.enqueueTask('escalateAbuseReports', [tournament.id]);
}

export const lifecycleActions = {
  createTournament: {
    schema: createTournamentSchema,
    rateLimit: 'create',
    execute: wrapInTransaction(createTournament),
  },
  deleteTournament: { schema: tournamentIdSchema, execute: requireRole('owner', deleteTournament) },
};
