// An interval is half-open: { startAt, endAt } in epoch ms.

export const roundUp = (instant, stepMs) => Math.ceil(instant / stepMs) * stepMs;

export function findOverlap(intervals, startAt, endAt) {
  return intervals.find((interval) => interval.startAt < endAt && startAt < interval.endAt);
}

/**
 * Calls `search(startAt, endAt)` on each intersection of two sorted interval lists, in order.
 * Returns its first result that isn't null, or null.
 */
export function searchIntersections(first, second, search) {
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const startAt = Math.max(first[firstIndex].startAt, second[secondIndex].startAt);
    const endAt = Math.min(first[firstIndex].endAt, second[secondIndex].endAt);
    const result = startAt < endAt ? search(startAt, endAt) : null;
    if (result !== null) return result;
    if (first[firstIndex].endAt === endAt) firstIndex += 1;
    else secondIndex += 1;
  }
  return null;
}
