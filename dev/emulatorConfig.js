export const PROJECT_ID = 'demo-matchnight';

export const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, app: 8081 };

export const LOOPBACK_HOST = '127.0.0.1';

export function getFunctionUrl(name, host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1/${name}`;
}
