import union from 'lodash/union.js';
import { DAY_MS } from '../../league/time.js';
import { deriveId } from '../store/deriveId.js';

const ALERT_RETENTION_MS = 90 * DAY_MS;
const DEFAULT_PUSH_TTL_MS = 2 * DAY_MS;

export const getAlertId = ({ kind, eventKey, userId }) => `${kind}_${eventKey}_${userId}`;

/**
 * Stores an inbox entry and enqueues its push. `eventKey` identifies the cause, `subject` is what
 * a tap opens. No push is sent after `staleAt`, or once the fixture has left `kickOffAt`.
 * `mentionedIds` lists the players named in the text, so that account deletion can find it.
 */
export function addAlert(transaction, alert) {
  const { now } = transaction;
  const {
    userId,
    kind,
    title,
    body,
    subject,
    mentionedIds = [],
    staleAt = now + DEFAULT_PUSH_TTL_MS,
  } = alert;
  const id = getAlertId(alert);
  transaction.saveDocument('alerts', {
    id,
    userId,
    kind,
    title,
    body,
    subject,
    mentionedIds: union(mentionedIds, [userId]),
    kickOffAt: alert.kickOffAt ?? null,
    isRead: false,
    attemptCount: 0,
    nextAttemptAt: now,
    staleAt,
    createdAt: now,
    expiresAt: now + ALERT_RETENTION_MS,
  });
  transaction.enqueueTask('deliverAlerts', [id]);
}

export function addFixtureAlert(transaction, fixture, alert) {
  addAlert(transaction, {
    ...alert,
    eventKey: `${fixture.id}_${alert.eventKey}`,
    subject: { fixtureId: fixture.id },
    mentionedIds: fixture.playerIds,
  });
}

export function addTournamentAlert(transaction, tournament, userId, body) {
  addAlert(transaction, {
    userId,
    kind: 'tournament',
    eventKey: deriveId(tournament.id, transaction.now, body),
    title: tournament.name,
    body,
    subject: { tournamentId: tournament.id },
  });
}
