import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_EVENT_LOOP_TURN = 50;

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/** Like `items.map(transform)`, but yields to the event loop between batches, so that other requests are served. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, ITEMS_PER_EVENT_LOOP_TURN)) {
    results.push(...batch.map(transform));
    await setImmediate();
  }
  return results;
}
