import { GrpcStatus } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { encodeInstants } from '../../league/instants.js';
import { DocumentReader } from './documentReader.js';
import { Transaction } from './transaction.js';

// The SDK's backoff over 8 attempts stays within a callable's 70-second timeout.
const MAX_TRANSACTION_ATTEMPTS = 8;
const MAX_OPTIMISTIC_ATTEMPTS = 20;
const WRITE_CONFLICT_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Documents per commit in bulk work: far below Firestore's 10 MiB, index entries included. */
export const WRITE_BATCH_SIZE = 400;

export class DocumentStore extends DocumentReader {
  constructor(db, clock) {
    super(db, db);
    this.clock = clock;
  }

  /** Serializable: no document that `operation` reads can change before the commit. */
  runTransaction(operation) {
    const runAttempt = async (firestoreTransaction) => {
      const transaction = new Transaction(this.db, firestoreTransaction, this.clock.getNow());
      const result = await operation(transaction);
      transaction.flushWrites(firestoreTransaction);
      return result;
    };
    return this.db.runTransaction(runAttempt, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
  }

  /**
   * Compare-and-set: takes no locks, and retries if a document that `operation` writes has changed
   * since it was read. For bursts on one document, where locking transactions would deadlock.
   */
  async runOptimisticTransaction(operation, attemptNumber = 1) {
    const transaction = new Transaction(this.db, this.db, this.clock.getNow());
    const result = await operation(transaction);
    const batch = this.db.batch();
    transaction.flushWrites(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!WRITE_CONFLICT_CODES.includes(error.code) || attemptNumber === MAX_OPTIMISTIC_ATTEMPTS)
        throw error;
      return this.runOptimisticTransaction(operation, attemptNumber + 1);
    }
  }

  async findIds(querySpec) {
    return (await this.findDocuments({ ...querySpec, fields: [] })).map((document) => document.id);
  }

  async countDocuments(querySpec) {
    const snapshot = await this.buildQuery(querySpec).count().get();
    return snapshot.data().count;
  }

  async mergeFields(collection, id, fields) {
    await this.getReference(collection, id).set(encodeInstants(fields), { merge: true });
  }

  async updateIfExists(collection, id, fields) {
    try {
      await this.getReference(collection, id).update(encodeInstants(fields));
    } catch (error) {
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    }
  }

  async deleteDocument(collection, id) {
    await this.getReference(collection, id).delete();
  }

  async deleteMatching(querySpec) {
    for (const ids of chunk(await this.findIds(querySpec), WRITE_BATCH_SIZE)) {
      const batch = this.db.batch();
      for (const id of ids) batch.delete(this.getReference(querySpec.collection, id));
      await batch.commit();
    }
  }
}
