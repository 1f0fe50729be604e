import { isDeepStrictEqual } from 'node:util';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { encodeInstants } from '../../league/instants.js';
import { decodeSnapshot, DocumentReader, getUpdateTime } from './documentReader.js';

/**
 * A unit of work. Reads are cached and see earlier saves; writes are buffered until commit, so
 * reads and saves may interleave. A query does not see documents created in the same transaction.
 */
export class Transaction extends DocumentReader {
  #entriesByPath = new Map();
  #merges = [];
  #taskIdsByType = {};

  constructor(db, source, now) {
    super(db, source);
    this.now = now;
  }

  readSnapshot(snapshot) {
    const { path } = snapshot.ref;
    if (!this.#entriesByPath.has(path)) {
      const document = decodeSnapshot(snapshot);
      this.#entriesByPath.set(path, {
        original: document,
        current: document,
      });
    }
    return this.#entriesByPath.get(path).current;
  }

  async getDocuments(collection, ids) {
    const paths = ids.map((id) => `${collection}/${id}`);
    await this.prefetch(paths);
    return paths.map((path) => this.#entriesByPath.get(path).current);
  }

  /** Reads documents of any collections into the cache, in one round trip. */
  async prefetch(paths) {
    const references = [...new Set(paths)]
      .filter((path) => !this.#entriesByPath.has(path))
      .map((path) => this.db.doc(path));
    if (references.length === 0) return;
    for (const snapshot of await this.source.getAll(...references)) this.readSnapshot(snapshot);
  }

  /** Caches documents read before this transaction. The commit fails if it writes one that has changed. */
  reuseDocuments(collection, documents) {
    for (const document of documents.filter(getUpdateTime)) {
      this.#entriesByPath.set(`${collection}/${document.id}`, {
        original: document,
        current: document,
      });
    }
  }

  /** Stores the whole `document`. If it was read first, only its changed fields are written. */
  saveDocument(collection, document) {
    this.#setCurrent(`${collection}/${document.id}`, document);
    return document;
  }

  deleteDocument(collection, id) {
    this.#setCurrent(`${collection}/${id}`, null);
  }

  /** A write without a read, for field transforms such as increments. */
  mergeFields(collection, id, fields) {
    this.#merges.push({ reference: this.getReference(collection, id), fields });
  }

  /** Stores follow-up work atomically with this transaction. Types are in jobs/tasks.js. */
  enqueueTask(type, ids) {
    for (const id of ids) (this.#taskIdsByType[type] ??= new Set()).add(id);
  }

  /** `writer` is a Firestore transaction or write batch. */
  flushWrites(writer) {
    if (Object.keys(this.#taskIdsByType).length > 0) {
      const tasks = mapValues(this.#taskIdsByType, (ids) => [...ids]);
      this.saveDocument('jobs', { id: this.generateId('jobs'), tasks, dueAt: this.now });
    }
    for (const [path, entry] of this.#entriesByPath) writeEntry(writer, this.db.doc(path), entry);
    for (const { reference, fields } of this.#merges) {
      writer.set(reference, encodeInstants(fields), { merge: true });
    }
  }

  #setCurrent(path, current) {
    this.#entriesByPath.set(path, { ...this.#entriesByPath.get(path), current });
  }
}

/** `original` is undefined for a document that was not read, and null for one read as missing. */
function writeEntry(writer, reference, { original, current }) {
  if (current === original) return;
  if (current === null) {
    writer.delete(reference);
    return;
  }
  const changedFields = encodeInstants(
    pickBy(
      current,
      (value, field) => field !== 'id' && !isDeepStrictEqual(value, original?.[field]),
    ),
  );
  if (original === undefined) writer.set(reference, changedFields);
  else if (original === null) writer.create(reference, changedFields);
  else if (Object.keys(changedFields).length > 0)
    writer.update(reference, changedFields, { lastUpdateTime: getUpdateTime(original) });
}
