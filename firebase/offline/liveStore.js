import { LiveQuery } from './liveQuery';
import { Observable } from './observable';

/** Later pages of a list are not mirrored. */
const MAX_MIRRORED_LIMIT = 30;

/**
 * One account's live queries, shared by spec. Its own state is whether the data is stale: a
 * listener has failed, or the listener on `probeSpec` has lost the server.
 */
export class LiveStore extends Observable {
  queriesByKey = new Map();
  staleKeys = new Set();

  constructor({ subscribeToData, mirror, probeSpec }) {
    super(false);
    Object.assign(this, { subscribeToData, mirror, probeKey: JSON.stringify(probeSpec) });
  }

  getQuery(spec) {
    const key = JSON.stringify(spec);
    if (!this.queriesByKey.has(key)) this.queriesByKey.set(key, this.createQuery(key, spec));
    return this.queriesByKey.get(key);
  }

  createQuery(key, spec) {
    const query = new LiveQuery({
      subscribeToServer: (onData, onError) => this.subscribeToData(spec, onData, onError),
      mirror: this.mirror,
      mirrorKey: spec.limit > MAX_MIRRORED_LIMIT ? null : (spec.mirrorKey ?? key),
      // Any other listener may start from the cache while online, so only the probe's counts.
      onStatusChange: (status) =>
        this.setStale(key, status === 'failed' || (status === 'cached' && key === this.probeKey)),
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
