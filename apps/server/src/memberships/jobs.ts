import type { Job } from '../jobs/job';

export const membershipJobs: Job<unknown>[] = [
  { name: 'membership', runJob: () => Promise.resolve() },
];
