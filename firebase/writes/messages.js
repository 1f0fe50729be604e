import { doc, serverTimestamp } from 'firebase/firestore';
import { getPartnerId } from '../../league/documentIds';
import { callAction } from '../actions';
import { isPermissionDenied } from '../errors';
import { commitOnline } from './commitOnline';

const checkExists = (db, reference) =>
  commitOnline(db, async (transaction) => (await transaction.get(reference)).exists());

/** Resolves once the message is stored, whether by this call or an earlier one. */
export async function sendMessage(client, { conversationId, clientId, senderId, body }) {
  const { db } = client;
  const reference = doc(db, 'conversations', conversationId, 'messages', clientId);
  const createMessage = () =>
    commitOnline(db, (transaction) =>
      transaction.set(reference, {
        conversationId,
        clientId,
        senderId,
        body,
        createdAt: serverTimestamp(),
      }),
    );
  try {
    await createMessage();
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    // Messages are immutable, so the rules also deny a resend of one that arrived.
    if (await checkExists(db, reference)) return;
    // A direct conversation that was started offline doesn't exist yet.
    const partnerId = getPartnerId(conversationId, senderId);
    if (!partnerId) throw error;
    await callAction(client, 'openConversation', { userId: partnerId });
    await createMessage();
  }
}
