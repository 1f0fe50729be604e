import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

export function createFirebaseClient(config) {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** On a phone the SDK can't see the network return, and would wait out its backoff. */
export async function reconnectFirestore({ db }) {
  await disableNetwork(db);
  await enableNetwork(db);
}
