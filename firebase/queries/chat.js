import { getMessagesPath } from '../../league/documentIds';

export const selectConversation = (conversationId) => ({
  collection: 'conversations',
  id: conversationId,
});

/** Ordering by `lastMessage` leaves out tournament chats and empty conversations. */
export const selectDirectConversations = (userId) => ({
  collection: 'conversations',
  where: [['memberIds', 'array-contains', userId]],
  orderBy: [['lastMessage.createdAt', 'desc']],
});

export const selectMessages = (conversationId) => ({
  collection: getMessagesPath(conversationId),
  orderBy: [['createdAt', 'desc']],
});

export const selectUnreadCounts = (userId) => ({ collection: 'unreadCounts', id: userId });
