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
  collection: `conversations/${conversationId}/messages`,
  orderBy: [['createdAt', 'desc']],
});

export const selectUnreadCounts = (userId) => ({ collection: 'unreadCounts', id: userId });
export const selectBlocks = (userId) => ({
  collection: 'blocks',
  where: [['blockerId', '==', userId]],
});
export const selectModerator = (userId) => ({ collection: 'moderators', id: userId });

/** A null `tournamentId` selects the reports for the operator's moderators. */
export const selectAbuseReports = (tournamentId) => ({
  collection: 'abuseReports',
  where: [['tournamentId', '==', tournamentId]],
  orderBy: [['createdAt', 'asc']],
});
