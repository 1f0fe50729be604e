import { getGamerTagKey } from '../../league/gamerTags.js';
import { assertRule } from '../../league/ruleViolation.js';
import { emptySchema } from '../../league/schemas/accounts.js';
import { MINUTE_MS } from '../../league/time.js';
import { deleteImage } from '../images/attachments.js';
import { leaveAllTournaments } from '../roster/accountExit.js';
import { anonymizeResults, deletePersonalData } from './deletionSteps.js';

const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

async function markForDeletion(transaction, userId) {
  const [marker, user] = await Promise.all([
    transaction.getDocument('accountDeletions', userId),
    transaction.getDocument('users', userId),
  ]);
  if (!marker) transaction.saveDocument('accountDeletions', { id: userId, dueAt: transaction.now });
  if (!user) return;
  // Actions and client writes require a profile, so the account can create nothing from here on.
  transaction.deleteDocument('users', userId);
  transaction.deleteDocument('gamerTags', getGamerTagKey(user.gamerTag));
  if (user.avatarImageId) deleteImage(transaction, user.avatarImageId);
}

async function deleteAuthAccount(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Every step is idempotent. The marker stays due until the last one, so a failure is resumed. */
export async function completeDeletion(backend, userId) {
  await leaveAllTournaments(backend, userId);
  await anonymizeResults(backend, userId);
  await deletePersonalData(backend, userId);
  await deleteAuthAccount(backend.auth, userId);
  await backend.store.mergeFields('accountDeletions', userId, { dueAt: null });
}

async function deleteAccount({ backend, user, token }) {
  // auth_time comes from Firebase Authentication, so it is compared with the system clock.
  const signInAgeMs = Date.now() - token.auth_time * 1000;
  assertRule(
    signInAgeMs <= MAX_SIGN_IN_AGE_MS,
    'Enter your password again to delete your account.',
  );
  await backend.store.runTransaction((transaction) => markForDeletion(transaction, user.id));
  await completeDeletion(backend, user.id);
}

export const deletionActions = {
  deleteAccount: { schema: emptySchema, requiresProfile: false, execute: deleteAccount },
};
