import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/emulatorConfig.js';

const PRODUCT_RULES = readFileSync('firestore.rules', 'utf8');
const DENY_ALL_RULES = 'service cloud.firestore { match /{path=**} { allow read: if false; } }';

function loadRules(rules) {
  return initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
}

/**
 * Deletes every document and ends every listener. The emulator re-evaluates a closed page's
 * listeners on each later write, until the rules deny them.
 */
export async function resetFirestore() {
  const environment = await loadRules(DENY_ALL_RULES);
  await environment.clearFirestore();
  await loadRules(PRODUCT_RULES);
}
