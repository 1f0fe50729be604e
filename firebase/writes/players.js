import { doc, serverTimestamp } from 'firebase/firestore';
import { getRelationId } from '../../league/documentIds';
import { LIMITS } from '../../league/limits';
import { commitOnline } from './commitOnline';

export function updateProfile({ db }, userId, fields) {
  return commitOnline(db, (transaction) => transaction.update(doc(db, 'users', userId), fields));
}

export function saveAvailability({ db }, userId, availability) {
  return commitOnline(
    db,
    (transaction) =>
      transaction.set(doc(db, 'availabilitySlots', userId), { ...availability, userId }),
    'You’ve saved your availability too often. Try again within the hour.',
  );
}

function writeRelation(transaction, reference, isPresent, fields) {
  if (isPresent) transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
  else transaction.delete(reference);
}

export function setFollowing({ db }, followerId, { followeeId, isFollowing }) {
  const reference = doc(db, 'follows', getRelationId(followerId, followeeId));
  return commitOnline(
    db,
    (transaction) => writeRelation(transaction, reference, isFollowing, { followerId, followeeId }),
    `You can follow up to ${LIMITS.followsPerPlayer} players.`,
  );
}

export function setBlocked({ db }, blockerId, { blockedId, isBlocked }) {
  const reference = doc(db, 'blocks', getRelationId(blockerId, blockedId));
  return commitOnline(db, (transaction) =>
    writeRelation(transaction, reference, isBlocked, { blockerId, blockedId }),
  );
}
