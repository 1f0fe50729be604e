// An interval is half-open: { startAt, endAt } in epoch ms.

export const roundUp = (instant, stepMs) => Math.ceil(instant / stepMs) * stepMs;

export function findOverlap(intervals, startAt, endAt) {
  return intervals.find((interval) => interval.startAt < endAt && startAt < interval.endAt);
}

/** Both inputs and the result are sorted and disjoint. */
export function intersectIntervals(first, second) {
  const shared = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const startAt = Math.max(first[firstIndex].startAt, second[secondIndex].startAt);
    const endAt = Math.min(first[firstIndex].endAt, second[secondIndex].endAt);
    if (startAt < endAt) shared.push({ startAt, endAt });
    if (first[firstIndex].endAt === endAt) firstIndex += 1;
    else secondIndex += 1;
  }
  return shared;
}
