import { decodeInstants, encodeFilter } from '../../league/instants.js';

const updateTimesByDocument = new WeakMap();

/** The stored version that `document` was decoded from, if it came from decodeSnapshot. */
export const getUpdateTime = (document) => updateTimesByDocument.get(document);

export function decodeSnapshot(snapshot) {
  if (!snapshot.exists) return null;
  const document = { ...decodeInstants(snapshot.data()), id: snapshot.id };
  updateTimesByDocument.set(document, snapshot.updateTime);
  return document;
}

/** Reads plain `{ id, ...fields }` documents through `source`: Firestore or one of its transactions. */
export class DocumentReader {
  constructor(db, source) {
    this.db = db;
    this.source = source;
  }

  getReference(collection, id) {
    return this.db.collection(collection).doc(id);
  }

  generateId(collection) {
    return this.db.collection(collection).doc().id;
  }

  buildQuery({ collection, where = [], orderBy = [], limit, fields }) {
    let query = this.db.collection(collection);
    for (const filter of where) query = query.where(...encodeFilter(filter));
    for (const order of orderBy) query = query.orderBy(...order);
    if (fields) query = query.select(...fields);
    return limit ? query.limit(limit) : query;
  }

  readSnapshot(snapshot) {
    return decodeSnapshot(snapshot);
  }

  /** Returns null for a missing document. */
  async getDocument(collection, id) {
    const [document] = await this.getDocuments(collection, [id]);
    return document;
  }

  async getDocuments(collection, ids) {
    if (ids.length === 0) return [];
    const snapshots = await this.source.getAll(
      ...ids.map((id) => this.getReference(collection, id)),
    );
    return snapshots.map((snapshot) => this.readSnapshot(snapshot));
  }

  async findDocuments(querySpec) {
    const { docs } = await this.runQuery(this.buildQuery(querySpec));
    return docs.map((snapshot) => this.readSnapshot(snapshot));
  }

  runQuery(query) {
    return this.source === this.db ? query.get() : this.source.get(query);
  }
}
