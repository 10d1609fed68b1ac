import { expect, test } from 'vitest';
import { MINUTE_MS } from '../src/duration';
import { calculateDurationMinutes, listBusyIntervals } from '../src/service-timing';

const CUT = { durationMin: 30, processingOffsetMinutes: 0, processingDurationMinutes: 0, bufferMinutes: 0 };
const COLOUR = { durationMin: 90, processingOffsetMinutes: 20, processingDurationMinutes: 40, bufferMinutes: 0 };

function listBusyMinutes(services) {
  return listBusyIntervals(services, 0).map(({ startMs, endMs }) => `${startMs / MINUTE_MS}-${endMs / MINUTE_MS}`);
}

test('leaves buffers out of the duration', () => {
  expect(calculateDurationMinutes([{ ...CUT, bufferMinutes: 10 }, COLOUR])).toBe(120);
});

test('joins consecutive services', () => {
  expect(listBusyMinutes([CUT, CUT])).toEqual(['0-60']);
});

test('frees the staff member during processing time', () => {
  expect(listBusyMinutes([CUT, COLOUR])).toEqual(['0-50', '90-120']);
});

test('adds all buffers after the last service', () => {
  const services = [
    { ...CUT, bufferMinutes: 5 },
    { ...COLOUR, bufferMinutes: 10 },
  ];

  expect(listBusyMinutes(services)).toEqual(['0-50', '90-135']);
});
