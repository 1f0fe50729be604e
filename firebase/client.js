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

/** Resets the SDK's backoff. React Native gives it no online event. */
export async function reconnectFirestore({ db }) {
  await disableNetwork(db);
  await enableNetwork(db);
}
