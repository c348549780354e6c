import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';
import type { ServerContext } from '../server-context';

const MAX_ATTEMPT_COUNT = 10;

/** Work that runs after a commit. If `runJob` throws, it is retried with exponential backoff. */
export interface Job<Payload> {
  name: string;
  /** A crontab time pattern in UTC. One of the server processes runs each occurrence. */
  cronSchedule?: string;
  runJob(server: ServerContext, payload: Payload): Promise<void>;
}

/** Adds the job inside `transaction`, so it runs only if the transaction commits. */
export async function enqueueJob<Payload>(
  transaction: ServerDatabase,
  job: Job<Payload>,
  payload: Payload,
  delayMs = 0,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delayMs / 1000}),
      max_attempts => ${MAX_ATTEMPT_COUNT}
    )
  `.execute(transaction);
}

/** Like `enqueueJob`, but replaces a waiting job that has the same name and payload. */
export async function enqueueUniqueJob<Payload>(
  transaction: ServerDatabase,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  const payloadJson = JSON.stringify(payload);
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${payloadJson}::json,
      job_key => ${`${job.name}:${payloadJson}`},
      max_attempts => ${MAX_ATTEMPT_COUNT}
    )
  `.execute(transaction);
}
