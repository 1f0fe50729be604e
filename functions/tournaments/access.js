import { assertNotFinished, assertRole } from '../../league/roles.js';
import { requireFound } from '../../league/ruleViolation.js';
import { wrapInTransaction } from '../api/wrapInTransaction.js';

export async function loadTournament(reader, tournamentId) {
  return requireFound(
    await reader.getDocument('tournaments', tournamentId),
    'This tournament no longer exists.',
  );
}

/** Runs `handler(transaction, tournament, request)` if the caller has `role` in `input.tournamentId`. */
export function requireRole(role, handler, { allowsFinished = false } = {}) {
  return wrapInTransaction(async (transaction, request) => {
    const tournament = await loadTournament(transaction, request.input.tournamentId);
    assertRole(tournament, request.user.id, role);
    if (!allowsFinished) assertNotFinished(tournament);
    return handler(transaction, tournament, request);
  });
}
