import { listDivisionIds } from '../../league/documentIds.js';
import { getRemovalRefusal, isAdmin, isOwner } from '../../league/roles.js';
import { getAllocation, listMoves, spreadEvenly } from '../../league/roster.js';
import { assertPermitted, assertRule, requireFound } from '../../league/ruleViolation.js';
import * as schemas from '../../league/schemas/tournaments.js';
import { listActiveIds } from '../../league/standings.js';
import { addTournamentAlert } from '../alerts/addAlert.js';
import { loadTables } from '../standings/tables.js';
import { requireRole } from '../tournaments/access.js';
import { applyMoves } from './divisionMoves.js';
import {
  assignRole,
  endMembership,
  findMembership,
  loadActiveMembership,
  transferOwnership,
} from './memberships.js';

const getTier = (tournament, membership) =>
  listDivisionIds(tournament).indexOf(membership.divisionId) + 1;

async function setRole(transaction, tournament, { input }) {
  assertRule(
    !isOwner(tournament, input.userId),
    'Hand over the tournament to stop being its owner.',
  );
  await assignRole(transaction, tournament, input.userId, input.role);
  if (input.role === 'admin' && !isAdmin(tournament, input.userId))
    addTournamentAlert(transaction, tournament, input.userId, 'You’re now an admin.');
}

async function handleTransferOwnership(transaction, tournament, { input }) {
  assertRule(!isOwner(tournament, input.userId), 'You already own this tournament.');
  await transferOwnership(transaction, tournament, input.userId);
}

async function moveMember(transaction, tournament, { input }) {
  const membership = await loadActiveMembership(transaction, tournament, input.userId);
  if (membership.divisionId === input.divisionId) return;
  const tables = await loadTables(transaction, tournament);
  const table = requireFound(
    tables.find(({ divisionId }) => divisionId === input.divisionId),
    'That division isn’t in this tournament.',
  );
  assertRule(
    listActiveIds(table.rows).length < tournament.divisionCapacity,
    `${table.divisionName} is full. Swap two players instead.`,
  );
  await applyMoves(transaction, tournament, [{ userId: input.userId, toTier: table.tier }]);
}

async function swapMembers(transaction, tournament, { input }) {
  const first = await loadActiveMembership(transaction, tournament, input.userId);
  const second = await loadActiveMembership(transaction, tournament, input.otherUserId);
  // `divisionId` is the first player's destination, which makes a repeated swap a no-op.
  if (first.divisionId === input.divisionId && second.divisionId !== input.divisionId) return;
  assertRule(first.divisionId !== second.divisionId, 'Those players are in the same division.');
  assertRule(
    [undefined, second.divisionId].includes(input.divisionId),
    `${second.gamerTag} has changed division. Check it again.`,
  );
  await applyMoves(transaction, tournament, [
    { userId: first.userId, toTier: getTier(tournament, second) },
    { userId: second.userId, toTier: getTier(tournament, first) },
  ]);
}

async function spreadPlayers(transaction, tournament) {
  assertRule(
    tournament.status === 'draft',
    'Players can only be spread before the first season starts.',
  );
  const allocation = getAllocation(await loadTables(transaction, tournament));
  await applyMoves(transaction, tournament, listMoves(allocation, spreadEvenly(allocation)));
}

async function removeMember(transaction, tournament, { user, input }) {
  const refusal = getRemovalRefusal(tournament, user.id, input.userId);
  assertPermitted(!refusal, refusal);
  const membership = await findMembership(transaction, tournament.id, input.userId);
  if (membership && !membership.active) {
    transaction.saveDocument('memberships', { ...membership, departure: 'removed' });
    return;
  }
  await endMembership(transaction, tournament, input.userId, 'removed');
  addTournamentAlert(
    transaction,
    tournament,
    input.userId,
    'An admin removed you from this tournament.',
  );
}

async function allowRejoin(transaction, tournament, { input }) {
  const membership = await findMembership(transaction, tournament.id, input.userId);
  assertRule(membership && !membership.active, 'That player hasn’t been removed.');
  transaction.saveDocument('memberships', { ...membership, departure: 'left' });
}

async function leaveTournament(transaction, tournament, { user }) {
  assertRule(!isOwner(tournament, user.id), 'Hand over the tournament before you leave.');
  await endMembership(transaction, tournament, user.id, 'left');
}

const ANY_STATUS = { allowsFinished: true };

export const memberActions = {
  setRole: { schema: schemas.setRoleSchema, execute: requireRole('owner', setRole) },
  transferOwnership: {
    schema: schemas.memberSchema,
    execute: requireRole('owner', handleTransferOwnership, ANY_STATUS),
  },
  moveMember: {
    schema: schemas.moveMemberSchema,
    rateLimit: 'planning',
    execute: requireRole('admin', moveMember),
  },
  swapMembers: {
    schema: schemas.swapMembersSchema,
    rateLimit: 'planning',
    execute: requireRole('admin', swapMembers),
  },
  spreadPlayers: {
    schema: schemas.tournamentIdSchema,
    execute: requireRole('admin', spreadPlayers),
  },
  removeMember: {
    schema: schemas.memberSchema,
    execute: requireRole('admin', removeMember, ANY_STATUS),
  },
  allowRejoin: { schema: schemas.memberSchema, execute: requireRole('admin', allowRejoin) },
  leaveTournament: {
    schema: schemas.tournamentIdSchema,
    execute: requireRole('member', leaveTournament, ANY_STATUS),
  },
};
