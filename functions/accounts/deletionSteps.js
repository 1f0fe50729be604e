import chunk from 'lodash/chunk.js';
import { getMembershipId } from '../../league/documentIds.js';
import { DELETED_GAMER_TAG } from '../../league/gamerTags.js';
import { isOwner } from '../../league/roles.js';
import { chooseSuccessor } from '../../league/roster.js';
import { endMembership, transferOwnership } from '../roster/memberships.js';
import { finishTournament } from '../seasons/transitions.js';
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

async function replaceOwner(transaction, tournament) {
  const otherIds = tournament.memberIds.filter((userId) => userId !== tournament.ownerId);
  const memberships = await transaction.getDocuments(
    'memberships',
    otherIds.map((userId) => getMembershipId(tournament.id, userId)),
  );
  const successor = chooseSuccessor(memberships);
  return successor
    ? transferOwnership(transaction, tournament, successor.userId)
    : finishTournament(transaction, tournament);
}

async function deleteMembership(transaction, membershipId) {
  const membership = await transaction.getDocument('memberships', membershipId);
  if (membership?.active) {
    const stored = await transaction.getDocument('tournaments', membership.tournamentId);
    const tournament = isOwner(stored, membership.userId)
      ? await replaceOwner(transaction, stored)
      : stored;
    await endMembership(transaction, tournament, membership.userId, 'left');
  }
  transaction.deleteDocument('memberships', membershipId);
}

export async function leaveAllTournaments({ store }, userId) {
  for (const membershipId of await store.findIds(queries.selectPlayerMemberships(userId))) {
    await store.runTransaction((transaction) => deleteMembership(transaction, membershipId));
  }
}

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
