import { FieldValue } from 'firebase-admin/firestore';
import { RATE_LIMITS } from '../../league/limits.js';
import { assertRule } from '../../league/ruleViolation.js';
import { formatCount } from '../../league/text.js';
import { MINUTE_MS } from '../../league/time.js';

/** Counts one request. firestore.rules derives the same counter id for client writes. */
export async function recordRequest(store, { userId, bucket, now }) {
  const { windowMs } = RATE_LIMITS[bucket];
  const windowIndex = Math.floor(now / windowMs);
  const counterId = `${userId}_${bucket}_${windowIndex}`;
  await store.mergeFields('rateLimits', counterId, {
    count: FieldValue.increment(1),
    expiresAt: (windowIndex + 1) * windowMs,
  });
  return counterId;
}

/** Increments before reading, so concurrent requests can't exceed the limit and need no lock. */
export async function enforceRateLimit(store, request) {
  const counter = await store.getDocument('rateLimits', await recordRequest(store, request));
  const waitMinutes = Math.ceil((counter.expiresAt - request.now) / MINUTE_MS);
  assertRule(
    counter.count <= RATE_LIMITS[request.bucket].maxCount,
    `Too many attempts. Try again in ${formatCount(waitMinutes, 'minute')}.`,
    { code: 'resource-exhausted' },
  );
}
