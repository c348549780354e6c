import type { Job } from '../jobs/job';
import { schedulePushesJob, sendPushJob } from './push-jobs';

const RETENTION_MS = 90 * 24 * 60 * 60_000;

export const deleteExpiredNotificationsJob: Job<unknown> = {
  name: 'deleteExpiredNotifications',
  cronSchedule: '0 1 * * *',

  async runJob({ database, clock }) {
    const cutoff = new Date(clock.getNow().getTime() - RETENTION_MS).toISOString();
    await database.deleteFrom('notification').where('createdAt', '<', cutoff).execute();
  },
};

export const notificationJobs: Job<unknown>[] = [
  schedulePushesJob,
  sendPushJob,
  deleteExpiredNotificationsJob,
];
