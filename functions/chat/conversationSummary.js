import pickBy from 'lodash/pickBy.js';
import truncate from 'lodash/truncate.js';
import { addAlert, getAlertId } from '../alerts/addAlert.js';
import { selectLatestMessage, selectMessagesSince } from '../store/queries.js';

const PREVIEW_LENGTH = 120;

const getOtherMemberId = (conversation, userId) =>
  conversation.memberIds.find((id) => id !== userId);

function identifyAlert(conversation, message) {
  return {
    kind: 'message',
    eventKey: `${message.senderId}_${message.id}`,
    userId: getOtherMemberId(conversation, message.senderId),
  };
}

export const getMessageAlertId = (conversation, message) =>
  getAlertId(identifyAlert(conversation, message));

/** A conversation has at most one alert: the one for its latest message. */
function replaceAlert(transaction, conversation, message, sender) {
  if (conversation.lastMessage) {
    transaction.deleteDocument('alerts', getMessageAlertId(conversation, conversation.lastMessage));
  }
  const alertIdentity = identifyAlert(conversation, message);
  const isRead = conversation.readMarkers[alertIdentity.userId]?.readAt >= message.createdAt;
  if (message.isDeleted || isRead || !sender) return;
  addAlert(transaction, {
    ...alertIdentity,
    title: sender.gamerTag,
    body: message.preview,
    subject: { conversationId: conversation.id },
    mentionedIds: [message.senderId],
  });
}

async function recountUnread(store, transaction, conversation, userId) {
  const stored = await transaction.getDocument('unreadCounts', userId);
  // Stored timestamps have microseconds; readAt is rounded down to a millisecond.
  const sinceAt = (conversation.readMarkers[userId]?.readAt ?? 0) + 1;
  const count = await store.countDocuments(
    selectMessagesSince(conversation.id, getOtherMemberId(conversation, userId), sinceAt),
  );
  const byConversation = pickBy(
    { ...stored?.byConversation, [conversation.id]: count },
    (value) => value > 0,
  );
  transaction.saveDocument('unreadCounts', { id: userId, byConversation });
}

function advanceReadMarker(readMarkers, { userId, readAt }) {
  return {
    ...readMarkers,
    [userId]: { readAt: Math.max(readAt, readMarkers[userId]?.readAt ?? 0) },
  };
}

/**
 * Derives a direct conversation's preview, alert and unread counts from its stored messages, so
 * the result doesn't depend on the order or number of calls. `readMarker` is `{ userId, readAt }`.
 */
export function refreshSummary(store, conversationId, readMarker) {
  return store.runOptimisticTransaction(async (transaction) => {
    const stored = await transaction.getDocument('conversations', conversationId);
    if (stored?.kind !== 'direct') return;
    const [[{ id, senderId, body, createdAt, isDeleted = false }], members] = await Promise.all([
      store.findDocuments(selectLatestMessage(conversationId)),
      store.getDocuments('users', stored.memberIds),
    ]);
    const lastMessage = {
      id,
      senderId,
      createdAt,
      isDeleted,
      preview: truncate(body, { length: PREVIEW_LENGTH, omission: '…' }),
    };
    const conversation = transaction.saveDocument('conversations', {
      ...stored,
      lastMessage,
      readMarkers: readMarker
        ? advanceReadMarker(stored.readMarkers, readMarker)
        : stored.readMarkers,
      // Every refresh writes the conversation, so compare-and-set serializes them all.
      revision: stored.revision + 1,
    });
    if (id !== stored.lastMessage?.id || isDeleted) {
      replaceAlert(
        transaction,
        stored,
        lastMessage,
        members.find((member) => member?.id === senderId),
      );
    }
    await Promise.all(
      members
        .filter(Boolean)
        .map((member) => recountUnread(store, transaction, conversation, member.id)),
    );
  });
}
