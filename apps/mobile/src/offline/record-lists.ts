import type { DateRange } from '@salon/api/schemas/time';
import { toInstantRange } from '@salon/domain/amsterdam-time';

export interface IdentifiedRecord {
  id: string;
}

export function findRecord<Item extends IdentifiedRecord>(records: Item[], id: string | null): Item | undefined {
  return records.find((record) => record.id === id);
}

/** Replaces or appends the record with `id`, or removes it if `replacement` is `null`. */
export function replaceRecord<Item extends IdentifiedRecord>(
  records: Item[],
  id: string,
  replacement: Item | null,
): Item[] {
  if (!replacement) return records.filter((record) => record.id !== id);
  if (!findRecord(records, id)) return [...records, replacement];
  return records.map((record) => (record.id === id ? replacement : record));
}

/** Returns `original` if `updated` has the same elements, so that memoized components do not render again. */
export function reuseIfUnchanged<Item>(original: Item[], updated: Item[]): Item[] {
  const isUnchanged = original.length === updated.length && original.every((item, index) => item === updated[index]);
  return isUnchanged ? original : updated;
}

export function overlapsDateRange(period: { start: string; end: string }, range: DateRange): boolean {
  const { start, end } = toInstantRange(range);
  return new Date(period.start) < end && new Date(period.end) > start;
}

export function compareStarts(first: { start: string }, second: { start: string }): number {
  return Date.parse(first.start) - Date.parse(second.start);
}
