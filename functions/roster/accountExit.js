import { getMembershipId } from '../../league/documentIds.js';
import { isOwner } from '../../league/roles.js';
import { chooseSuccessor } from '../../league/roster.js';
import { finishTournament } from '../seasons/transitions.js';
import { selectPlayerMemberships } from '../store/queries.js';
import { endMembership, transferOwnership } from './memberships.js';

async function replaceOwner(transaction, tournament) {
  const otherIds = tournament.memberIds.filter((userId) => userId !== tournament.ownerId);
  const memberships = await transaction.getDocuments(
    'memberships',
    otherIds.map((userId) => getMembershipId(tournament.id, userId)),
  );
  const successor = chooseSuccessor(memberships);
  return successor
    ? transferOwnership(transaction, tournament, successor.userId)
    : finishTournament(transaction, tournament);
}

async function exitTournament(transaction, membershipId) {
  const membership = await transaction.getDocument('memberships', membershipId);
  if (!membership?.active) return;
  const stored = await transaction.getDocument('tournaments', membership.tournamentId);
  const tournament = isOwner(stored, membership.userId)
    ? await replaceOwner(transaction, stored)
    : stored;
  await endMembership(transaction, tournament, membership.userId, 'left');
}

/** Takes a deleted or suspended account out of every tournament, and hands over those it owns. */
export async function leaveAllTournaments({ store }, userId) {
  for (const membershipId of await store.findIds(selectPlayerMemberships(userId))) {
    await store.runTransaction((transaction) => exitTournament(transaction, membershipId));
  }
}
