import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { CLIENT_DOCUMENTS } from './clientDocuments.js';
import { BASE_DOCUMENTS, createRulesEnvironment, isAllowed } from './environment.js';

const { clients, resetDocuments } = await createRulesEnvironment('demo-rules-access');

const OWNER = ['owner'];
const MEMBERS = ['member', 'owner'];
const SIGNED_IN = ['outsider', 'member', 'owner'];

// The owner is last, so that an allowed write can't affect the other roles' attempts.
const EVERYONE = ['signedOut', ...SIGNED_IN];

const PUBLIC = { get: SIGNED_IN, list: SIGNED_IN };
const SERVER_ONLY = {};

/** The roles allowed each operation. An operation that is not listed is denied to everyone. */
const ACCESS_BY_PATH = {
  'users/owner': { ...PUBLIC, update: OWNER, change: { bio: 'Hello' } },
  'gamerTags/owner': { get: EVERYONE },
  'tournaments/league': PUBLIC,
  'divisions/league-1': PUBLIC,
  'memberships/league_owner': PUBLIC,
  'fixtures/first': PUBLIC,
  'resultEvidence/first': PUBLIC,
  'standings/league-1_1': PUBLIC,
  'playerStats/owner': PUBLIC,
  'headToHead/member_owner': PUBLIC,
  'joinCodes/ABC234': { get: MEMBERS },
  'availabilitySlots/owner': { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  'notificationPrefs/owner': { get: OWNER, create: OWNER, update: OWNER },
  'deviceTokens/phone': { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  'follows/owner_member': { ...PUBLIC, create: OWNER, delete: OWNER },
  'blocks/owner_outsider': { get: OWNER, create: OWNER, delete: OWNER },
  'conversations/league': { get: MEMBERS },
  'conversations/direct': { get: MEMBERS },
  'conversations/league/messages/first': { get: MEMBERS, list: MEMBERS, create: OWNER },
  'conversations/direct/messages/first': { get: MEMBERS, list: MEMBERS, create: OWNER },
  'alerts/first': { get: OWNER, update: OWNER, change: { isRead: true } },
  'notifications/first': { get: OWNER },
  'followLists/owner': { get: OWNER },
  'unreadCounts/owner': { get: OWNER },
  'moderators/owner': { get: OWNER },
  'abuseReports/first': { get: OWNER },
  'accountDeletions/owner': SERVER_ONLY,
  'calendars/owner': SERVER_ONLY,
  'evidenceHashes/first': SERVER_ONLY,
  'images/first': SERVER_ONLY,
  'imageFiles/first_full': SERVER_ONLY,
  'jobs/first': SERVER_ONLY,
  'joinLocks/owner': SERVER_ONLY,
  'pushReceipts/first': SERVER_ONLY,
  'rateLimits/owner_join_1': SERVER_ONLY,
  'resultLists/league-1_1': SERVER_ONLY,
  'tournamentInternals/league': SERVER_ONLY,
};

for (const [path, access] of Object.entries(ACCESS_BY_PATH)) {
  const fields = CLIENT_DOCUMENTS[path] ??
    BASE_DOCUMENTS[path] ?? { userId: 'owner', tournamentId: 'league' };
  const operations = {
    get: (db) => getDoc(doc(db, path)),
    list: (db) => getDocs(collection(db, doc(db, path).parent.path)),
    create: (db) => setDoc(doc(db, path), fields),
    update: (db) =>
      updateDoc(doc(db, path), access.change ?? CLIENT_DOCUMENTS[path] ?? { role: 'admin' }),
    delete: (db) => deleteDoc(doc(db, path)),
  };
  for (const [name, runOperation] of Object.entries(operations)) {
    const expectedRoles = access[name] ?? [];
    test(`${name} ${path} is allowed to ${expectedRoles.join(', ') || 'nobody'}`, async () => {
      await resetDocuments({ [path]: name === 'create' ? null : fields });
      const allowedRoles = [];
      for (const role of EVERYONE) {
        if (await isAllowed(runOperation(clients[role]))) allowedRoles.push(role);
      }
      assert.deepEqual(allowedRoles, expectedRoles);
    });
  }
}
