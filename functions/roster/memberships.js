import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { getMembershipId } from '../../league/documentIds.js';
import { assertRule } from '../../league/ruleViolation.js';
import { addTournamentAlert } from '../alerts/addAlert.js';
import { exitDivision } from './divisionMoves.js';

/** Resolves to null for a player who never joined. */
export const findMembership = (reader, tournamentId, userId) =>
  reader.getDocument('memberships', getMembershipId(tournamentId, userId));

export async function loadActiveMembership(transaction, tournament, userId) {
  const membership = await findMembership(transaction, tournament.id, userId);
  assertRule(membership?.active, 'That player isn’t in this tournament.', { code: 'not-found' });
  return membership;
}

/** Saves `membership` and the id lists derived from it. Returns the updated tournament. */
export function saveMembership(transaction, tournament, membership) {
  const { userId, active, role } = membership;
  const updateIds = (ids, isIncluded) => (isIncluded ? union(ids, [userId]) : without(ids, userId));
  const memberIds = updateIds(tournament.memberIds, active);
  transaction.saveDocument('memberships', membership);
  transaction.mergeFields('conversations', tournament.id, { memberIds });
  return transaction.saveDocument('tournaments', {
    ...tournament,
    memberIds,
    adminIds: updateIds(tournament.adminIds, role !== 'player'),
    ownerId: role === 'owner' ? userId : tournament.ownerId,
  });
}

export async function assignRole(transaction, tournament, userId, role) {
  const membership = await loadActiveMembership(transaction, tournament, userId);
  if (role !== 'player') transaction.enqueueTask('escalateAbuseReports', [tournament.id]);
  return saveMembership(transaction, tournament, { ...membership, role });
}

export async function transferOwnership(transaction, tournament, userId) {
  const withoutOwner = await assignRole(transaction, tournament, tournament.ownerId, 'admin');
  addTournamentAlert(transaction, tournament, userId, 'You’re now the owner.');
  return assignRole(transaction, withoutOwner, userId, 'owner');
}

/** `departure` is 'left', or 'removed', which bars rejoining. */
export async function endMembership(transaction, tournament, userId, departure) {
  const membership = await loadActiveMembership(transaction, tournament, userId);
  const updated = saveMembership(transaction, tournament, {
    ...membership,
    active: false,
    role: 'player',
    departure,
  });
  if (tournament.status !== 'finished') await exitDivision(transaction, updated, membership);
}
