import { getAllocation, listLonePlayerIds, listMoves, regroupLonePlayers } from './roster.js';
import { listActiveIds } from './standings.js';

/** 0 until the first season has closed. */
export const getLastClosedSeasonNumber = ({ status, seasonNumber }) =>
  status === 'finished' ? seasonNumber : seasonNumber - 1;

/** Applies every promotion and relegation from one snapshot of the final tables. */
function applyZones(tables) {
  const listZoneIds = (table, zone) =>
    listActiveIds(table?.rows.filter((row) => row.zone === zone) ?? []);
  return tables.map((table, index) => [
    ...listZoneIds(tables[index - 1], 'relegation'),
    ...listZoneIds(table, null),
    ...listZoneIds(tables[index + 1], 'promotion'),
  ]);
}

/**
 * Who plays in which division next: the first season of a draft, or the season after an active
 * one. The app's previews and the server both use this result.
 */
export function planNextSeason({ tournament, tables, keepLonePlayers = false }) {
  const current = getAllocation(tables);
  const beforeRegrouping = tournament.status === 'draft' ? current : applyZones(tables);
  const allocation = keepLonePlayers
    ? beforeRegrouping
    : regroupLonePlayers(beforeRegrouping, tournament.divisionCapacity);
  return {
    allocation,
    moves: listMoves(current, allocation),
    lonePlayerIds: listLonePlayerIds(beforeRegrouping),
  };
}
