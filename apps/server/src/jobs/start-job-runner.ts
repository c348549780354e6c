import { once } from 'node:events';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { authJobs } from '../auth/jobs';
import { documentJobs } from '../documents/jobs';
import { importJobs } from '../imports/jobs';
import { membershipJobs } from '../memberships/jobs';
import { notificationJobs } from '../notifications/jobs';
import type { ServerContext } from '../server-context';
import type { Job } from './job';
import { startWorkerPool, type WorkerPool } from './start-worker-pool';
import { unlockOrphanedJobsJob } from './unlock-orphaned-jobs';

const RESTART_DELAY_MS = 500;

const JOBS: Job<unknown>[] = [
  ...authJobs,
  ...documentJobs,
  ...importJobs,
  ...membershipJobs,
  ...notificationJobs,
  unlockOrphanedJobsJob,
];

export interface JobRunner {
  stop(): Promise<void>;
}

/** Retries until PostgreSQL is available. Returns null once `stopSignal` is aborted. */
async function replaceWorkerPool(
  server: ServerContext,
  { poolId }: WorkerPool,
  stopSignal: AbortSignal,
): Promise<WorkerPool | null> {
  while (!stopSignal.aborted) {
    try {
      // The jobs that the pool was running would otherwise stay locked for four hours.
      await sql`select graphile_worker.force_unlock_workers(${[poolId]})`.execute(server.database);
      return await startWorkerPool(server, JOBS);
    } catch (err) {
      server.logger.warn({ err }, 'Restart of the worker pool failed');
      await waitForTimeout(RESTART_DELAY_MS);
    }
  }
  return null;
}

/** A pool shuts itself down when it cannot record a job's result, as in a database outage. */
async function superviseWorkerPool(
  server: ServerContext,
  firstPool: WorkerPool,
  stopSignal: AbortSignal,
): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  let pool: WorkerPool | null = firstPool;
  while (pool) {
    await Promise.race([pool.runner.promise, stopRequest]);
    // `stop` rejects if the runner has already stopped.
    await pool.runner.stop().catch(() => undefined);
    pool = await replaceWorkerPool(server, pool, stopSignal);
  }
}

export async function startJobRunner(server: ServerContext): Promise<JobRunner> {
  const stopController = new AbortController();
  const pool = await startWorkerPool(server, JOBS);
  const supervision = superviseWorkerPool(server, pool, stopController.signal);
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
