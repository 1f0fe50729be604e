import { createHash } from 'node:crypto';

/** A short id that is a function of `parts`. Hashing avoids sequential ids, which Firestore shards poorly. */
export function deriveId(...parts) {
  return createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 24);
}
