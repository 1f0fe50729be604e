import { logger } from 'firebase-functions/logger';
import { isPushEnabled } from '../../league/notificationPrefs.js';
import { MINUTE_MS } from '../../league/time.js';

/** Shorter than the scheduled run's interval, so that a crashed delivery is retried promptly. */
const DELIVERY_LEASE_MS = 4 * MINUTE_MS;

/** Takes a lease on a due alert, so that concurrent deliveries don't both send it. */
function leaseAlert(store, alertId) {
  return store.runOptimisticTransaction(async (transaction) => {
    const alert = await transaction.getDocument('alerts', alertId);
    if (!alert?.nextAttemptAt || alert.nextAttemptAt > transaction.now) return null;
    return transaction.saveDocument('alerts', {
      ...alert,
      attemptCount: alert.attemptCount + 1,
      nextAttemptAt: transaction.now + DELIVERY_LEASE_MS,
    });
  });
}

async function shouldSendPush({ store, clock }, alert) {
  if (alert.isRead || clock.getNow() >= alert.staleAt) return false;
  if (!isPushEnabled(await store.getDocument('notificationPrefs', alert.userId), alert.kind))
    return false;
  if (alert.kickOffAt === null) return true;
  const fixture = await store.getDocument('fixtures', alert.subject.fixtureId);
  return fixture.status === 'scheduled' && fixture.scheduledAt === alert.kickOffAt;
}

export async function deliverAlert(backend, alertId) {
  const alert = await leaseAlert(backend.store, alertId);
  if (!alert) return;
  const { userId, kind, title, body, subject, mentionedIds, staleAt, attemptCount } = alert;
  let nextAttemptAt = null;
  try {
    if (await shouldSendPush(backend, alert)) {
      await backend.push.send(userId, kind, {
        alertId,
        title,
        body,
        subject,
        mentionedIds,
        staleAt,
        isRetry: attemptCount > 1,
      });
    }
  } catch (error) {
    logger.warn(`Push failed for alertId=${alertId}, attemptCount=${attemptCount}`, error);
    nextAttemptAt = backend.clock.getNow();
  }
  await backend.store.updateIfExists('alerts', alertId, { nextAttemptAt });
}
