import { getStandingsId, listDivisionIds } from '../../league/documentIds.js';
import { createTable, updateTable } from '../standings/tables.js';

/** Creates or updates each division and its current table to match the tournament's format. */
export async function syncDivisions(transaction, tournament, divisionNames = []) {
  const divisionIds = listDivisionIds(tournament);
  const storedDivisions = await transaction.getDocuments('divisions', divisionIds);
  for (const [index, stored] of storedDivisions.entries()) {
    const division = transaction.saveDocument('divisions', {
      id: divisionIds[index],
      tournamentId: tournament.id,
      tier: index + 1,
      // A division added mid-season has no round-robin: its players are paired as they enter.
      pairedSeasonNumber: tournament.status === 'active' ? tournament.seasonNumber : 0,
      ...stored,
      name: divisionNames[index] ?? stored?.name ?? `Division ${index + 1}`,
      capacity: tournament.divisionCapacity,
    });
    if (stored)
      await updateTable(transaction, tournament, division.id, () => ({
        divisionName: division.name,
      }));
    else createTable(transaction, tournament, division, []);
  }
}

export function deleteDraftDivisions(transaction, divisionIds) {
  for (const divisionId of divisionIds) {
    transaction.deleteDocument('divisions', divisionId);
    transaction.deleteDocument('standings', getStandingsId(divisionId, 1));
    transaction.deleteDocument('resultLists', getStandingsId(divisionId, 1));
  }
}
