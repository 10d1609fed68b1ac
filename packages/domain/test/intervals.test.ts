import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsInterval, hasOverlap, mergeIntervals } from '../src/intervals';
import { assertProperty } from './assert-property';

const intervalsArbitrary = fc.array(
  fc.tuple(fc.nat(50), fc.nat(10)).map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs })),
);

function collectInstants(intervals) {
  return new Set(
    intervals.flatMap(({ startMs, endMs }) => Array.from({ length: endMs - startMs }, (_, index) => startMs + index)),
  );
}

test('intervals that only touch do not overlap', () => {
  expect(hasOverlap({ startMs: 0, endMs: 10 }, { startMs: 10, endMs: 20 })).toBe(false);
});

test('an interval contains itself', () => {
  expect(containsInterval({ startMs: 0, endMs: 10 }, { startMs: 0, endMs: 10 })).toBe(true);
});

test('merged intervals cover the same instants', () => {
  assertProperty(
    fc.property(intervalsArbitrary, (intervals) => {
      const expected = collectInstants(intervals);

      expect(collectInstants(mergeIntervals(intervals))).toEqual(expected);
    }),
  );
});

test('merged intervals have strictly increasing boundaries', () => {
  assertProperty(
    fc.property(intervalsArbitrary, (intervals) => {
      const boundaries = mergeIntervals(intervals).flatMap(({ startMs, endMs }) => [startMs, endMs]);

      expect(boundaries).toEqual([...new Set(boundaries)].sort((first, second) => first - second));
    }),
  );
});
