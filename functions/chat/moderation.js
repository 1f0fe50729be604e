import without from 'lodash/without.js';
import { ADMIN_REQUIRED_MESSAGE, isAdmin } from '../../league/roles.js';
import { assertPermitted, assertRule, requireFound } from '../../league/ruleViolation.js';
import {
  reportMessageSchema,
  reportProfileSchema,
  resolveAbuseReportSchema,
} from '../../league/schemas/chat.js';
import { addAlert } from '../alerts/addAlert.js';
import { deleteImage } from '../images/attachments.js';
import { deriveId } from '../store/deriveId.js';
import { selectModerators } from '../store/queries.js';
import { eraseMessage, loadPlayer, loadReadableMessage } from './conversations.js';

/**
 * A report on a tournament's chat goes to its admins, unless it is about one of them. Every other
 * report goes to the operator's moderators and has a null `tournamentId`.
 */
async function createAbuseReport({ backend: { store }, user, input }, { tournament, ...content }) {
  assertRule(content.subjectId !== user.id, 'You can’t report yourself.');
  const isForAdmins = tournament && !isAdmin(tournament, content.subjectId);
  const tournamentId = isForAdmins ? tournament.id : null;
  const reviewerIds = isForAdmins ? tournament.adminIds : await store.findIds(selectModerators());
  const id = deriveId(user.id, content.subjectId, content.conversationId, content.messageId);
  await store.runOptimisticTransaction(async (transaction) => {
    if (await transaction.getDocument('abuseReports', id)) return;
    transaction.saveDocument('abuseReports', {
      ...content,
      id,
      tournamentId,
      reason: input.reason,
      createdAt: transaction.now,
    });
    for (const userId of without(reviewerIds, content.subjectId)) {
      addAlert(transaction, {
        userId,
        kind: 'moderation',
        eventKey: id,
        title: content.messageId ? 'A message was reported' : 'A profile was reported',
        body: 'Review it and decide what to do.',
        subject: tournamentId ? { tournamentId } : {},
      });
    }
  });
}

async function reportMessage(request) {
  const { store } = request.backend;
  const { conversation, message } = await loadReadableMessage(
    store,
    request.user.id,
    request.input,
  );
  await createAbuseReport(request, {
    tournament:
      conversation.tournamentId &&
      (await store.getDocument('tournaments', conversation.tournamentId)),
    subjectId: message.senderId,
    conversationId: conversation.id,
    messageId: message.id,
    excerpt: message.body,
  });
}

async function reportProfile(request) {
  const subject = await loadPlayer(request.backend.store, request.input.userId);
  await createAbuseReport(request, {
    subjectId: subject.id,
    conversationId: null,
    messageId: null,
    excerpt: subject.bio,
  });
}

async function clearProfileContent(transaction, userId) {
  const user = await transaction.getDocument('users', userId);
  if (!user) return;
  if (user.avatarImageId) deleteImage(transaction, user.avatarImageId);
  transaction.saveDocument('users', {
    ...user,
    bio: '',
    streamUrl: null,
    inGameId: null,
    avatarImageId: null,
    avatarUrl: null,
  });
}

async function suspendAccount(transaction, userId) {
  const user = await transaction.getDocument('users', userId);
  if (!user) return;
  transaction.saveDocument('users', { ...user, isSuspended: true });
  transaction.enqueueTask('leaveAllTournaments', [userId]);
}

async function resolveAbuseReport({ backend: { store }, user, input: { reportId, outcome } }) {
  const report = requireFound(
    await store.getDocument('abuseReports', reportId),
    'This report has already been handled.',
  );
  assertPermitted(report.subjectId !== user.id, 'Someone else must review a report about you.');
  if (!(await store.getDocument('moderators', user.id))) {
    const tournament =
      report.tournamentId && (await store.getDocument('tournaments', report.tournamentId));
    assertPermitted(tournament && isAdmin(tournament, user.id), ADMIN_REQUIRED_MESSAGE);
    assertPermitted(outcome !== 'suspend', 'Only a Matchnight moderator can suspend an account.');
  }
  if (outcome !== 'dismiss') {
    if (report.messageId) await eraseMessage(store, report, report.subjectId);
    else
      await store.runTransaction((transaction) =>
        clearProfileContent(transaction, report.subjectId),
      );
  }
  if (outcome === 'suspend')
    await store.runTransaction((transaction) => suspendAccount(transaction, report.subjectId));
  await store.deleteDocument('abuseReports', reportId);
}

export const moderationActions = {
  reportMessage: { schema: reportMessageSchema, rateLimit: 'contact', execute: reportMessage },
  reportProfile: { schema: reportProfileSchema, rateLimit: 'contact', execute: reportProfile },
  resolveAbuseReport: { schema: resolveAbuseReportSchema, execute: resolveAbuseReport },
};
