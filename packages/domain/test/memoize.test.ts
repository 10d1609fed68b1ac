import { expect, test, vi } from 'vitest';
import { memoize } from '../src/memoize';

test('computes each key once, also when its value is 0', () => {
  const compute = vi.fn((key) => key * 2);

  expect([0, 1, 0, 1].map(memoize(compute))).toEqual([0, 2, 0, 2]);
  expect(compute).toHaveBeenCalledTimes(2);
});
