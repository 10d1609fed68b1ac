// Maps between camelCase in TypeScript and snake_case in SQL. Kysely's CamelCasePlugin does the same, but it copies
// the syntax tree of every query and inspects every value, which is a large share of a short request.
import { memoize } from '@salon/domain/memoize';
import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler, type UnknownRow } from 'kysely';
import type { QueryArrayResult } from 'pg';

export const toSnakeCase = memoize((name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const toCamelCase = memoize((name: string) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()));

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

/** Writes the identifiers of a query in snake_case. */
export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}

/** Returns the rows as objects with camelCase keys. The keys inside a JSON value stay as they are. */
export function toCamelCaseRows({ fields, rows }: QueryArrayResult<unknown[]>): UnknownRow[] {
  const keys = fields.map(({ name }) => toCamelCase(name));
  // Copies of one object share their layout in V8. An object that grows key by key becomes a slow dictionary.
  const emptyRow: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]));

  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}
