import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { LIMITS } from '../../league/limits.js';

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
    // The rules see this list only after its trigger, so a burst can pass them.
    if (followeeIds.length > LIMITS.followsPerPlayer) transaction.deleteDocument('follows', id);
    else transaction.saveDocument('followLists', { id: followerId, followeeIds });
  });
}
