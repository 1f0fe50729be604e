import './disableMetadataLookup.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/createFunctions.js';
import { runDueWork } from '../../functions/jobs/dueWork.js';
import { getFunctionUrl } from '../emulatorConfig.js';
import { createMovableClock } from '../standIns/serverClock.js';
import { createPushStandIn } from '../standIns/serverPush.js';
import { EmulatorStore } from './emulatorStore.js';

const app = initializeApp();
const clock = createMovableClock('.clock-offset');
const store = new EmulatorStore(getFirestore(app), clock);
const backend = {
  store,
  clock,
  auth: getAuth(app),
  push: createPushStandIn(store),
  imageBaseUrl: getFunctionUrl('image', process.env.EXPO_PUBLIC_EMULATOR_HOST),
};

export const {
  api,
  saveImage,
  image,
  autoSchedule,
  onJobCreated,
  onMessageCreated,
  onAvailabilityWritten,
  onFollowWritten,
  onDeviceTokenWritten,
} = createFunctions(() => backend);

export const devTick = onRequest(async (request, response) => {
  const { errors } = await runDueWork(backend, { batchSize: Infinity });
  response.json({ errors: errors.map(String) });
});

export const devClock = onRequest((request, response) => {
  const instant = request.body?.now === null ? null : Date.parse(request.body?.now);
  if (Number.isNaN(instant)) {
    response
      .status(400)
      .json({ error: 'Expected a JSON body with "now": an ISO 8601 instant or null' });
    return;
  }
  clock.setNow(instant);
  response.json({ now: new Date(clock.getNow()).toISOString() });
});
