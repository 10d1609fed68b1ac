/** A half-open range of milliseconds: `startMs` is included and `endMs` is not. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.startMs <= inner.startMs && inner.endMs <= outer.endMs;
}

/** Sorts `intervals`, joins those that touch or overlap, and drops empty ones. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const sortedIntervals = intervals
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);

  const mergedIntervals: Interval[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      mergedIntervals.push({ startMs, endMs });
    }
  }
  return mergedIntervals;
}
