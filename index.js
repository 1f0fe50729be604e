import { createFirebaseClient } from './firebase/client';
import { registerApp } from './registerApp';
import { createPushService } from './services/pushService';
import { readSettings } from './services/settings';

const { firebaseConfig, operator } = readSettings();
const client = createFirebaseClient(firebaseConfig);

registerApp({
  client,
  operator,
  push: createPushService(client),
  clock: { getNow: () => Date.now() },
});
