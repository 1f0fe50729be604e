import { runTransaction } from 'firebase/firestore';
import { RuleViolation } from '../../league/ruleViolation';
import { isPermissionDenied } from '../errors';

/**
 * Commits through a transaction because, unlike setDoc, it fails offline and is never queued.
 * `deniedMessage` explains a refusal by the security rules.
 */
export async function commitOnline(db, addWrites, deniedMessage = 'That change isn’t allowed.') {
  try {
    return await runTransaction(db, async (transaction) => addWrites(transaction), {
      maxAttempts: 1,
    });
  } catch (error) {
    throw isPermissionDenied(error)
      ? new RuleViolation(deniedMessage, { code: error.code })
      : error;
  }
}
