import pMap from 'p-map';

const DEFAULT_CONCURRENCY = 16;

/** Processes every item even if some fail, then rejects with one error that states each cause. */
export async function runIsolated(items, processItem, concurrency = DEFAULT_CONCURRENCY) {
  try {
    await pMap(items, processItem, { concurrency, stopOnError: false });
  } catch (aggregate) {
    const causes = aggregate.errors.flatMap((error) => error.errors ?? error);
    throw new AggregateError(causes, [...new Set(causes.map((cause) => cause.stack))].join('\n'));
  }
}
