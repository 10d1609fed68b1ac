import { CLIENT_FIELDS, type ClientField, type ColumnMapping } from '@salon/api/routes/imports';
import type { ImportQuery } from './use-import-flow';

export function hasNameColumn({ fullName, firstName, lastName }: ColumnMapping): boolean {
  return [fullName, firstName, lastName].some((columnIndexes) => columnIndexes.length > 0);
}

export function findColumnField(mapping: ColumnMapping, columnIndex: number): ClientField | null {
  return CLIENT_FIELDS.find((field) => mapping[field].includes(columnIndex)) ?? null;
}

/** Returns the query in which the column is the first choice for `newField`, or is unmapped if that is `null`. */
export function remapColumn(mapping: ColumnMapping, columnIndex: number, newField: ClientField | null): ImportQuery {
  const entries = CLIENT_FIELDS.map((field) => {
    const otherIndexes = mapping[field].filter((index) => index !== columnIndex);
    return [field, (field === newField ? [columnIndex, ...otherIndexes] : otherIndexes).join(',')] as const;
  });
  return Object.fromEntries(entries);
}
