import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { appendHistory, markScheduled } from '../../league/fixtures/stateChanges.js';
import { groupRelatedFixtures } from '../../league/scheduling/fixtureGroups.js';
import { planFixtures } from '../../league/scheduling/planner.js';
import { saveFixtureChanges } from '../fixtures/saveFixtures.js';
import { runIsolated } from '../jobs/runIsolated.js';
import { selectUnscheduledFixtures } from '../store/queries.js';
import { loadPlanningInput } from './planningInput.js';
import { addBlockedAlerts, addBookingAlerts } from './schedulerAlerts.js';

/** Firestore's limit for the values of an array-contains-any filter. */
const MAX_FILTER_VALUES = 30;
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
async function bookFixtures(transaction, fixtureIds) {
  const fixtures = await transaction.getDocuments('fixtures', fixtureIds);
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
  await addBlockedAlerts(
    transaction,
    newlyBlocked.map(({ after }) => after),
    input.tournamentsById,
  );
}

/** Fixtures that share players stay in one batch, which preserves their order and merges their alerts. */
function splitIntoBatches(fixtures) {
  return groupRelatedFixtures(fixtures, (fixture) => fixture.playerIds).flatMap((group) =>
    chunk(sortBy(group, 'round'), MAX_FIXTURES_PER_TRANSACTION),
  );
}

/** Groups share no document, so they run concurrently. Batches within a group run in series. */
function bookInGroups({ store }, fixtures) {
  const groups = groupRelatedFixtures(fixtures, (fixture) => [
    fixture.tournamentId,
    ...fixture.playerIds,
  ]);
  const bookBatch = (batch) =>
    store.runTransaction((transaction) =>
      bookFixtures(
        transaction,
        batch.map((fixture) => fixture.id),
      ),
    );
  return runIsolated(groups, (group) => runIsolated(splitIntoBatches(group), bookBatch, 1));
}

export async function schedulePlayers(backend, userIds) {
  const fixtureLists = await Promise.all(
    chunk(userIds, MAX_FILTER_VALUES).map((ids) =>
      backend.store.findDocuments(selectUnscheduledFixtures(ids)),
    ),
  );
  await bookInGroups(backend, uniqBy(fixtureLists.flat(), 'id'));
}

export async function scheduleFixtures(backend, fixtureIds) {
  await bookInGroups(backend, await backend.store.getDocuments('fixtures', fixtureIds));
}
