import { OUTCOMES } from '../league/outcomes';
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

/** Points adjustments and walkovers, as the notes under a table. */
export function listTableNotes({ rows, adjustments }) {
  const notes = rows.flatMap((row) =>
    adjustments
      .filter((adjustment) => adjustment.userId === row.userId)
      .map(({ points, reason }) => `* ${row.gamerTag} ${formatSignedNumber(points)}: ${reason}`),
  );
  const walkovers = rows
    .filter((row) => row.walkoverCount > 0)
    .map((row) => `${row.gamerTag} (${row.walkoverCount})`);
  return walkovers.length > 0
    ? [...notes, `Includes 3–0 walkovers: ${walkovers.join(', ')}`]
    : notes;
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
    ...listTableNotes(table),
  ].join('\n');
}
