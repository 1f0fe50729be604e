import { hasPlayableDivision } from '../../league/roster.js';
import { assertRule } from '../../league/ruleViolation.js';
import {
  activateTournamentSchema,
  closeSeasonSchema,
  tournamentIdSchema,
} from '../../league/schemas/tournaments.js';
import { planNextSeason } from '../../league/seasons.js';
import { formatCount } from '../../league/text.js';
import { resolveDeadline } from '../../league/time.js';
import { addTournamentAlert } from '../alerts/addAlert.js';
import { loadTables } from '../standings/tables.js';
import { selectUnresolvedFixtures } from '../store/queries.js';
import { requireRole } from '../tournaments/access.js';
import { completeSeasonSetup } from './setup.js';
import { finalizeTables, finishTournament, startSeason } from './transitions.js';

async function assertSeasonClosable(transaction, tournament) {
  assertRule(tournament.status === 'active', 'The season hasn’t started yet.');
  const unresolved = await transaction.findDocuments(
    selectUnresolvedFixtures(tournament.id, tournament.seasonNumber),
  );
  assertRule(
    unresolved.length === 0,
    `Settle ${formatCount(unresolved.length, 'reported or disputed result')} first.`,
  );
}

async function activateTournament(transaction, tournament, { input }) {
  if (tournament.status === 'active') return;
  assertRule(
    tournament.deadlineAt > transaction.now,
    'The deadline has passed. Set a new one in Settings.',
  );
  const tables = await loadTables(transaction, tournament);
  const plan = planNextSeason({ tournament, tables, keepLonePlayers: input.keepLonePlayers });
  assertRule(
    hasPlayableDivision(plan.allocation),
    'A division needs at least two players before the season can start.',
  );
  await startSeason(transaction, tournament, plan, tables);
}

async function closeSeason(transaction, tournament, { user, input }) {
  if (input.seasonNumber < tournament.seasonNumber) return;
  assertRule(input.seasonNumber === tournament.seasonNumber, 'That season hasn’t started yet.');
  const nextSeason = {
    ...tournament,
    ...resolveDeadline(input.deadline, user.timeZone, transaction.now),
    legs: input.legs ?? tournament.legs,
    seasonNumber: tournament.seasonNumber + 1,
  };
  await assertSeasonClosable(transaction, tournament);
  const tables = await loadTables(transaction, tournament);
  const plan = planNextSeason({ tournament, tables, keepLonePlayers: input.keepLonePlayers });
  await finalizeTables(transaction, tournament);
  await startSeason(transaction, nextSeason, plan, tables);
}

async function endTournament(transaction, tournament) {
  if (tournament.status === 'finished') return;
  await assertSeasonClosable(transaction, tournament);
  await finishTournament(transaction, tournament);
  for (const userId of tournament.memberIds)
    addTournamentAlert(
      transaction,
      tournament,
      userId,
      'The tournament has ended. Unplayed matches are void.',
    );
}

/** Completes an interrupted setup first, so that a tournament has at most one pending. */
function wrapWithSeasonSetup(execute) {
  return async (request) => {
    await completeSeasonSetup(request.backend, request.input.tournamentId);
    await execute(request);
    await completeSeasonSetup(request.backend, request.input.tournamentId);
  };
}

export const seasonActions = {
  activateTournament: {
    schema: activateTournamentSchema,
    execute: wrapWithSeasonSetup(requireRole('admin', activateTournament)),
  },
  closeSeason: {
    schema: closeSeasonSchema,
    rateLimit: 'create',
    execute: wrapWithSeasonSetup(requireRole('owner', closeSeason)),
  },
  endTournament: {
    schema: tournamentIdSchema,
    execute: wrapWithSeasonSetup(requireRole('owner', endTournament, { allowsFinished: true })),
  },
};
