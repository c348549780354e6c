import { EventEmitter } from 'node:events';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { ServerContext } from '../server-context';
import type { Job } from './job';

const CONCURRENCY = 4;

export interface WorkerPool {
  /** The value of `locked_by` in the jobs that the pool is running. */
  poolId: string;
  runner: Runner;
}

export async function startWorkerPool(
  server: ServerContext,
  jobs: Job<unknown>[],
): Promise<WorkerPool> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.runJob(server, payload);
  }
  const cronItems = jobs.flatMap(({ name, cronSchedule }) =>
    cronSchedule ? [{ task: name, match: cronSchedule }] : [],
  );
  // The metadata argument is dropped because it holds the job's payload.
  const logger = new Logger(() => (level: string, message) => {
    server.logger[level === 'error' ? 'error' : 'debug'](message);
  });
  let poolId = '';
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => {
    poolId = workerPool.id;
  });

  const runner = await run({
    connectionString: server.config.databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: parseCronItems(cronItems),
    // Unbatched, a failure to record a job's result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList,
    logger,
    events,
  });
  return { poolId, runner };
}
