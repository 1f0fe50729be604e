import { createFirebaseClient } from '../firebase/client';
import { registerApp } from '../registerApp';
import { connectEmulators } from './connectEmulators';
import { FIREBASE_CONFIG, LOOPBACK_HOST, PORTS } from './emulatorConfig';
import { createPushStandIn } from './standIns/appPush';
import DemoSignIn from './standIns/DemoSignIn';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
const client = createFirebaseClient(FIREBASE_CONFIG);
connectEmulators(client, host);

registerApp({
  client,
  push: createPushStandIn(client),
  clock: { getNow: () => Date.now() },
  operator: {
    name: 'Demo Operator',
    supportEmail: 'support@matchnight.example',
    webUrl: `http://${host}:${PORTS.app}`,
  },
  SignInAccessory: DemoSignIn,
});
