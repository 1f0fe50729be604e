// An interval is half-open: { startAt, endAt } in epoch ms.

export const roundUp = (instant, stepMs) => Math.ceil(instant / stepMs) * stepMs;

export function findOverlap(intervals, startAt, endAt) {
  return intervals.find((interval) => interval.startAt < endAt && startAt < interval.endAt);
}

/** Sorted, disjoint intervals. Two number arrays are much faster to build and scan than objects. */
export class IntervalList {
  starts = [];
  ends = [];

  /** Intervals must be appended in order. One that touches the last is merged into it. */
  append(startAt, endAt) {
    if (startAt >= endAt) return this;
    const lastIndex = this.ends.length - 1;
    if (lastIndex >= 0 && this.ends[lastIndex] >= startAt) {
      this.ends[lastIndex] = endAt;
    } else {
      this.starts.push(startAt);
      this.ends.push(endAt);
    }
    return this;
  }
}

/**
 * Calls `search(startAt, endAt)` on each intersection of two IntervalLists, in order.
 * Returns its first result that isn't null, or null.
 */
export function searchIntersections(first, second, search) {
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.starts.length && secondIndex < second.starts.length) {
    const startAt = Math.max(first.starts[firstIndex], second.starts[secondIndex]);
    const endAt = Math.min(first.ends[firstIndex], second.ends[secondIndex]);
    const result = startAt < endAt ? search(startAt, endAt) : null;
    if (result !== null) return result;
    if (first.ends[firstIndex] === endAt) firstIndex += 1;
    else secondIndex += 1;
  }
  return null;
}
