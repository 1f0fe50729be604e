import pickBy from 'lodash/pickBy.js';
import truncate from 'lodash/truncate.js';
import { addAlert, getAlertId } from '../alerts/addAlert.js';
import {
  selectDeletedMessagesSince,
  selectLatestMessage,
  selectMessagesSince,
} from '../store/queries.js';

const PREVIEW_LENGTH = 120;
const INITIAL_MEMBER_STATE = { readAt: 0, alertedMessageId: null };

const formatPreview = (message) =>
  truncate(message.body, { length: PREVIEW_LENGTH, omission: '…' });

async function findUnread(store, { conversationId, senderId, readAt }) {
  // Stored timestamps have microseconds; readAt is rounded down to a millisecond.
  const unreadQuery = selectMessagesSince(conversationId, senderId, readAt + 1);
  const [latest] = await store.findDocuments({ ...unreadQuery, limit: 1 });
  if (!latest) return { count: 0 };
  const [totalCount, deletedCount] = await Promise.all([
    store.countDocuments(unreadQuery),
    store.countDocuments(selectDeletedMessagesSince(conversationId, senderId, readAt + 1)),
  ]);
  return { latest, count: totalCount - deletedCount };
}

const getAlertIdentity = (userId, senderId, messageId) => ({
  kind: 'message',
  eventKey: `${senderId}_${messageId}`,
  userId,
});

export function getMessageAlertId(conversation, { id, senderId }) {
  return getAlertId(
    getAlertIdentity(
      conversation.memberIds.find((memberId) => memberId !== senderId),
      senderId,
      id,
    ),
  );
}

/** A recipient has at most one alert per conversation: the one for the latest message. */
async function replaceAlert(transaction, conversation, { userId, alertedMessageId }, message) {
  const { senderId } = message;
  if (alertedMessageId)
    transaction.deleteDocument(
      'alerts',
      getMessageAlertId(conversation, { id: alertedMessageId, senderId }),
    );
  const sender = await transaction.getDocument('users', senderId);
  if (!sender) return;
  addAlert(transaction, {
    ...getAlertIdentity(userId, senderId, message.id),
    title: sender.gamerTag,
    body: formatPreview(message),
    subject: { conversationId: conversation.id },
    mentionedIds: [senderId],
  });
}

/** Updates one member's unread count and alert. Returns that member's new state. */
async function refreshMember(store, transaction, conversation, member) {
  const { userId, readAt, alertedMessageId } = member;
  const storedCounts = await transaction.getDocument('unreadCounts', userId);
  const senderId = conversation.memberIds.find((memberId) => memberId !== userId);
  const { latest, count } = await findUnread(store, {
    conversationId: conversation.id,
    senderId,
    readAt,
  });
  if (count !== (storedCounts?.byConversation[conversation.id] ?? 0)) {
    const byConversation = pickBy(
      { ...storedCounts?.byConversation, [conversation.id]: count },
      (value) => value > 0,
    );
    transaction.saveDocument('unreadCounts', { id: userId, byConversation });
  }
  if (!latest || latest.isDeleted || latest.id === alertedMessageId)
    return { readAt, alertedMessageId };
  await replaceAlert(transaction, conversation, member, latest);
  return { readAt, alertedMessageId: latest.id };
}

/**
 * Derives a direct conversation's preview, alerts and unread counts from its stored messages, so
 * the result doesn't depend on the order or number of calls. `readMarker` is `{ userId, readAt }`.
 */
export function refreshSummary(store, conversationId, readMarker) {
  return store.runOptimisticTransaction(async (transaction) => {
    const conversation = await transaction.getDocument('conversations', conversationId);
    if (conversation?.kind !== 'direct') return;
    const memberStates = {};
    for (const userId of conversation.memberIds) {
      const state = conversation.memberStates[userId] ?? INITIAL_MEMBER_STATE;
      const readAt =
        userId === readMarker?.userId ? Math.max(state.readAt, readMarker.readAt) : state.readAt;
      memberStates[userId] = await refreshMember(store, transaction, conversation, {
        ...state,
        userId,
        readAt,
      });
    }
    const [message] = await store.findDocuments(selectLatestMessage(conversationId));
    const { id, senderId, createdAt, isDeleted = false } = message;
    transaction.saveDocument('conversations', {
      ...conversation,
      memberStates,
      lastMessage: { id, senderId, createdAt, isDeleted, preview: formatPreview(message) },
      // Every refresh writes the conversation, so compare-and-set serializes them all.
      revision: conversation.revision + 1,
    });
  });
}
