// Maps between camelCase in TypeScript and snake_case in SQL. Kysely's CamelCasePlugin does the same, but it copies
// the syntax tree of every query and inspects every value, which is a large share of a short request.
import { memoize } from '@salon/domain/memoize';
import { PostgresDialect, PostgresQueryCompiler, type KyselyPlugin, type QueryCompiler, type UnknownRow } from 'kysely';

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

/** Renames the columns of a result to camelCase. The keys inside a JSON value stay as they are. */
export const camelCaseResultPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => Promise.resolve({ ...result, rows: renameColumns(result.rows) }),
};

function renameColumns(rows: UnknownRow[]): UnknownRow[] {
  const columns = Object.keys(rows[0] ?? {}).map((name) => ({ name, key: toCamelCase(name) }));
  // Copies of one object share their layout in V8. An object that grows key by key becomes a slow dictionary.
  const emptyRow: UnknownRow = Object.fromEntries(columns.map(({ key }) => [key, null]));

  return rows.map((row) => {
    const renamedRow = { ...emptyRow };
    for (const { name, key } of columns) renamedRow[key] = row[name];
    return renamedRow;
  });
}
