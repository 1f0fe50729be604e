import { deleteApp, initializeApp } from 'firebase/app';
import { createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { doc, getFirestore, serverTimestamp, setDoc } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { getRelationId } from '../../league/documentIds.js';
import { connectEmulators } from '../connectEmulators.js';
import { FIREBASE_CONFIG, LOOPBACK_HOST } from '../emulatorConfig.js';

/** Signs up a player who acts through the client SDK, under the same rules as the app. */
export async function signUpPlayer(login) {
  const app = initializeApp(FIREBASE_CONFIG, randomUUID());
  const client = { auth: getAuth(app), db: getFirestore(app), functions: getFunctions(app) };
  connectEmulators(client, LOOPBACK_HOST);
  const { user } = await createUserWithEmailAndPassword(client.auth, login.email, login.password);
  const callFunction = async (name, data) =>
    (await httpsCallable(client.functions, name)(data)).data;
  const writeDocument = (path, fields) => setDoc(doc(client.db, path), fields);

  const player = {
    ...login,
    id: user.uid,
    db: client.db,
    authUser: user,
    callFunction,
    callAction: (action, input) => callFunction('api', { action, ...input }),
    saveImage: async (bytes) =>
      (await callFunction('saveImage', { base64: bytes.toString('base64') })).imageId,
    saveAvailability: (slots) =>
      writeDocument(`availabilitySlots/${user.uid}`, { userId: user.uid, slots }),
    followPlayer: (followeeId) =>
      writeDocument(`follows/${getRelationId(user.uid, followeeId)}`, {
        followerId: user.uid,
        followeeId,
        createdAt: serverTimestamp(),
      }),
    sendMessage(conversationId, body) {
      const clientId = randomUUID();
      const message = {
        conversationId,
        clientId,
        senderId: user.uid,
        body,
        createdAt: serverTimestamp(),
      };
      return writeDocument(`conversations/${conversationId}/messages/${clientId}`, message);
    },
    close: () => deleteApp(app),
  };
  await player.callAction('createProfile', { gamerTag: login.gamerTag, timeZone: login.timeZone });
  return player;
}
