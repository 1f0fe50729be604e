import { serverTimestamp } from 'firebase/firestore';

const createMessage = (conversationId) => ({
  conversationId,
  clientId: 'first',
  senderId: 'owner',
  body: 'Hello',
  createdAt: serverTimestamp(),
});

/** A valid document of "owner" for each path that a client may create. */
export const CLIENT_DOCUMENTS = {
  'availabilitySlots/owner': { userId: 'owner', slots: [{ weekday: 2, startMinute: 1200 }] },
  'notificationPrefs/owner': {
    userId: 'owner',
    fixtures: true,
    results: false,
    reminders: true,
    reminderMinutes: 15,
  },
  'deviceTokens/phone': {
    userId: 'owner',
    token: 'abc:123',
    platform: 'ios',
    updatedAt: serverTimestamp(),
  },
  'follows/owner_member': {
    followerId: 'owner',
    followeeId: 'member',
    createdAt: serverTimestamp(),
  },
  'blocks/owner_outsider': {
    blockerId: 'owner',
    blockedId: 'outsider',
    createdAt: serverTimestamp(),
  },
  'conversations/league/messages/first': createMessage('league'),
  'conversations/direct/messages/first': createMessage('direct'),
};
