import { selectPlayer } from '../queries/players';
import { subscribeToData } from '../reads';
import { sendMessage } from '../writes/messages';
import { createAccountStorage } from './accountStorage';
import { LiveStore } from './liveStore';
import { MessageQueue } from './messageQueue';

/** Everything that the app holds for one signed-in account. Nothing is shared between accounts. */
export function openAccount(client, { userId, email }) {
  const storage = createAccountStorage(userId);
  const liveStore = new LiveStore({
    subscribeToData: (spec, onData, onError) => subscribeToData(client, spec, onData, onError),
    storage,
    profileSpec: selectPlayer(userId),
  });
  const messageQueue = new MessageQueue({
    storage,
    sendMessage: (message) => sendMessage(client, message),
  });

  function close() {
    storage.close();
    liveStore.dispose();
    messageQueue.dispose();
  }
  return { userId, email, liveStore, messageQueue, draftsByConversation: new Map(), close };
}
