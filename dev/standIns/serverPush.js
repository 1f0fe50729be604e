/** PushService for the emulators: stores each push in `notifications`. */
export function createPushStandIn(store) {
  return {
    send: (userId, kind, payload) =>
      store.mergeFields('notifications', store.generateId('notifications'), {
        userId,
        kind,
        payload,
        createdAt: Date.now(),
      }),
    purgeUser: (userId) =>
      store.deleteMatching({
        collection: 'notifications',
        where: [['payload.mentionedIds', 'array-contains', userId]],
      }),
  };
}
