import { ApiError, NetworkError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/duration';
import type { DateTimeString } from '@salon/domain/wall-clock';
import { notifyManager, replaceEqualDeep } from '@tanstack/react-query';
import type { KeyValueStorage } from '../dependencies';
import { listWriteSubjects } from './list-write-subjects';
import { predictPatches, type PredictionData } from './predict-patches';
import {
  isPending,
  isRejected,
  WRITE_VERSION,
  type QueuedWrite,
  type RejectedWrite,
  type WriteRequest,
} from './queued-write';
import { omitSupersededWrites, omitWritesSupersededBy } from './superseded-writes';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
// After a 401 the app signs out, which stops the queue until the same account signs in again.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface WriteQueueOptions {
  storage: KeyValueStorage;
  storageKey: string;
  getCurrentTime: () => Date;
  getPredictionData: (earlierWrites: QueuedWrite[], now: DateTimeString) => PredictionData;
  sendWrite: (write: QueuedWrite) => Promise<void>;
}

export interface WriteQueueState {
  /** Oldest first. */
  pendingWrites: QueuedWrite[];
  rejectedWrites: RejectedWrite[];
  /** Whether the last attempt to send failed and will be repeated. */
  isRetrying: boolean;
}

/** One account's unsent writes. Each is stored first, then sent in order until the server accepts or rejects it. */
export class WriteQueue {
  private state: WriteQueueState = { pendingWrites: [], rejectedWrites: [], isRetrying: false };
  private readonly listeners = new Set<() => void>();
  private lastStorageTask: Promise<unknown> = Promise.resolve();
  private activeDrain: Promise<boolean> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isRunning = false;

  constructor(private readonly options: WriteQueueOptions) {}

  readonly getState = (): WriteQueueState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves after the first attempt to load the stored writes. Sending continues in the background until `stop`. */
  async start(): Promise<void> {
    this.isRunning = true;
    this.sendNow();
    await this.lastStorageTask;
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the write is stored. It replaces a write with the same `idempotencyKey`, such as a rejected one. */
  async enqueueWrite(request: WriteRequest, idempotencyKey: string): Promise<void> {
    const createdAt = toDateTimeString(this.options.getCurrentTime());
    await this.updateWrites((writes) => {
      const earlierWrites = writes.filter((write) => write.idempotencyKey !== idempotencyKey);
      const replacedWrite = writes.find((write) => write.idempotencyKey === idempotencyKey);
      const data = this.options.getPredictionData(earlierWrites.filter(isPending), createdAt);
      const patches = predictPatches(request, data);
      const subjects = replacedWrite?.subjects ?? listWriteSubjects(request, patches, data);
      return [
        ...earlierWrites,
        { version: WRITE_VERSION, idempotencyKey, createdAt, request, patches, subjects, rejection: null },
      ];
    });
    this.sendNow();
  }

  removeWrite(idempotencyKey: string): Promise<void> {
    return this.updateWrites((writes) => writes.filter((write) => write.idempotencyKey !== idempotencyKey));
  }

  /** For a `request` that the server accepted outside the queue. An enqueued one has this effect by itself. */
  removeWritesSupersededBy(request: WriteRequest): Promise<void> {
    return this.updateWrites((writes) => omitWritesSupersededBy(request, writes));
  }

  removeAllWrites(): Promise<void> {
    return this.runStorageTask(() => this.storeWrites([]));
  }

  /** Resets the backoff and starts sending. */
  sendNow(): void {
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    void this.drainQueue();
  }

  /**
   * An online-only write awaits this, so that it cannot arrive before a queued write that it depends on.
   * Rejects with `NetworkError` when the pending writes cannot be sent.
   */
  async waitUntilDrained(): Promise<void> {
    const isDrained = await this.drainQueue();
    if (!isDrained) throw new NetworkError(`${this.state.pendingWrites.length} queued writes could not be sent`);
  }

  /** Concurrent callers share one run, so that one write is in flight at a time. Resolves to whether none is left. */
  private drainQueue(): Promise<boolean> {
    this.activeDrain ??= this.sendPendingWrites();
    return this.activeDrain;
  }

  private async sendPendingWrites(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    try {
      await this.runStorageTask(async () => this.publishWrites(await this.readWrites()));
      while (this.isRunning && this.state.pendingWrites[0]) await this.settleWrite(this.state.pendingWrites[0]);
      this.publishState({ isRetrying: false });
      return this.state.pendingWrites.length === 0;
    } catch {
      this.publishState({ isRetrying: true });
      if (this.isRunning) this.scheduleRetry();
      return false;
    } finally {
      this.activeDrain = undefined;
    }
  }

  /** Removes an accepted write, marks a rejected one, and throws any error that a retry may resolve. */
  private async settleWrite(write: QueuedWrite): Promise<void> {
    const { idempotencyKey } = write;
    try {
      await this.options.sendWrite(write);
      await this.removeWrite(idempotencyKey);
    } catch (error) {
      if (!(error instanceof ApiError) || isRetryableStatus(error.status)) throw error;
      const rejection = { code: error.code, message: error.message, fields: error.fields };
      await this.updateWrites((writes) =>
        writes.map((other) => (other.idempotencyKey === idempotencyKey ? { ...other, rejection } : other)),
      );
    }
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => void this.drainQueue(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Starts from storage and not from `state`, so that a failed read cannot lead to overwriting stored writes. */
  private updateWrites(update: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void> {
    return this.runStorageTask(async () => {
      // After a new sign-in, another instance owns `storageKey`.
      if (!this.isRunning) throw new Error(`The write queue at ${this.options.storageKey} is stopped`);
      await this.storeWrites(omitSupersededWrites(update(await this.readWrites())));
    });
  }

  /** Runs tasks one at a time. A task's error reaches its own caller only. */
  private runStorageTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastStorageTask.then(task);
    this.lastStorageTask = Promise.allSettled([result]);
    return result;
  }

  private async readWrites(): Promise<QueuedWrite[]> {
    const storedJson = await this.options.storage.getItem(this.options.storageKey);
    return storedJson ? (JSON.parse(storedJson) as QueuedWrite[]) : [];
  }

  private async storeWrites(writes: QueuedWrite[]): Promise<void> {
    const { storage, storageKey } = this.options;
    await (writes.length > 0 ? storage.setItem(storageKey, JSON.stringify(writes)) : storage.removeItem(storageKey));
    this.publishWrites(writes);
  }

  private publishWrites(writes: QueuedWrite[]): void {
    this.publishState({
      pendingWrites: writes.filter(isPending),
      rejectedWrites: writes.filter(isRejected),
    });
  }

  private publishState(changes: Partial<WriteQueueState>): void {
    const state = replaceEqualDeep(this.state, { ...this.state, ...changes });
    if (state === this.state) return;
    this.state = state;
    // On the query cache's scheduler, so that a response and the removal of its write render in order.
    for (const listener of this.listeners) notifyManager.schedule(listener);
  }
}

function isRetryableStatus(status: number): boolean {
  return status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}
