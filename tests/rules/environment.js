import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorConfig.js';

// "owner" owns every personal document and the tournament; "member" shares it and a conversation.
export const BASE_DOCUMENTS = {
  'users/owner': { gamerTag: 'Owner', bio: '', streamUrl: null, platform: null, inGameId: null },
  'users/member': { gamerTag: 'Member' },
  'users/outsider': { gamerTag: 'Outsider' },
  'tournaments/league': { ownerId: 'owner', adminIds: ['owner'], memberIds: ['owner', 'member'] },
  'conversations/league': { kind: 'tournament', memberIds: ['owner', 'member'] },
  'conversations/direct': { kind: 'direct', memberIds: ['member', 'owner'] },
};

export async function createRulesEnvironment(projectId) {
  setLogLevel('silent');
  const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
  after(() => environment.cleanup());

  const clients = { signedOut: environment.unauthenticatedContext().firestore() };
  for (const userId of ['owner', 'member', 'outsider'])
    clients[userId] = environment.authenticatedContext(userId).firestore();

  /** Replaces the database with BASE_DOCUMENTS and `documents`. A null value omits that path. */
  async function resetDocuments(documents) {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const [path, fields] of Object.entries({ ...BASE_DOCUMENTS, ...documents })) {
        if (fields) batch.set(doc(db, path), fields);
      }
      return batch.commit();
    });
  }
  return { clients, resetDocuments };
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
