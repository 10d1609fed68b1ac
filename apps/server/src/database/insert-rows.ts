import { sql, type Insertable } from 'kysely';
import { toSnakeCase } from './camel-case';
import type { Database } from './connection';
import type { DB } from './tables';

/**
 * Inserts `rows`, which all set the same columns, in one statement. One JSON parameter is much cheaper than one
 * parameter per value, and the statement can be prepared whatever the number of rows.
 */
export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columnNames = listColumnNames(firstRow);
  const deviatingIndex = rows.findIndex((row) => listColumnNames(row).join() !== columnNames.join());
  if (deviatingIndex >= 0) throw new Error(`rows[${deviatingIndex}] must set the same columns of ${table} as rows[0]`);

  const columns = sql.join(columnNames.map((name) => sql.id(name)));
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [toSnakeCase(key), value])),
  );
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
  `.execute(database);
}

function listColumnNames(row: object): string[] {
  return Object.entries(row)
    .filter(([, value]) => value !== undefined)
    .map(([name]) => name)
    .sort();
}
