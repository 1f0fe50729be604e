import { getMessagesPath, getPairId, getRelationId } from '../../league/documentIds.js';
import { isAdmin } from '../../league/roles.js';
import { assertPermitted, assertRule, requireFound } from '../../league/ruleViolation.js';
import { messageIdSchema, userIdSchema } from '../../league/schemas/chat.js';
import { recordRequest } from '../api/rateLimits.js';
import { loadTournament } from '../tournaments/access.js';
import { getMessageAlertId, refreshSummary } from './conversationSummary.js';

export async function loadPlayer(store, userId) {
  return requireFound(await store.getDocument('users', userId), 'That player no longer exists.');
}

export async function loadReadableMessage(store, userId, { conversationId, messageId }) {
  const [conversation, message] = await Promise.all([
    store.getDocument('conversations', conversationId),
    store.getDocument(getMessagesPath(conversationId), messageId),
  ]);
  assertPermitted(conversation?.memberIds.includes(userId), 'You aren’t in this conversation.');
  return { conversation, message: requireFound(message, 'That message no longer exists.') };
}

/** Leaves a tombstone, so that a resend of the same clientId can't restore the text. */
export async function eraseMessage(store, { conversationId, messageId }, senderId) {
  await store.updateIfExists(getMessagesPath(conversationId), messageId, {
    body: '',
    isDeleted: true,
  });
  await refreshSummary(store, conversationId);
  const conversation = await store.getDocument('conversations', conversationId);
  if (conversation?.kind === 'direct')
    await store.deleteDocument(
      'alerts',
      getMessageAlertId(conversation, { id: messageId, senderId }),
    );
}

async function openConversation({ backend: { store }, user, input }) {
  assertRule(input.userId !== user.id, 'You can’t message yourself.', { code: 'invalid-argument' });
  await loadPlayer(store, input.userId);
  const id = getPairId(user.id, input.userId);
  await store.runOptimisticTransaction(async (transaction) => {
    if (await transaction.getDocument('conversations', id)) return;
    const blocks = await transaction.getDocuments('blocks', [
      getRelationId(user.id, input.userId),
      getRelationId(input.userId, user.id),
    ]);
    assertPermitted(!blocks.some(Boolean), 'You can’t message this player.');
    transaction.saveDocument('conversations', {
      id,
      kind: 'direct',
      tournamentId: null,
      memberIds: [user.id, input.userId].sort(),
      lastMessage: null,
      memberStates: {},
      revision: 0,
    });
  });
  return { conversationId: id };
}

async function markConversationRead({ backend: { store }, user, input }) {
  const { conversation, message } = await loadReadableMessage(store, user.id, input);
  await refreshSummary(store, conversation.id, { userId: user.id, readAt: message.createdAt });
  if (conversation.kind === 'direct' && message.senderId !== user.id) {
    await store.updateIfExists('alerts', getMessageAlertId(conversation, message), {
      isRead: true,
    });
  }
}

async function deleteMessage({ backend: { store }, user, input }) {
  const { conversation, message } = await loadReadableMessage(store, user.id, input);
  const isPermitted =
    message.senderId === user.id ||
    (conversation.kind === 'tournament' &&
      isAdmin(await loadTournament(store, conversation.id), user.id));
  assertPermitted(isPermitted, 'You can only delete your own messages.');
  await eraseMessage(store, input, message.senderId);
}

export async function handleMessageCreate({ store }, message) {
  await refreshSummary(store, message.conversationId);
  await recordRequest(store, {
    userId: message.senderId,
    bucket: 'message',
    now: message.createdAt,
  });
}

export const conversationActions = {
  openConversation: { schema: userIdSchema, rateLimit: 'contact', execute: openConversation },
  markConversationRead: { schema: messageIdSchema, execute: markConversationRead },
  deleteMessage: { schema: messageIdSchema, execute: deleteMessage },
};
