import { hasAvailability } from '../../league/scheduling/availability.js';
import { recordRequest } from '../api/rateLimits.js';
import { selectPlayerMemberships } from '../store/queries.js';
import { schedulePlayers } from './booking.js';

/** Publishes whether the player has any slots. The slots themselves stay private. */
async function syncAvailabilityFlags(store, userId) {
  const membershipIds = await store.findIds(selectPlayerMemberships(userId));
  await store.runTransaction(async (transaction) => {
    const availability = await transaction.getDocument('availabilitySlots', userId);
    for (const membership of await transaction.getDocuments('memberships', membershipIds)) {
      if (membership)
        transaction.saveDocument('memberships', {
          ...membership,
          hasAvailability: hasAvailability(availability),
        });
    }
  });
}

/** Events repeat and arrive in any order, so every write is based on the stored document. */
export async function handleAvailabilityWrite(backend, { id: userId, before, after, occurredAt }) {
  await schedulePlayers(backend, [userId]);
  if (hasAvailability(before) !== hasAvailability(after))
    await syncAvailabilityFlags(backend.store, userId);
  await recordRequest(backend.store, { userId, bucket: 'availability', now: occurredAt });
}
