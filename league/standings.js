import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { getGamerTagKey } from './gamerTags.js';
import { getOpponentId, getPlayerResult, OUTCOMES, sumRecord } from './outcomes.js';

const FORM_LENGTH = 5;

function sumPoints(results, userId) {
  return sumBy(results, (result) => OUTCOMES[getPlayerResult(result, userId).outcome].points);
}

function buildRow({ userId, gamerTag, isActive }, results, adjustments) {
  const playerResults = results.map((result) => getPlayerResult(result, userId));
  const record = sumRecord(playerResults);
  const pointsAdjustment = sumBy(
    adjustments.filter((entry) => entry.userId === userId),
    'points',
  );
  return {
    userId,
    gamerTag,
    isActive,
    ...record,
    goalDifference: record.goalsFor - record.goalsAgainst,
    points: sumPoints(results, userId) + pointsAdjustment,
    pointsAdjustment,
    walkoverWinCount: results.filter(
      (result, index) => result.isWalkover && playerResults[index].outcome === 'W',
    ).length,
    form: playerResults
      .slice(-FORM_LENGTH)
      .map((result) => result.outcome)
      .join(''),
  };
}

/** Points from one mini-table per group of rows level on points, goal difference and goals for. */
function getHeadToHeadPoints(rows, resultsByPlayer) {
  const pointsByPlayer = new Map();
  const levelGroups = groupBy(rows, (row) => `${row.points} ${row.goalDifference} ${row.goalsFor}`);
  for (const group of Object.values(levelGroups)) {
    const groupIds = new Set(group.map((row) => row.userId));
    for (const userId of groupIds) {
      const meetings = resultsByPlayer
        .get(userId)
        .filter((result) => groupIds.has(getOpponentId(result, userId)));
      pointsByPlayer.set(userId, sumPoints(meetings, userId));
    }
  }
  return pointsByPlayer;
}

/**
 * Ordered table rows. `entrants` are `{ userId, gamerTag, isActive }` and must cover every player
 * in `results`. An inactive entrant keeps a row only if it has results.
 */
export function buildRows({ entrants, results, adjustments = [] }) {
  const resultsByPlayer = new Map(entrants.map((entrant) => [entrant.userId, []]));
  for (const result of sortBy(results, 'confirmedAt', 'id')) {
    resultsByPlayer.get(result.homeId).push(result);
    resultsByPlayer.get(result.awayId).push(result);
  }
  const rows = entrants
    .map((entrant) => buildRow(entrant, resultsByPlayer.get(entrant.userId), adjustments))
    .filter((row) => row.isActive || row.played > 0);
  const headToHeadPoints = getHeadToHeadPoints(rows, resultsByPlayer);
  return rows.sort(
    (first, second) =>
      second.points - first.points ||
      second.goalDifference - first.goalDifference ||
      second.goalsFor - first.goalsFor ||
      headToHeadPoints.get(second.userId) - headToHeadPoints.get(first.userId) ||
      getGamerTagKey(first.gamerTag).localeCompare(getGamerTagKey(second.gamerTag), 'en') ||
      first.userId.localeCompare(second.userId, 'en'),
  );
}

export const listActiveIds = (rows) => rows.filter((row) => row.isActive).map((row) => row.userId);

export const hasLonePlayer = (table) => listActiveIds(table.rows).length === 1;

/** Adds `zone` ('promotion', 'relegation' or null) to each row. Promotion takes precedence. */
export function assignZones(rows, tier, { divisionCount, promoteCount }) {
  const activeIds = listActiveIds(rows);
  const getZone = ({ userId, isActive }) => {
    if (!isActive) return null;
    const rank = activeIds.indexOf(userId);
    if (tier > 1 && rank < promoteCount) return 'promotion';
    if (tier < divisionCount && rank >= activeIds.length - promoteCount) return 'relegation';
    return null;
  };
  return rows.map((row) => ({ ...row, zone: getZone(row) }));
}

export function findChampionId(rows) {
  return rows.find((row) => row.isActive && row.played > 0)?.userId ?? null;
}
