import type { ServerContext } from '../context';

/** Processes the rows of a scheduled job in order. A failure is logged and leaves that row for the next run. */
export async function processEach<Row extends { id: string }>(
  { logger }: ServerContext,
  rows: readonly Row[],
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  for (const row of rows) {
    try {
      await processRow(row);
    } catch (error) {
      logger.error({ err: error, rowId: row.id }, 'Scheduled job failed for a row');
    }
  }
}
