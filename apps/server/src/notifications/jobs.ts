import type { Job } from '../jobs/job';

export const notificationJobs: Job<unknown>[] = [
  { name: 'notification', runJob: () => Promise.resolve() },
];
