import groupBy from 'lodash/groupBy.js';
import { completeDeletion } from '../accounts/deletion.js';
import { deliverAlert } from '../alerts/delivery.js';
import { autoConfirmFixture, expireFixtureProposal, sendReminders } from '../fixtures/timers.js';
import { deleteImageIfExpired } from '../images/attachments.js';
import { scheduleFixtures, schedulePlayers } from '../scheduler/booking.js';
import { completeSeasonSetup } from '../seasons/setup.js';
import { selectMessages } from '../store/queries.js';
import { runIsolated } from './runIsolated.js';

const mapOverIds = (processId) => (backend, ids) =>
  runIsolated(ids, (id) => processId(backend, id));

/** Confirmations in one division write the same table, so they run in series. */
async function autoConfirmFixtures(backend, fixtureIds) {
  const fixtures = await backend.store.getDocuments('fixtures', fixtureIds);
  await runIsolated(Object.values(groupBy(fixtures, 'divisionId')), (group) =>
    runIsolated(group, (fixture) => autoConfirmFixture(backend, fixture.id), 1),
  );
}

async function runStoredJobs(backend, jobIds) {
  const jobs = await backend.store.getDocuments('jobs', jobIds);
  // In series, because jobs left by one outage tend to share calendars.
  await runIsolated(jobs.filter(Boolean), (job) => runJob(backend, job), 1);
}

/** Each handler takes `(backend, ids)` and is idempotent. */
export const TASK_HANDLERS = {
  schedulePlayers,
  scheduleFixtures,
  autoConfirmFixtures,
  runStoredJobs,
  deliverAlerts: mapOverIds(deliverAlert),
  sendReminders: mapOverIds(sendReminders),
  expireProposals: mapOverIds(expireFixtureProposal),
  completeSeasonSetups: mapOverIds(completeSeasonSetup),
  completeDeletions: mapOverIds(completeDeletion),
  deleteImages: mapOverIds(deleteImageIfExpired),
  deleteMessages: mapOverIds(({ store }, conversationId) =>
    store.deleteMatching(selectMessages(conversationId)),
  ),
};

/** Runs `job.tasks`, a map from task type to ids. The job is deleted only if all succeed. */
export async function runJob(backend, job) {
  await runIsolated(Object.entries(job.tasks), ([type, ids]) => TASK_HANDLERS[type](backend, ids));
  await backend.store.deleteDocument('jobs', job.id);
}
