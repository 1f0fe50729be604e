import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PORTS } from './emulatorConfig.js';

export function connectEmulators({ auth, db, functions }, host) {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
