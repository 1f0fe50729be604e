import { getDivisionId, getMembershipId, listDivisionIds } from '../../league/documentIds.js';
import { findChampionId } from '../../league/standings.js';
import { addTournamentAlert } from '../alerts/addAlert.js';
import { createTable, loadTables } from '../standings/tables.js';

// These commit tables and roster atomically and set `seasonSetupDueAt`. Fixtures are too many for
// the same commit, so setup.js voids and creates them afterwards.

export async function finalizeTables(transaction, tournament) {
  for (const table of await loadTables(transaction, tournament)) {
    const isLastSeason = tournament.status === 'finished';
    transaction.saveDocument('standings', {
      ...table,
      rows: isLastSeason ? table.rows.map((row) => ({ ...row, zone: null })) : table.rows,
      isFinal: true,
      championId: findChampionId(table.rows),
    });
    transaction.deleteDocument('resultLists', table.id);
  }
}

/** Starts `tournament.seasonNumber` with the players allocated as in `plan`. */
export async function startSeason(transaction, tournament, plan, previousTables) {
  const activeRows = previousTables.flatMap((table) => table.rows).filter((row) => row.isActive);
  const divisions = await transaction.getDocuments('divisions', listDivisionIds(tournament));
  for (const [index, userIds] of plan.allocation.entries()) {
    createTable(
      transaction,
      tournament,
      divisions[index],
      activeRows.filter((row) => userIds.includes(row.userId)),
    );
    const body = `Season ${tournament.seasonNumber} has started. You’re in ${divisions[index].name}.`;
    for (const userId of userIds) addTournamentAlert(transaction, tournament, userId, body);
  }
  for (const { userId, toTier } of plan.moves) {
    transaction.mergeFields('memberships', getMembershipId(tournament.id, userId), {
      divisionId: getDivisionId(tournament.id, toTier),
    });
  }
  transaction.saveDocument('tournaments', {
    ...tournament,
    status: 'active',
    seasonSetupDueAt: transaction.now,
  });
}

export async function finishTournament(transaction, tournament) {
  if (tournament.status === 'finished') return tournament;
  const finished = { ...tournament, status: 'finished', seasonSetupDueAt: transaction.now };
  await finalizeTables(transaction, finished);
  return transaction.saveDocument('tournaments', finished);
}
