import { DocumentStore } from '../../functions/store/documentStore.js';

const MAX_ATTEMPTS = 5;
const CLOSED_TRANSACTION_DETAILS = 'Transaction is invalid or closed.';

/**
 * When a read times out on a lock, the SDK resends it in the closed transaction. It then retries
 * on Firestore's "transaction has expired", but not on the emulator's wording of that error.
 */
export class EmulatorStore extends DocumentStore {
  async runTransaction(operation) {
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      try {
        return await super.runTransaction(operation);
      } catch (error) {
        if (error.details !== CLOSED_TRANSACTION_DETAILS || attemptNumber === MAX_ATTEMPTS)
          throw error;
      }
    }
  }
}
