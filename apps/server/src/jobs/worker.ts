import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { ALLOW_CUSTOM_PLANS, clonePool, createDatabase } from '../database/connection';
import { lockKey } from '../database/locks';
import { createTask } from './create-task';
import type { Job, ScheduledJob } from './job';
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
  await context.database.transaction().execute(async (transaction) => {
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
  const supervision = superviseRunner(() => startRunner(context, registry), context.logger, abortController.signal);

  return {
    async stop() {
      abortController.abort();
      await supervision;
      await pool.end();
    },
  };
}

function startRunner(context: ServerContext, registry: JobRegistry): Promise<Runner> {
  // A scheduled job needs no retry: its next run finds the same due rows.
  const cronItems = registry.scheduledJobs.map(({ name, cronPattern }) => ({
    task: name,
    match: cronPattern,
    options: { maxAttempts: 1 },
  }));
  return run({
    ...createRunnerOptions(context, registry),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

export function createRunnerOptions(context: ServerContext, { queuedJobs, scheduledJobs }: JobRegistry): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of [...queuedJobs, ...scheduledJobs]) taskList[job.name] = createTask(context, job);

  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context),
    taskList,
    noHandleSignals: true,
    // Without batching, a runner can stop before it has recorded the results of its jobs.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

function createWorkerLogger({ logger }: ServerContext): Logger {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new Logger((scope) => (level, message) => logger[pinoLevels[level]](scope, message));
}
