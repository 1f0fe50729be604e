import union from 'lodash/union.js';
import without from 'lodash/without.js';

/** Maintains followLists/{followerId}: one read for Home, and the size that the rules limit. */
export function handleFollowWrite({ store }, { id, before, after }) {
  const { followerId, followeeId } = after ?? before;
  return store.runTransaction(async (transaction) => {
    const [follow, follower, list] = await Promise.all([
      transaction.getDocument('follows', id),
      transaction.getDocument('users', followerId),
      transaction.getDocument('followLists', followerId),
    ]);
    if (!follower) return;
    const followeeIds = follow
      ? union(list?.followeeIds, [followeeId])
      : without(list?.followeeIds, followeeId);
    transaction.saveDocument('followLists', { id: followerId, followeeIds });
  });
}
