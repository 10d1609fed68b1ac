/** Lists every row of the application's tables and of the job queue, each as one line of text. */
export async function listDatabaseRows({ pool }): Promise<string[]> {
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  // The public view graphile_worker.jobs omits the payload.
  const tableNames = [...tables.rows.map(({ tablename }) => tablename), 'graphile_worker._private_jobs'];
  const queries = tableNames.map((name) => `select '${name} ' || to_json(record) as line from ${name} as record`);

  const { rows } = await pool.query(queries.join(' union all '));
  return rows.map(({ line }) => line).sort();
}
