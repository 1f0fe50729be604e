import sortBy from 'lodash/sortBy.js';
import { getStandingsId, listDivisionIds } from '../../league/documentIds.js';
import { isInOpenSeason } from '../../league/fixtures/fixture.js';
import { applySeasonClose } from '../../league/fixtures/rosterChanges.js';
import { pairRoundRobin } from '../../league/pairing.js';
import { getLastClosedSeasonNumber } from '../../league/seasons.js';
import { listActiveIds } from '../../league/standings.js';
import { saveFixtureChanges, saveNewFixtures } from '../fixtures/saveFixtures.js';
import { deriveId } from '../store/deriveId.js';
import { selectOpenFixtures } from '../store/queries.js';

async function voidClosedFixtures(transaction, tournamentId, fixtureIds) {
  const tournament = await transaction.getDocument('tournaments', tournamentId);
  const fixtures = await transaction.getDocuments('fixtures', fixtureIds);
  const changes = fixtures
    .filter((fixture) => fixture.status !== 'void' && !isInOpenSeason(fixture, tournament))
    .map((before) => ({ before, after: applySeasonClose(before, transaction.now) }));
  await saveFixtureChanges(transaction, changes, { deferredPlayerIds: tournament.memberIds });
}

async function pairDivision(transaction, tournamentId, divisionId) {
  const [tournament, division] = await Promise.all([
    transaction.getDocument('tournaments', tournamentId),
    transaction.getDocument('divisions', divisionId),
  ]);
  if (tournament.status !== 'active' || division.pairedSeasonNumber === tournament.seasonNumber)
    return;
  const table = await transaction.getDocument(
    'standings',
    getStandingsId(divisionId, tournament.seasonNumber),
  );
  // A reproducible shuffle, so that an uneven leg's extra home match doesn't follow the alphabet.
  const playerIds = sortBy(listActiveIds(table.rows), (userId) => deriveId(table.id, userId));
  saveNewFixtures(transaction, tournament, table, pairRoundRobin(playerIds, tournament.legs));
  transaction.saveDocument('divisions', {
    ...division,
    pairedSeasonNumber: tournament.seasonNumber,
  });
}

async function markSetupComplete(transaction, { id, seasonNumber, status }) {
  const tournament = await transaction.getDocument('tournaments', id);
  const isSuperseded = tournament.seasonNumber !== seasonNumber || tournament.status !== status;
  if (isSuperseded || tournament.seasonSetupDueAt === null) return;
  transaction.saveDocument('tournaments', { ...tournament, seasonSetupDueAt: null });
  transaction.enqueueTask('schedulePlayers', tournament.memberIds);
}

/**
 * Voids the closed season's open fixtures and creates the new season's, one division per commit.
 * Idempotent: the scheduled run resumes it while `seasonSetupDueAt` is set.
 */
export async function completeSeasonSetup({ store }, tournamentId) {
  const tournament = await store.getDocument('tournaments', tournamentId);
  if (!tournament?.seasonSetupDueAt) return;
  const closedSeasonNumber = getLastClosedSeasonNumber(tournament);
  for (const divisionId of listDivisionIds(tournament)) {
    const fixtureIds = await store.findIds(selectOpenFixtures(divisionId, closedSeasonNumber));
    await store.runTransaction(async (transaction) => {
      await voidClosedFixtures(transaction, tournamentId, fixtureIds);
      await pairDivision(transaction, tournamentId, divisionId);
    });
  }
  await store.runTransaction((transaction) => markSetupComplete(transaction, tournament));
}
