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
