import { getMembershipId } from '../../league/documentIds.js';
import { LIMITS } from '../../league/limits.js';
import { assertNotFinished, isOwner } from '../../league/roles.js';
import { findOpenDivisionIndex, getAllocation } from '../../league/roster.js';
import { assertRule } from '../../league/ruleViolation.js';
import { hasAvailability } from '../../league/scheduling/availability.js';
import { joinTournamentSchema } from '../../league/schemas/tournaments.js';
import { loadProfile } from '../accounts/profiles.js';
import { wrapInTransaction } from '../api/wrapInTransaction.js';
import { loadTables } from '../standings/tables.js';
import { selectUnfinishedTournaments } from '../store/queries.js';
import { loadTournament } from '../tournaments/access.js';
import { enterDivision } from './divisionMoves.js';
import { findMembership, saveMembership } from './memberships.js';

/** Writing the lock document serializes one account's joins, so that none passes the limit. */
async function countTournamentsUnderLock(transaction, store, userId) {
  const lock = await transaction.getDocument('joinLocks', userId);
  transaction.saveDocument('joinLocks', { id: userId, revision: (lock?.revision ?? 0) + 1 });
  return store.countDocuments(selectUnfinishedTournaments(userId));
}

/** Adds the caller to the lowest division with capacity. */
export async function addMember(transaction, tournament, { backend, user }) {
  const [tables, { gamerTag }, availability, tournamentCount] = await Promise.all([
    loadTables(transaction, tournament),
    loadProfile(transaction, user.id),
    transaction.getDocument('availabilitySlots', user.id),
    countTournamentsUnderLock(transaction, backend.store, user.id),
  ]);
  const divisionIndex = findOpenDivisionIndex(getAllocation(tables), tournament.divisionCapacity);
  assertRule(divisionIndex >= 0, 'Can’t join: tournament full.', { field: 'code' });
  assertRule(
    tournamentCount < LIMITS.tournamentsPerPlayer,
    `You can be in at most ${LIMITS.tournamentsPerPlayer} tournaments at a time. Leave or end one first.`,
    { code: 'resource-exhausted' },
  );
  const membership = {
    id: getMembershipId(tournament.id, user.id),
    tournamentId: tournament.id,
    userId: user.id,
    gamerTag,
    divisionId: tables[divisionIndex].divisionId,
    role: isOwner(tournament, user.id) ? 'owner' : 'player',
    active: true,
    departure: null,
    hasAvailability: hasAvailability(availability),
    joinedAt: transaction.now,
  };
  await enterDivision(transaction, saveMembership(transaction, tournament, membership), membership);
}

async function joinTournament(transaction, request) {
  const joinCode = await transaction.getDocument('joinCodes', request.input.code);
  assertRule(joinCode, 'Can’t join: code not found. Check it with the organiser.', {
    code: 'not-found',
    field: 'code',
  });
  const [tournament, membership] = await Promise.all([
    loadTournament(transaction, joinCode.tournamentId),
    findMembership(transaction, joinCode.tournamentId, request.user.id),
  ]);
  assertRule(!membership?.active, `You’re already a member of ${tournament.name}.`, {
    code: 'already-exists',
    field: 'code',
    tournamentId: tournament.id,
  });
  assertRule(
    membership?.departure !== 'removed',
    'You were removed from this tournament. Ask an admin to allow you back.',
    { code: 'permission-denied', field: 'code' },
  );
  assertNotFinished(tournament);
  await addMember(transaction, tournament, request);
  return { tournamentId: tournament.id };
}

export const joinActions = {
  joinTournament: {
    schema: joinTournamentSchema,
    rateLimit: 'join',
    execute: wrapInTransaction(joinTournament),
  },
};
