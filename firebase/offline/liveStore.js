import maxBy from 'lodash/maxBy';
import { LiveQuery } from './liveQuery';
import { createMirror } from './mirror';
import { Observable } from './observable';

// Sized to stay well inside the 6 MB that AsyncStorage has on Android.
const MAX_MIRRORED_LISTS = 120;
const MAX_MIRRORED_DOCUMENTS = 150;

/**
 * One account's live queries, shared by spec. Its own state is whether the data is stale: a
 * listener has failed, or the listener on `profileSpec` has lost the server.
 */
export class LiveStore extends Observable {
  queriesByKey = new Map();
  mirrorsByName = {};
  staleKeys = new Set();

  constructor({ subscribeToData, storage, profileSpec }) {
    super(false);
    Object.assign(this, { subscribeToData, storage, profileKey: JSON.stringify(profileSpec) });
  }

  getQuery(spec) {
    const key = JSON.stringify(spec);
    if (!this.queriesByKey.has(key)) this.queriesByKey.set(key, this.createQuery(key, spec));
    return this.queriesByKey.get(key);
  }

  /** Mirrors evict separately, so that browsing players can't displace the profile or a table. */
  getMirror(key, spec) {
    const documentMirrorName = key === this.profileKey ? 'profile' : spec.collection;
    const [name, maxEntries] = spec.id
      ? [documentMirrorName, MAX_MIRRORED_DOCUMENTS]
      : ['lists', MAX_MIRRORED_LISTS];
    this.mirrorsByName[name] ??= createMirror(this.storage, name, maxEntries);
    return this.mirrorsByName[name];
  }

  /** Every size of a paged list keeps one entry, its first page, up to date. */
  getMirrorEntry(key, { limit, pageSize, ...spec }) {
    const entry = this.getMirror(key, spec).getEntry(
      spec.mirrorKey ?? JSON.stringify({ ...spec, limit: pageSize ?? limit }),
    );
    const isLaterPage = limit > pageSize;
    return isLaterPage
      ? {
          ...entry,
          read: async () => undefined,
          write: ({ data, syncedAt }) => entry.write({ data: data.slice(0, pageSize), syncedAt }),
        }
      : entry;
  }

  /** The newest copy of a document in the loaded lists, so that it opens at once and offline. */
  findListedDocument({ collection, id }) {
    const copies = [...this.queriesByKey]
      .filter(
        ([key, query]) =>
          Array.isArray(query.state.data) && JSON.parse(key).collection === collection,
      )
      .map(([, { state, syncedAt }]) => ({
        data: state.data.find((document) => document.id === id),
        syncedAt,
      }));
    return maxBy(
      copies.filter(({ data }) => data),
      'syncedAt',
    );
  }

  createQuery(key, spec) {
    const query = new LiveQuery({
      seed: spec.id ? this.findListedDocument(spec) : undefined,
      subscribeToServer: (onData, onError) => this.subscribeToData(spec, onData, onError),
      mirrorEntry: this.getMirrorEntry(key, spec),
      // Any other listener may start from the cache while online, so only the profile's counts.
      onStatusChange: (status) =>
        this.setStale(key, status === 'failed' || (status === 'cached' && key === this.profileKey)),
      onIdle: () => {
        query.disconnect();
        this.queriesByKey.delete(key);
        this.setStale(key, false);
      },
    });
    return query;
  }

  setStale(key, isStale) {
    if (isStale) this.staleKeys.add(key);
    else this.staleKeys.delete(key);
    this.setState(this.staleKeys.size > 0);
  }

  dispose() {
    for (const query of this.queriesByKey.values()) query.dispose();
  }
}
