import { doc, serverTimestamp } from 'firebase/firestore';
import { isPermissionDenied } from '../errors';
import { commitOnline } from './commitOnline';

/** Resolves once the message is stored, whether by this call or an earlier one. */
export async function sendMessage({ db }, { conversationId, clientId, senderId, body }) {
  const reference = doc(db, 'conversations', conversationId, 'messages', clientId);
  try {
    await commitOnline(db, (transaction) =>
      transaction.set(reference, {
        conversationId,
        clientId,
        senderId,
        body,
        createdAt: serverTimestamp(),
      }),
    );
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    // Messages are immutable, so the rules also deny a resend of one that arrived.
    await commitOnline(db, async (transaction) => {
      if (!(await transaction.get(reference)).exists()) throw error;
    });
  }
}
