import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { LIMITS, RATE_LIMITS } from '../../league/limits.js';
import { PLATFORMS } from '../../league/schemas/accounts.js';
import { CLIENT_DOCUMENTS } from './clientDocuments.js';
import { createRulesEnvironment, isAllowed } from './environment.js';

const { clients, resetDocuments } = await createRulesEnvironment('demo-rules-validation');

const AVAILABILITY = 'availabilitySlots/owner';
const DIRECT_MESSAGE = 'conversations/direct/messages/first';
const CHAT_MESSAGE = 'conversations/league/messages/first';

async function canCreate(path, { overrides, documents } = {}) {
  await resetDocuments(documents);
  return isAllowed(setDoc(doc(clients.owner, path), { ...CLIENT_DOCUMENTS[path], ...overrides }));
}

async function canUpdateProfile(fields) {
  await resetDocuments();
  return isAllowed(updateDoc(doc(clients.owner, 'users/owner'), fields));
}

/** Counters for the current window and the next, in case the test straddles the boundary. */
function createCounters(bucket, count) {
  const windowIndex = Math.floor(Date.now() / RATE_LIMITS[bucket].windowMs);
  return Object.fromEntries(
    [0, 1].map((offset) => [`rateLimits/owner_${bucket}_${windowIndex + offset}`, { count }]),
  );
}

// Each limit that the rules repeat from league/limits.js, with a write of a given size.
const BOUNDED_WRITES = {
  bio: [LIMITS.bioLength.max, (size) => canUpdateProfile({ bio: 'x'.repeat(size) })],
  inGameId: [LIMITS.inGameIdLength.max, (size) => canUpdateProfile({ inGameId: 'x'.repeat(size) })],
  streamUrl: [
    LIMITS.streamUrlLength,
    (size) => canUpdateProfile({ streamUrl: 'https://a.tv/'.padEnd(size, 'x') }),
  ],
  body: [
    LIMITS.messageLength.max,
    (size) => canCreate(DIRECT_MESSAGE, { overrides: { body: 'x'.repeat(size) } }),
  ],
  slots: [336, (size) => canCreate(AVAILABILITY, { overrides: { slots: Array(size).fill({}) } })],
  away: [
    LIMITS.awayRanges,
    (size) => canCreate(AVAILABILITY, { overrides: { away: Array(size).fill({}) } }),
  ],
  maxPerWeek: [
    LIMITS.maxPerWeek.max,
    (size) => canCreate(AVAILABILITY, { overrides: { maxPerWeek: size } }),
  ],
  breakMinutes: [
    LIMITS.breakMinutes.max,
    (size) => canCreate(AVAILABILITY, { overrides: { breakMinutes: size } }),
  ],
  follows: [
    LIMITS.followsPerPlayer,
    (size) =>
      canCreate('follows/owner_member', {
        documents: { 'followLists/owner': { followeeIds: Array(size - 1).fill('x') } },
      }),
  ],
  'message rate': [
    RATE_LIMITS.message.maxCount,
    (size) => canCreate(DIRECT_MESSAGE, { documents: createCounters('message', size - 1) }),
  ],
  'availability rate': [
    RATE_LIMITS.availability.maxCount,
    (size) => canCreate(AVAILABILITY, { documents: createCounters('availability', size - 1) }),
  ],
};

for (const [name, [limit, canWrite]] of Object.entries(BOUNDED_WRITES)) {
  test(`the limit of ${name} is ${limit}`, async () => {
    assert.deepEqual([await canWrite(limit), await canWrite(limit + 1)], [true, false]);
  });
}

for (const path of Object.keys(CLIENT_DOCUMENTS)) {
  test(`${path} refuses an unknown field`, async () => {
    assert.equal(await canCreate(path, { overrides: { role: 'admin' } }), false);
  });

  test(`${path} refuses an account without a profile`, async () => {
    assert.equal(await canCreate(path, { documents: { 'users/owner': null } }), false);
  });
}

const INVALID_FIELDS = [
  [AVAILABILITY, { userId: 'member' }],
  [AVAILABILITY, { slots: 'evenings' }],
  ['notificationPrefs/owner', { reminderMinutes: 45 }],
  ['notificationPrefs/owner', { results: 'no' }],
  ['deviceTokens/phone', { platform: 'fax' }],
  ['deviceTokens/phone', { token: '../path' }],
  ['follows/owner_member', { followeeId: 'outsider' }],
  ['follows/owner_owner', { ...CLIENT_DOCUMENTS['follows/owner_member'], followeeId: 'owner' }],
  [DIRECT_MESSAGE, { senderId: 'member' }],
  [DIRECT_MESSAGE, { body: '' }],
  [DIRECT_MESSAGE, { clientId: 'other' }],
  [DIRECT_MESSAGE, { conversationId: 'league' }],
  [DIRECT_MESSAGE, { createdAt: new Date(0) }],
];

for (const [path, overrides] of INVALID_FIELDS) {
  test(`${path} refuses ${JSON.stringify(overrides)}`, async () =>
    assert.equal(await canCreate(path, { overrides }), false));
}

for (const fields of [
  { gamerTag: 'Other' },
  { role: 'admin' },
  { timeZone: 'UTC' },
  { avatarUrl: 'https://a.tv' },
  { streamUrl: 'javascript:alert(1)' },
  { platform: 'Fax' },
]) {
  test(`a profile refuses ${JSON.stringify(fields)}`, async () =>
    assert.equal(await canUpdateProfile(fields), false));
}

for (const platform of PLATFORMS) {
  test(`a profile accepts the platform ${platform}`, async () =>
    assert.equal(await canUpdateProfile({ platform }), true));
}

for (const blockPath of ['blocks/member_owner', 'blocks/owner_member']) {
  test(`${blockPath} stops a direct message`, async () =>
    assert.equal(await canCreate(DIRECT_MESSAGE, { documents: { [blockPath]: {} } }), false));
}

const AFTER_REMOVAL = { 'conversations/league': { kind: 'tournament', memberIds: ['member'] } };

test('a removed member cannot post in the chat', async () => {
  assert.equal(await canCreate(CHAT_MESSAGE, { documents: AFTER_REMOVAL }), false);
});

test('a removed member cannot read the chat', async () => {
  await resetDocuments({ ...AFTER_REMOVAL, [CHAT_MESSAGE]: CLIENT_DOCUMENTS[CHAT_MESSAGE] });
  assert.equal(await isAllowed(getDoc(doc(clients.owner, CHAT_MESSAGE))), false);
});

test('only a moderator can list the operator’s abuse reports', async () => {
  await resetDocuments({ 'moderators/outsider': {} });
  const canList = (db) =>
    isAllowed(getDocs(query(collection(db, 'abuseReports'), where('tournamentId', '==', null))));
  assert.deepEqual([await canList(clients.outsider), await canList(clients.owner)], [true, false]);
});

test('a suspended account cannot post', async () => {
  assert.equal(
    await canCreate(CHAT_MESSAGE, { documents: { 'users/owner': { isSuspended: true } } }),
    false,
  );
});

for (const [role, expected] of [
  ['owner', true],
  ['outsider', false],
]) {
  test(`listening to member_owner before it exists is ${expected} for the ${role}`, async () => {
    await resetDocuments();
    assert.equal(
      await isAllowed(getDocs(collection(clients[role], 'conversations/member_owner/messages'))),
      expected,
    );
  });
}
