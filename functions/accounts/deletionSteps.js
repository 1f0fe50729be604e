import chunk from 'lodash/chunk.js';
import { DELETED_GAMER_TAG } from '../../league/gamerTags.js';
import { WRITE_BATCH_SIZE } from '../store/documentStore.js';
import * as queries from '../store/queries.js';

const COLLECTIONS_KEYED_BY_USER = [
  'availabilitySlots',
  'calendars',
  'followLists',
  'joinLocks',
  'moderators',
  'notificationPrefs',
  'playerStats',
  'unreadCounts',
];

async function rewriteMatching(store, querySpec, rewriteDocument) {
  for (const ids of chunk(await store.findIds(querySpec), WRITE_BATCH_SIZE)) {
    await store.runTransaction(async (transaction) => {
      for (const document of await transaction.getDocuments(querySpec.collection, ids)) {
        if (document) transaction.saveDocument(querySpec.collection, rewriteDocument(document));
      }
    });
  }
}

/** Fixtures come first: confirming one can copy its gamer tags into a table. */
export async function anonymizeResults({ store }, userId) {
  await rewriteMatching(store, queries.selectPlayerFixtures(userId), (fixture) => ({
    ...fixture,
    [fixture.homeId === userId ? 'homeGamerTag' : 'awayGamerTag']: DELETED_GAMER_TAG,
  }));
  await rewriteMatching(store, queries.selectPlayerStandings(userId), (table) => ({
    ...table,
    rows: table.rows.map((row) =>
      row.userId === userId ? { ...row, gamerTag: DELETED_GAMER_TAG } : row,
    ),
  }));
}

export async function deletePersonalData({ store, push }, userId) {
  const querySpecs = [
    queries.selectPlayerMemberships(userId),
    queries.selectPlayerDevices(userId),
    queries.selectAlertsMentioning(userId),
    queries.selectFollowsBy(userId),
    queries.selectFollowsOf(userId),
    queries.selectBlocksBy(userId),
    queries.selectBlocksOf(userId),
    queries.selectAbuseReportsAbout(userId),
  ];
  await Promise.all(querySpecs.map((querySpec) => store.deleteMatching(querySpec)));
  await store.runTransaction((transaction) => {
    for (const collection of COLLECTIONS_KEYED_BY_USER)
      transaction.deleteDocument(collection, userId);
  });
  await push.purgeUser(userId);
}
