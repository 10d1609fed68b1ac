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

export function keepLastPerId<Item extends IdentifiedRecord>(records: Item[]): Item[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

/** Returns `original` if `updated` has the same elements, so that memoized components do not render again. */
export function reuseIfUnchanged<Item>(original: Item[], updated: Item[]): Item[] {
  return hasSameElements(original, updated) ? original : updated;
}

export function hasSameElements<Item>(first: Item[], second: Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function overlapsDateRange(period: { start: string; end: string }, range: DateRange): boolean {
  const { start, end } = toInstantRange(range);
  return new Date(period.start) < end && new Date(period.end) > start;
}

export function compareStarts(first: { start: string }, second: { start: string }): number {
  return Date.parse(first.start) - Date.parse(second.start);
}
