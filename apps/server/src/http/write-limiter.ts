import fastq, { type queueAsPromised } from 'fastq';

/** One write holds the business lock, and the next ones are ready to take it. */
const MAX_CONCURRENT_WRITES = 3;

type Write = () => Promise<unknown>;

/**
 * Queues the writes of a business before they take a database connection. Writes that wait for one business's lock,
 * such as during its import, would otherwise occupy the whole pool and stall every other business.
 */
export class WriteLimiter {
  private readonly queuesByKey = new Map<string, queueAsPromised<Write, unknown>>();

  /** A write without a `businessKey` runs at once. */
  async runWrite(businessKey: string | undefined, write: Write): Promise<unknown> {
    if (!businessKey) return write();

    const queue = this.queuesByKey.get(businessKey) ?? fastq.promise((task: Write) => task(), MAX_CONCURRENT_WRITES);
    this.queuesByKey.set(businessKey, queue);
    try {
      return await queue.push(write);
    } finally {
      if (queue.idle()) this.queuesByKey.delete(businessKey);
    }
  }
}
