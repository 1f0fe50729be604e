import { getPairId, getRelationId } from '../../league/documentIds';

const MAX_SEARCH_RESULTS = 20;
const MAX_CODE_POINT = '\u{10ffff}';

export const selectPlayer = (userId) => ({ collection: 'users', id: userId });
export const selectGamerTag = (gamerTagKey) => ({ collection: 'gamerTags', id: gamerTagKey });
export const selectAvailability = (userId) => ({ collection: 'availabilitySlots', id: userId });
export const selectPlayerStats = (userId) => ({ collection: 'playerStats', id: userId });
export const selectHeadToHead = (userId, otherId) => ({
  collection: 'headToHead',
  id: getPairId(userId, otherId),
});
export const selectFollowList = (userId) => ({ collection: 'followLists', id: userId });
export const selectFollow = (userId, followeeId) => ({
  collection: 'follows',
  id: getRelationId(userId, followeeId),
});

const selectFollowsWhere = (field, userId) => ({
  collection: 'follows',
  where: [[field, '==', userId]],
  orderBy: [['createdAt', 'desc']],
});

export const selectFollowers = (userId) => selectFollowsWhere('followeeId', userId);
export const selectFollowing = (userId) => selectFollowsWhere('followerId', userId);

export const selectPlayersByPrefix = (searchKey) => ({
  collection: 'users',
  where: [
    ['searchKey', '>=', searchKey],
    ['searchKey', '<', searchKey + MAX_CODE_POINT],
  ],
  orderBy: [['searchKey', 'asc']],
  limit: MAX_SEARCH_RESULTS,
});
