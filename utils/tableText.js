import { OUTCOMES, WALKOVER_SCORE_TEXT } from '../league/outcomes';
import { formatCount, formatSignedNumber } from '../league/text';

/** A whole row as one sentence, for screen readers. */
export function describeRow(row, position) {
  const formLabels = [...row.form].map((outcome) => OUTCOMES[outcome].label);
  return [
    `${position}. ${row.gamerTag}`,
    formatCount(row.points, 'point'),
    `played ${row.played}, won ${row.won}, drawn ${row.drawn}, lost ${row.lost}`,
    `goals ${row.goalsFor} to ${row.goalsAgainst}, difference ${formatSignedNumber(row.goalDifference)}`,
    row.form && `form ${formLabels.join(' ')}`,
    row.zone,
    !row.isActive && 'left the division',
  ]
    .filter(Boolean)
    .join(', ');
}

/** The adjustments of the players in the table, each with its `text`. */
export function listAdjustmentNotes({ rows, adjustments }) {
  return rows.flatMap((row) =>
    adjustments
      .filter((adjustment) => adjustment.userId === row.userId)
      .map((adjustment) => ({
        ...adjustment,
        text: `* ${row.gamerTag} ${formatSignedNumber(adjustment.points)}: ${adjustment.reason}`,
      })),
  );
}

export function describeWalkovers({ rows }) {
  const winners = rows
    .filter((row) => row.walkoverWinCount > 0)
    .map((row) => `${row.gamerTag} (${row.walkoverWinCount})`);
  return winners.length > 0
    ? `Wins by ${WALKOVER_SCORE_TEXT} walkover: ${winners.join(', ')}`
    : null;
}

/** One line per row, because chat apps don't keep columns aligned. */
export function formatTableText(tournament, table) {
  const lines = table.rows.map(
    (row, index) =>
      `${index + 1}. ${row.gamerTag}: ${formatCount(row.points, 'pt')} (P${row.played}, GD ${formatSignedNumber(row.goalDifference)})`,
  );
  return [
    `${tournament.name}, ${table.divisionName}, season ${table.seasonNumber}`,
    ...lines,
    ...listAdjustmentNotes(table).map((note) => note.text),
    describeWalkovers(table),
  ]
    .filter(Boolean)
    .join('\n');
}
