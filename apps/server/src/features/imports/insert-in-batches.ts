import { splitIntoBatches } from '../../batches';

const ROWS_PER_BATCH = 200;

/** Serializing a whole file for one statement would stall other requests. */
export async function insertInBatches<Row>(rows: Row[], insertBatch: (batch: Row[]) => Promise<void>): Promise<void> {
  for (const batch of splitIntoBatches(rows, ROWS_PER_BATCH)) await insertBatch(batch);
}
