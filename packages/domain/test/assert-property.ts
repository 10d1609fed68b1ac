import fc from 'fast-check';

/** The seed is fixed, so a failure is reproducible. */
export function assertProperty(property, runCount = 200) {
  fc.assert(property, { seed: 20270601, numRuns: runCount });
}
