import { randomUUID } from 'node:crypto';
import { createTestServer } from '@phone-shop/test/test-server';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { unlockOrphanedJobsJob } from './unlock-orphaned-jobs';

/** Adds a job that no server has a task for, locked by a pool that does not exist. */
async function createLockedJob(lockAgeMinutes: number) {
  const { context } = await createTestServer();
  const jobKey = randomUUID();
  await sql`select graphile_worker.add_job('unknownTask', job_key => ${jobKey})`.execute(
    context.database,
  );
  await sql`
    update graphile_worker._private_jobs
    set locked_by = ${`pool-${jobKey}`}, locked_at = now() - make_interval(mins => ${lockAgeMinutes})
    where key = ${jobKey}
  `.execute(context.database);

  async function isJobLocked() {
    const { rows } = await sql<{ isLocked: boolean }>`
      select locked_at is not null as "isLocked" from graphile_worker.jobs where key = ${jobKey}
    `.execute(context.database);
    return rows[0].isLocked;
  }
  return { context, isJobLocked };
}

it('unlocks a job that has been locked for 11 minutes', async () => {
  const { context, isJobLocked } = await createLockedJob(11);

  await unlockOrphanedJobsJob.runJob(context, null);

  expect(await isJobLocked()).toBe(false);
});

it('keeps the lock of a job that has been locked for 9 minutes', async () => {
  const { context, isJobLocked } = await createLockedJob(9);

  await unlockOrphanedJobsJob.runJob(context, null);

  expect(await isJobLocked()).toBe(true);
});
