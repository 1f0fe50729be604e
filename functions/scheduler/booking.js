import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { appendHistory, markScheduled } from '../../league/fixtures/stateChanges.js';
import { MAX_FILTER_VALUES } from '../../league/limits.js';
import { groupByPlayer, groupByTournamentOrPlayer } from '../../league/scheduling/fixtureGroups.js';
import { planFixtures } from '../../league/scheduling/planner.js';
import { saveFixtureChanges } from '../fixtures/saveFixtures.js';
import { runIsolated } from '../jobs/runIsolated.js';
import { selectUnscheduledFixtures } from '../store/queries.js';
import { addBlockedAlert } from './blockedAlerts.js';
import { addBookingAlerts } from './bookingAlerts.js';
import { loadPlanningInput } from './planningInput.js';

const MAX_FIXTURES_PER_TRANSACTION = 800;

function applyDecision(
  { fixture, scheduledAt, nextPlanAt, blockedReason },
  { tournamentsById, now },
) {
  if (scheduledAt === null) return { ...fixture, nextPlanAt, blockedReason };
  const scheduled = markScheduled(
    fixture,
    scheduledAt,
    tournamentsById[fixture.tournamentId].matchMinutes,
  );
  return appendHistory(scheduled, { userId: null, now }, 'booked', { scheduledAt });
}

/** Plans inside the transaction, so that a booking never rests on stale slots or calendars. */
async function bookFixtures(transaction, batch) {
  const fixtures = await transaction.getDocuments(
    'fixtures',
    batch.map((fixture) => fixture.id),
  );
  const unscheduled = fixtures.filter((fixture) => fixture.status === 'unscheduled');
  const input = await loadPlanningInput(transaction, unscheduled, transaction.now);
  const changes = planFixtures(input).map((decision) => ({
    before: decision.fixture,
    after: applyDecision(decision, input),
  }));
  await saveFixtureChanges(transaction, changes);

  const booked = changes.filter(({ after }) => after.status === 'scheduled');
  const newlyBlocked = changes.filter(
    ({ before, after }) => after.blockedReason && !before.blockedReason,
  );
  addBookingAlerts(
    transaction,
    booked.map(({ after }) => after),
    input.playersById,
  );
  for (const [tournamentId, count] of Object.entries(countBy(newlyBlocked, 'after.tournamentId'))) {
    await addBlockedAlert(transaction, input.tournamentsById[tournamentId], count);
  }
}

async function rebookTournament(store, [tournamentId, batch]) {
  try {
    await store.runTransaction((transaction) => bookFixtures(transaction, batch));
  } catch (error) {
    throw new Error(`Booking failed for tournamentId=${tournamentId}: ${error.stack}`);
  }
}

/**
 * The first attempt reuses the fixtures as queried. If one has changed since, or a league is
 * corrupt, each tournament is read again and booked by itself.
 */
async function bookBatch(store, batch) {
  try {
    await store.runTransaction((transaction) => {
      transaction.reuseDocuments('fixtures', batch);
      return bookFixtures(transaction, batch);
    });
  } catch {
    await runIsolated(
      Object.entries(groupBy(batch, 'tournamentId')),
      (entry) => rebookTournament(store, entry),
      1,
    );
  }
}

/** Fixtures that share players stay in one batch, which preserves their order and merges their alerts. */
function splitIntoBatches(fixtures) {
  return groupByPlayer(fixtures).flatMap((group) =>
    chunk(sortBy(group, 'round'), MAX_FIXTURES_PER_TRANSACTION),
  );
}

/**
 * `fixtures` need only `{ id, tournamentId, playerIds, round }`. Groups share no document, so they
 * run concurrently; batches within a group run in series.
 */
export function scheduleFixtures({ store }, fixtures) {
  return runIsolated(groupByTournamentOrPlayer(fixtures), (group) =>
    runIsolated(splitIntoBatches(group), (batch) => bookBatch(store, batch), 1),
  );
}

export async function schedulePlayers(backend, userIds) {
  const fixtureLists = await Promise.all(
    chunk(userIds, MAX_FILTER_VALUES).map((ids) =>
      backend.store.findDocuments(selectUnscheduledFixtures(ids)),
    ),
  );
  await scheduleFixtures(backend, uniqBy(fixtureLists.flat(), 'id'));
}
