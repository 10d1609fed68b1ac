import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type RunnerOptions,
  type Task,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import { ALLOW_CUSTOM_PLANS, clonePool, createDatabase } from '../database/connection';
import { lockKey } from '../database/locks';
import { executeInTransaction } from '../database/transaction';
import { createTask } from './create-task';
import type { Job, ScheduledJob } from './job';
import { RequestPriority } from './request-priority';
import { superviseRunner } from './supervise-runner';

const WORKER_CONCURRENCY = 5;

export interface JobRegistry {
  queuedJobs: Job<unknown>[];
  scheduledJobs: ScheduledJob[];
}

export interface Worker {
  /** Resolves when the jobs in progress have finished. */
  stop(): Promise<void>;
}

export async function migrateJobQueue(context: ServerContext): Promise<void> {
  await executeInTransaction(context.pool, async (transaction) => {
    // graphile-worker fails when two processes create its schema at the same time.
    await lockKey(transaction, 'migrate-job-queue');
    await runMigrations({ pgPool: context.pool, logger: createWorkerLogger(context) });
  });
}

/** Runs jobs until it is stopped, on a pool of its own, so that jobs and requests do not wait for each other. */
export function startWorker(serverContext: ServerContext, registry: JobRegistry): Worker {
  const pool = clonePool(serverContext.pool, serverContext.logger, ALLOW_CUSTOM_PLANS);
  const context = { ...serverContext, pool, database: createDatabase(pool) };
  const abortController = new AbortController();
  const supervision = superviseRunner(
    () => startRunner(context, registry, serverContext.pool),
    context.logger,
    abortController.signal,
  );

  return {
    async stop() {
      abortController.abort();
      await supervision;
      await pool.end();
    },
  };
}

function startRunner(context: ServerContext, registry: JobRegistry, requestPool: Pool): Promise<Runner> {
  // A scheduled job needs no retry: its next run finds the same due rows.
  const cronItems = registry.scheduledJobs.map(({ name, cronPattern }) => ({
    task: name,
    match: cronPattern,
    options: { maxAttempts: 1 },
  }));
  const options = createRunnerOptions(context, registry);
  return run({
    ...options,
    taskList: prioritizeRequests(options.taskList, requestPool),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

export function createRunnerOptions(
  context: ServerContext,
  registry: JobRegistry,
): RunnerOptions & { taskList: TaskList } {
  const jobs = [...registry.queuedJobs, ...registry.scheduledJobs];
  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    noHandleSignals: true,
    // Without batching, a runner can stop before it has recorded the results of its jobs.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

function prioritizeRequests(taskList: TaskList, requestPool: Pool): TaskList {
  const requestPriority = new RequestPriority(requestPool);
  const entries = Object.entries(taskList).map(([name, task]): [string, Task] => [
    name,
    async (payload, helpers): Promise<void> => {
      await requestPriority.waitForRequests(helpers.job.run_at);
      await task?.(payload, helpers);
    },
  ]);
  return Object.fromEntries(entries);
}

function createWorkerLogger({ logger }: ServerContext): Logger {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new Logger((scope) => (level, message) => logger[pinoLevels[level]](scope, message));
}
