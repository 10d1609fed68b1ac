import { sql, type Insertable } from 'kysely';
import { splitIntoBatches } from '../../batches';
import { toSnakeCase } from '../../database/camel-case';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/tables';

const ROWS_PER_STATEMENT = 1000;

/** Inserts `rows`, which all have the same keys. One JSON parameter is much cheaper than one parameter per value. */
export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  const columns = sql.join(Object.keys(rows[0] ?? {}).map((key) => sql.id(key)));

  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const records = batch.map((row) =>
      Object.fromEntries(Object.entries(row).map(([key, value]) => [toSnakeCase(key), value])),
    );
    await sql`
      insert into ${sql.table(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
    `.execute(database);
  }
}
