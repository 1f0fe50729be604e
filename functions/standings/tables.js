import { getStandingsId, listDivisionIds } from '../../league/documentIds.js';
import { assignZones, buildRows } from '../../league/standings.js';

// resultLists/{standingsId} holds the division's confirmed results, so that rebuilding a table
// takes two reads. They are one JSON string because 380 Firestore maps are slow to serialize.

const RESULT_FIELDS = [
  'id',
  'homeId',
  'awayId',
  'homeGoals',
  'awayGoals',
  'isWalkover',
  'confirmedAt',
];

function saveTable(transaction, tournament, { entrants, results, ...table }) {
  const rows = assignZones(
    buildRows({ entrants, results, adjustments: table.adjustments }),
    table.tier,
    tournament,
  );
  transaction.saveDocument('resultLists', {
    id: table.id,
    resultsJson: JSON.stringify(results, RESULT_FIELDS),
  });
  return transaction.saveDocument('standings', {
    ...table,
    rows: rows.map((row) => ({ ...row, divisionId: table.divisionId })),
    playerIds: rows.map((row) => row.userId).sort(),
  });
}

export function createTable(transaction, tournament, division, entrants) {
  return saveTable(transaction, tournament, {
    id: getStandingsId(division.id, tournament.seasonNumber),
    tournamentId: tournament.id,
    seasonNumber: tournament.seasonNumber,
    divisionId: division.id,
    divisionName: division.name,
    tier: division.tier,
    roundCount: 0,
    fixtureCount: 0,
    isFinal: false,
    championId: null,
    adjustments: [],
    results: [],
    entrants,
  });
}

/** The documents that updateTable reads. */
export function listTablePaths({ divisionId, seasonNumber }) {
  return ['standings', 'resultLists'].map(
    (collection) => `${collection}/${getStandingsId(divisionId, seasonNumber)}`,
  );
}

/**
 * Rebuilds a division's current table. `getChanges` receives the table with its `entrants` and
 * `results`, and returns the fields to replace.
 */
export async function updateTable(transaction, tournament, divisionId, getChanges) {
  const id = getStandingsId(divisionId, tournament.seasonNumber);
  const [table, { resultsJson }] = await Promise.all([
    transaction.getDocument('standings', id),
    transaction.getDocument('resultLists', id),
  ]);
  const current = { ...table, entrants: table.rows, results: JSON.parse(resultsJson) };
  return saveTable(transaction, tournament, { ...current, ...getChanges(current) });
}

/** A season's tables in tier order. A division added later has none in earlier seasons. */
export async function loadTables(reader, tournament, seasonNumber = tournament.seasonNumber) {
  const ids = listDivisionIds(tournament).map((divisionId) =>
    getStandingsId(divisionId, seasonNumber),
  );
  return (await reader.getDocuments('standings', ids)).filter(Boolean);
}
