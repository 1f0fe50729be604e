export const getMembershipId = (tournamentId, userId) => `${tournamentId}_${userId}`;

export const getDivisionId = (tournamentId, tier) => `${tournamentId}-${tier}`;

export const getStandingsId = (divisionId, seasonNumber) => `${divisionId}_${seasonNumber}`;

export const getMessagesPath = (conversationId) => `conversations/${conversationId}/messages`;

/** Identifies a directed relation: a follow or a block. */
export const getRelationId = (sourceId, targetId) => `${sourceId}_${targetId}`;

/** Identifies an unordered pair: a direct conversation or a head-to-head record. */
export const getPairId = (firstId, secondId) => [firstId, secondId].sort().join('_');

/** Division ids in tier order, top first. */
export function listDivisionIds({ id, divisionCount }) {
  return Array.from({ length: divisionCount }, (_, index) => getDivisionId(id, index + 1));
}

/** The other user in a pair id that includes `userId`. Undefined for any other id. */
export function getPartnerId(pairId, userId) {
  const userIds = pairId.split('_');
  return userIds.includes(userId) ? userIds.find((id) => id !== userId) : undefined;
}
