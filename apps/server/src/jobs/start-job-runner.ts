import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { documentJobs } from '../documents/jobs';
import { membershipJobs } from '../memberships/jobs';
import { notificationJobs } from '../notifications/jobs';
import type { ServerContext } from '../server-context';
import type { Job } from './job';

const CONCURRENCY = 4;

export interface JobRunner {
  stop(): Promise<void>;
}

export function startJobRunner(server: ServerContext): Promise<JobRunner> {
  const jobs: Job<unknown>[] = [...documentJobs, ...membershipJobs, ...notificationJobs];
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
  return run({
    connectionString: server.config.databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: parseCronItems(cronItems),
    taskList,
    logger,
  });
}
