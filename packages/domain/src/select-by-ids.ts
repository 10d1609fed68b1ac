/** Returns the records in the order of `ids`. An id without a record is skipped. */
export function selectByIds<Item extends { id: string }>(records: readonly Item[], ids: readonly string[]): Item[] {
  return ids.flatMap((id) => records.filter((record) => record.id === id));
}
