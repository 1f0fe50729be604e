import { stringify } from 'csv-stringify/sync';
import createCalendar from 'ical-generator';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import moment from 'moment-timezone';
import { formatPairing } from '../../league/fixtures/fixture.js';

function formatCsv(columns, rows) {
  return stringify([columns, ...rows], {
    // Excel needs the byte order mark to read UTF-8.
    bom: true,
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
}

export function formatTablesCsv(tables) {
  const columns = [
    'Division',
    'Position',
    'Player',
    'Played',
    'Won',
    'Drawn',
    'Lost',
    'Goals for',
    'Goals against',
    'Goal difference',
    'Adjustment',
    'Points',
    'Form',
  ];
  const rows = tables.flatMap((table) =>
    table.rows.map((row, index) => [
      table.divisionName,
      index + 1,
      row.gamerTag,
      row.played,
      row.won,
      row.drawn,
      row.lost,
      row.goalsFor,
      row.goalsAgainst,
      row.goalDifference,
      row.pointsAdjustment,
      row.points,
      row.form,
    ]),
  );
  return formatCsv(columns, rows);
}

export function formatResultsCsv(fixtures, tables, timeZone) {
  const tablesByDivision = keyBy(tables, 'divisionId');
  const columns = [
    'Division',
    'Round',
    `Kick-off (${timeZone})`,
    'Home',
    'Away',
    'Home goals',
    'Away goals',
    'Status',
  ];
  const rows = sortBy(fixtures, 'divisionId', 'round').map((fixture) => {
    const isConfirmed = fixture.status === 'confirmed';
    return [
      tablesByDivision[fixture.divisionId].divisionName,
      fixture.round,
      fixture.scheduledAt && moment.tz(fixture.scheduledAt, timeZone).format('YYYY-MM-DD HH:mm'),
      fixture.homeGamerTag,
      fixture.awayGamerTag,
      isConfirmed ? fixture.homeGoals : null,
      isConfirmed ? fixture.awayGoals : null,
      isConfirmed && fixture.isWalkover ? 'walkover' : fixture.status,
    ];
  });
  return formatCsv(columns, rows);
}

export function formatCalendar(fixtures, tournamentsById, now) {
  const events = fixtures.map((fixture) => ({
    // A stable id and a rising sequence make a second import update the first.
    id: `${fixture.id}@matchnight`,
    sequence: fixture.history.length,
    stamp: new Date(now),
    start: new Date(fixture.scheduledAt),
    end: new Date(fixture.endAt),
    summary: formatPairing(fixture),
    description: `${tournamentsById[fixture.tournamentId].name}, round ${fixture.round}`,
  }));
  return createCalendar({
    name: 'Matchnight',
    prodId: '//Matchnight//Matches//EN',
    events,
  }).toString();
}
