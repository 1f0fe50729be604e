import { getGamerTagKey } from '../../league/gamerTags.js';
import { assertPermitted, assertRule } from '../../league/ruleViolation.js';
import {
  createProfileSchema,
  setAvatarSchema,
  timeZoneSchema,
} from '../../league/schemas/accounts.js';
import { toSearchKey } from '../../league/text.js';
import { wrapInTransaction } from '../api/wrapInTransaction.js';
import { getImageUrl, replaceImage } from '../images/attachments.js';

/** In a transaction, this read also serializes the caller against account deletion. */
export async function loadProfile(reader, userId) {
  const user = await reader.getDocument('users', userId);
  assertRule(user, 'Choose a gamer tag first.');
  assertPermitted(!user.isSuspended, 'This account is suspended. Contact support.');
  return user;
}

async function createProfile(transaction, { user: { id }, input: { gamerTag, timeZone } }) {
  const gamerTagKey = getGamerTagKey(gamerTag);
  const [deletion, existingUser, claim] = await Promise.all([
    transaction.getDocument('accountDeletions', id),
    transaction.getDocument('users', id),
    transaction.getDocument('gamerTags', gamerTagKey),
  ]);
  assertPermitted(!deletion, 'This account has been deleted.');
  if (claim?.userId === id) return;
  assertRule(!claim, 'Gamer tag taken', { code: 'already-exists', field: 'gamerTag' });
  assertRule(!existingUser, 'This account already has a gamer tag.', { code: 'already-exists' });

  transaction.saveDocument('gamerTags', { id: gamerTagKey, userId: id });
  transaction.saveDocument('calendars', { id, timeZone, bookings: [] });
  transaction.saveDocument('users', {
    id,
    authSubject: id,
    gamerTag,
    searchKey: toSearchKey(gamerTag),
    timeZone,
    avatarImageId: null,
    avatarUrl: null,
    bio: '',
    streamUrl: null,
    platform: null,
    inGameId: null,
    createdAt: transaction.now,
  });
}

async function setTimeZone(transaction, { user: { id }, input: { timeZone } }) {
  const [user, calendar] = await Promise.all([
    loadProfile(transaction, id),
    transaction.getDocument('calendars', id),
  ]);
  transaction.saveDocument('users', { ...user, timeZone });
  transaction.saveDocument('calendars', { ...calendar, timeZone });
  transaction.enqueueTask('schedulePlayers', [id]);
}

async function setAvatar(transaction, { backend, user: { id }, input: { imageId } }) {
  const user = await loadProfile(transaction, id);
  await replaceImage(transaction, {
    previousImageId: user.avatarImageId,
    imageId,
    userId: id,
    usage: `avatar:${id}`,
  });
  transaction.saveDocument('users', {
    ...user,
    avatarImageId: imageId,
    avatarUrl: getImageUrl(backend, imageId),
  });
}

export const profileActions = {
  createProfile: {
    schema: createProfileSchema,
    requiresProfile: false,
    execute: wrapInTransaction(createProfile),
  },
  setTimeZone: {
    schema: timeZoneSchema,
    rateLimit: 'availability',
    execute: wrapInTransaction(setTimeZone),
  },
  setAvatar: { schema: setAvatarSchema, execute: wrapInTransaction(setAvatar) },
};
