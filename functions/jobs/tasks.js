import groupBy from 'lodash/groupBy.js';
import { completeDeletion } from '../accounts/deletion.js';
import { deliverAlert } from '../alerts/delivery.js';
import { escalateAbuseReports } from '../chat/reportEscalation.js';
import { autoConfirmFixture, expireFixtureProposal, sendReminders } from '../fixtures/timers.js';
import { deleteImageIfExpired } from '../images/attachments.js';
import { leaveAllTournaments } from '../roster/accountExit.js';
import { alertIfBlocked } from '../scheduler/blockedAlerts.js';
import { scheduleFixtures, schedulePlayers } from '../scheduler/booking.js';
import { completeSeasonSetup } from '../seasons/setup.js';
import { selectMessages } from '../store/queries.js';
import { runIsolated } from './runIsolated.js';

const mapOverIds = (processId) => (backend, ids) =>
  runIsolated(ids, (id) => processId(backend, id));

/** Confirmations in one tournament may write the same table, so they run in series. */
async function autoConfirmFixtures(backend, fixtures) {
  await runIsolated(Object.values(groupBy(fixtures, 'tournamentId')), (group) =>
    runIsolated(group, (fixture) => autoConfirmFixture(backend, fixture.id), 1),
  );
}

async function runStoredJobs(backend, jobIds) {
  const jobs = await backend.store.getDocuments('jobs', jobIds);
  // In series, because jobs left by one outage tend to share calendars.
  await runIsolated(jobs.filter(Boolean), (job) => runJob(backend, job), 1);
}

/** Each handler is idempotent. The first two take fixture summaries, and the rest take ids. */
export const TASK_HANDLERS = {
  scheduleFixtures,
  autoConfirmFixtures,
  schedulePlayers,
  runStoredJobs,
  deliverAlerts: mapOverIds(deliverAlert),
  sendReminders: mapOverIds(sendReminders),
  expireProposals: mapOverIds(expireFixtureProposal),
  completeSeasonSetups: mapOverIds(completeSeasonSetup),
  completeDeletions: mapOverIds(completeDeletion),
  leaveAllTournaments: mapOverIds(leaveAllTournaments),
  alertIfBlocked: mapOverIds(alertIfBlocked),
  escalateAbuseReports: mapOverIds(escalateAbuseReports),
  deleteImages: mapOverIds(deleteImageIfExpired),
  deleteMessages: mapOverIds(({ store }, conversationId) =>
    store.deleteMatching(selectMessages(conversationId)),
  ),
};

export async function handleJobCreate(backend, job) {
  if (!job.isDelayed) await runJob(backend, job);
}

/** Runs `job.tasks`, a map from task type to items. The job is deleted only if all succeed. */
async function runJob(backend, job) {
  await runIsolated(Object.entries(job.tasks), ([type, items]) =>
    TASK_HANDLERS[type](backend, items),
  );
  await backend.store.deleteDocument('jobs', job.id);
}
