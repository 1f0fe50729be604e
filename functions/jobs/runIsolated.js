import pMap from 'p-map';

const DEFAULT_CONCURRENCY = 16;

/** Processes every item even if some fail, then rejects with an AggregateError of the failures. */
export async function runIsolated(items, processItem, concurrency = DEFAULT_CONCURRENCY) {
  await pMap(items, processItem, { concurrency, stopOnError: false });
}
