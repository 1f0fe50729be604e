import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import once from 'lodash/once.js';
import { RuleViolation } from '../league/ruleViolation.js';
import { dispatchAction } from './api/actions.js';
import { executeAction } from './api/executeAction.js';
import { handleMessageCreate } from './chat/conversations.js';
import { handleFollowWrite } from './follows/followTrigger.js';
import { saveImageAction } from './images/saveImage.js';
import { serveImage } from './images/serveImage.js';
import { runDueWork } from './jobs/dueWork.js';
import { handleJobCreate } from './jobs/tasks.js';
import { handleDeviceTokenWrite } from './push/deviceTokenTrigger.js';
import { handleAvailabilityWrite } from './scheduler/availabilityTrigger.js';
import { decodeSnapshot } from './store/documentReader.js';

export const REGION = 'us-central1';

function throwAsHttpsError(error) {
  if (!(error instanceof RuleViolation)) throw error;
  throw new HttpsError(error.code, error.message, {
    refusal: error.message,
    field: error.field ?? null,
    tournamentId: error.tournamentId ?? null,
  });
}

function decodeWriteEvent({ params, data, time }) {
  return {
    id: params.id,
    before: decodeSnapshot(data.before),
    after: decodeSnapshot(data.after),
    occurredAt: Date.parse(time),
  };
}

/**
 * Builds every Cloud Function. `createBackend` returns `{ store, auth, clock, push, imageBaseUrl }`;
 * it is called on the first request, because secrets are unreadable while functions are discovered.
 */
export function createFunctions(createBackend, { pushSecrets = [] } = {}) {
  const getBackend = once(createBackend);
  const defaults = { region: REGION, memory: '512MiB' };
  const worker = { ...defaults, secrets: pushSecrets, timeoutSeconds: 280 };
  // Deleting a missing document can raise an event that carries no document.
  const defineCreateTrigger = (options, handleCreate) =>
    onDocumentCreated(
      options,
      ({ data }) => data.exists && handleCreate(getBackend(), decodeSnapshot(data)),
    );
  const defineWriteTrigger = (collection, handleWrite) =>
    onDocumentWritten({ ...defaults, document: `${collection}/{id}`, retry: true }, (event) => {
      const write = decodeWriteEvent(event);
      return (write.before || write.after) && handleWrite(getBackend(), write);
    });

  return {
    api: onCall({ ...defaults, timeoutSeconds: 120 }, (request) =>
      dispatchAction(getBackend(), request).catch(throwAsHttpsError),
    ),
    // Decoding one interlaced PNG at the pixel limit takes about 500 MB.
    saveImage: onCall({ ...defaults, memory: '1GiB', concurrency: 1 }, (request) =>
      executeAction(getBackend(), saveImageAction, request).catch(throwAsHttpsError),
    ),
    image: onRequest({ ...defaults, cors: true }, (request, response) =>
      serveImage(getBackend(), request, response),
    ),
    autoSchedule: onSchedule({ ...worker, memory: '1GiB', schedule: '*/5 * * * *' }, () =>
      runDueWork(getBackend()),
    ),
    // No platform retry: a failed job stays due for autoSchedule.
    onJobCreated: defineCreateTrigger(
      { ...worker, document: 'jobs/{id}', concurrency: 8 },
      handleJobCreate,
    ),
    onMessageCreated: defineCreateTrigger(
      { ...defaults, document: 'conversations/{conversationId}/messages/{id}', retry: true },
      handleMessageCreate,
    ),
    onAvailabilityWritten: defineWriteTrigger('availabilitySlots', handleAvailabilityWrite),
    onFollowWritten: defineWriteTrigger('follows', handleFollowWrite),
    onDeviceTokenWritten: defineWriteTrigger('deviceTokens', handleDeviceTokenWrite),
  };
}
