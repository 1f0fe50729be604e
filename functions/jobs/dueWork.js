import { logger } from 'firebase-functions/logger';
import chunk from 'lodash/chunk.js';
import { DAY_MS } from '../../league/time.js';
import * as queries from '../store/queries.js';
import { runIsolated } from './runIsolated.js';
import { TASK_HANDLERS } from './tasks.js';

export const DUE_BATCH_SIZE = 200;
const MAX_DUE_PER_QUERY = 100_000;

// In execution order: reminders are the most time-critical, and later entries pick up the jobs
// and alerts that earlier ones create. An idle run costs one read per entry.
const DUE_QUERIES_BY_TASK_TYPE = {
  sendReminders: queries.selectDueReminders,
  completeDeletions: queries.selectDueDeletions,
  completeSeasonSetups: queries.selectDueSeasonSetups,
  autoConfirmFixtures: queries.selectUnansweredReports,
  expireProposals: queries.selectExpiredProposals,
  scheduleFixtures: queries.selectFixturesInRange,
  runStoredJobs: queries.selectDueJobs,
  deliverAlerts: queries.selectDueAlerts,
  deleteImages: queries.selectExpiredImages,
};

/** Runs a batch in its own function invocation. It needs no `dueAt`: its documents stay due. */
function delegateBatch({ store, clock }, taskType, ids) {
  return store.mergeFields('jobs', store.generateId('jobs'), {
    tasks: { [taskType]: ids },
    expiresAt: clock.getNow() + DAY_MS,
  });
}

async function processDueDocuments(backend, taskType, selectDue) {
  const dueIds = await backend.store.findIds({
    ...selectDue(backend.clock.getNow()),
    limit: MAX_DUE_PER_QUERY,
  });
  const [ownBatch, ...otherBatches] = chunk(dueIds, DUE_BATCH_SIZE);
  await runIsolated(otherBatches, (ids) => delegateBatch(backend, taskType, ids));
  if (ownBatch) await TASK_HANDLERS[taskType](backend, ownBatch);
}

/** The 5-minute run. Whatever fails or is cut off by a timeout stays due for the next one. */
export async function runDueWork(backend) {
  const errors = [];
  for (const [taskType, selectDue] of Object.entries(DUE_QUERIES_BY_TASK_TYPE)) {
    try {
      await processDueDocuments(backend, taskType, selectDue);
    } catch (error) {
      logger.error(`Due work failed for taskType=${taskType}`, error);
      errors.push(error);
    }
  }
  return { errors };
}
