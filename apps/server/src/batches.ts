import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** Like `items.map(transform)`, but yields to the event loop between batches, so that other requests are served. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items)) {
    results.push(...batch.map(transform));
    await setImmediate();
  }
  return results;
}
