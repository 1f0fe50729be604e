import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { assertRule } from '../../league/ruleViolation.js';
import { emptySchema } from '../../league/schemas/accounts.js';
import { exportSeasonSchema } from '../../league/schemas/tournaments.js';
import { loadTables } from '../standings/tables.js';
import { selectScheduledFixtures, selectSeasonFixtures } from '../store/queries.js';
import { loadTournament } from '../tournaments/access.js';
import { formatCalendar, formatResultsCsv, formatTablesCsv } from './formats.js';

async function loadSeasonTables(store, { tournamentId, seasonNumber }) {
  const tables = await loadTables(store, await loadTournament(store, tournamentId), seasonNumber);
  assertRule(tables.length > 0, 'That season doesn’t exist.', { code: 'not-found' });
  return tables;
}

function describeCsvFile(name, { seasonNumber }, content) {
  return {
    fileName: `matchnight-${name}-season-${seasonNumber}.csv`,
    mimeType: 'text/csv',
    content,
  };
}

async function exportTables({ backend, input }) {
  return describeCsvFile(
    'tables',
    input,
    formatTablesCsv(await loadSeasonTables(backend.store, input)),
  );
}

async function exportResults({ backend: { store }, user, input }) {
  const tables = await loadSeasonTables(store, input);
  const fixtures = await store.findDocuments(
    selectSeasonFixtures(input.tournamentId, input.seasonNumber),
  );
  return describeCsvFile('results', input, formatResultsCsv(fixtures, tables, user.timeZone));
}

async function exportCalendar({ backend: { store, clock }, user }) {
  const fixtures = await store.findDocuments(selectScheduledFixtures(user.id));
  assertRule(fixtures.length > 0, 'You have no booked matches to add to a calendar.');
  const tournaments = await store.getDocuments(
    'tournaments',
    uniq(fixtures.map((fixture) => fixture.tournamentId)),
  );
  const content = formatCalendar(fixtures, keyBy(tournaments, 'id'), clock.getNow());
  return { fileName: 'matchnight.ics', mimeType: 'text/calendar', content };
}

export const exportActions = {
  exportTables: { schema: exportSeasonSchema, rateLimit: 'export', execute: exportTables },
  exportResults: { schema: exportSeasonSchema, rateLimit: 'export', execute: exportResults },
  exportCalendar: { schema: emptySchema, rateLimit: 'export', execute: exportCalendar },
};
