import { logger } from 'firebase-functions/logger';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { groupByTournamentOrPlayer } from '../../league/scheduling/fixtureGroups.js';
import { DAY_MS } from '../../league/time.js';
import * as queries from '../store/queries.js';
import { runIsolated } from './runIsolated.js';
import { TASK_HANDLERS } from './tasks.js';

const DEFAULT_BATCH_SIZE = 200;
const MAX_DUE_PER_QUERY = 100_000;

/** Fits the largest tournament, and keeps a job under the 512 KB that a trigger can carry. */
const MAX_GROUP_SIZE = 2000;

// In execution order: reminders are the most time-critical, and later entries pick up the jobs
// and alerts that earlier ones create. An idle run costs one read per entry.
const DUE_QUERIES_BY_TASK_TYPE = {
  sendReminders: queries.selectDueReminders,
  completeDeletions: queries.selectDueDeletions,
  completeSeasonSetups: queries.selectDueSeasonSetups,
  autoConfirmFixtures: queries.selectUnansweredReports,
  expireProposals: queries.selectExpiredProposals,
  scheduleFixtures: queries.selectFixturesDueForPlanning,
  runStoredJobs: queries.selectDueJobs,
  deliverAlerts: queries.selectDueAlerts,
  deleteImages: queries.selectExpiredImages,
};

/** These tasks take fixtures, which they group into transactions. The others take ids. */
const FIXTURE_TASK_TYPES = ['autoConfirmFixtures', 'scheduleFixtures'];

const summarizeFixture = ({ id, tournamentId, playerIds, round }) => ({
  id,
  tournamentId,
  playerIds,
  round,
});

/** Batches of about `batchSize`. Related fixtures stay together, which preserves their round order. */
function packFixtures(fixtures, batchSize) {
  const groups = groupByTournamentOrPlayer(fixtures);
  const batches = [];
  for (const group of groups.flatMap((related) =>
    chunk(sortBy(related, 'round'), MAX_GROUP_SIZE),
  )) {
    if (batches.at(-1)?.length < batchSize) batches.at(-1).push(...group);
    else batches.push(group);
  }
  return batches;
}

async function loadBatches({ store, clock }, taskType, batchSize) {
  const querySpec = {
    ...DUE_QUERIES_BY_TASK_TYPE[taskType](clock.getNow()),
    limit: MAX_DUE_PER_QUERY,
  };
  return FIXTURE_TASK_TYPES.includes(taskType)
    ? packFixtures(await store.findDocuments(querySpec), batchSize)
    : chunk(await store.findIds(querySpec), batchSize);
}

/** Runs a batch in its own function invocation. It needs no `dueAt`: its documents stay due. */
function delegateBatch({ store, clock }, taskType, batch) {
  const items = FIXTURE_TASK_TYPES.includes(taskType) ? batch.map(summarizeFixture) : batch;
  return store.mergeFields('jobs', store.generateId('jobs'), {
    tasks: { [taskType]: items },
    expiresAt: clock.getNow() + DAY_MS,
  });
}

async function processDueDocuments(backend, taskType, batchSize) {
  const [ownBatch, ...otherBatches] = await loadBatches(backend, taskType, batchSize);
  await runIsolated(otherBatches, (batch) => delegateBatch(backend, taskType, batch));
  if (ownBatch) await TASK_HANDLERS[taskType](backend, ownBatch);
}

/** The 5-minute run. Whatever fails or is cut off by a timeout stays due for the next one. */
export async function runDueWork(backend, { batchSize = DEFAULT_BATCH_SIZE } = {}) {
  const errors = [];
  for (const taskType of Object.keys(DUE_QUERIES_BY_TASK_TYPE)) {
    try {
      await processDueDocuments(backend, taskType, batchSize);
    } catch (error) {
      logger.error(`Due work failed for taskType=${taskType}`, error);
      errors.push(error);
    }
  }
  return { errors };
}
