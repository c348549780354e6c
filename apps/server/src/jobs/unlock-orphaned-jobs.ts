import { sql } from 'kysely';
import type { Job } from './job';

// Every network call of a job has a timeout of seconds, so an older lock belongs to a dead process.
const MAX_LOCK_AGE_MINUTES = 10;

/** graphile-worker has no heartbeat, and by itself unlocks a killed process's jobs after four hours. */
export const unlockOrphanedJobsJob: Job<unknown> = {
  name: 'unlockOrphanedJobs',
  cronSchedule: '*/5 * * * *',

  async runJob({ database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - make_interval(mins => ${MAX_LOCK_AGE_MINUTES})
      ))
    `.execute(database);
  },
};
