import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@salon/domain/duration';
import type { Pool } from 'pg';

const MAX_JOB_DELAY_MS = 5 * SECOND_MS;
const SUSPENSION_MS = 5 * SECOND_MS;
const POLL_INTERVAL_MS = 20;

/** Jobs and requests share the event loop, and only a request has a user waiting. */
export class RequestPriority {
  private suspendedUntilMs = 0;

  constructor(private readonly requestPool: Pool) {}

  /**
   * Waits until no request is using the database. Once a job is `MAX_JOB_DELAY_MS` overdue, no job waits for the next
   * `SUSPENSION_MS`, so the queue also drains under constant load.
   */
  async waitForRequests(jobDueAt: Date): Promise<void> {
    // `jobDueAt` is from the database's clock, which can be ahead.
    const deadlineMs = Math.min(jobDueAt.getTime(), Date.now()) + MAX_JOB_DELAY_MS;

    while (this.hasActiveRequest() && Date.now() >= this.suspendedUntilMs) {
      if (Date.now() < deadlineMs) await setTimeout(POLL_INTERVAL_MS);
      else this.suspendedUntilMs = Date.now() + SUSPENSION_MS;
    }
  }

  private hasActiveRequest(): boolean {
    return this.requestPool.idleCount < this.requestPool.totalCount;
  }
}
