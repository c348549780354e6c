import type { Job } from '../jobs/job';

export const deleteExpiredUploadsJob: Job<unknown> = {
  name: 'deleteExpiredImportUploads',
  cronSchedule: '20 * * * *',

  async runJob({ database, clock }) {
    await database
      .deleteFrom('importUpload')
      .where('expiresAt', '<=', clock.getNow().toISOString())
      .execute();
  },
};

export const importJobs = [deleteExpiredUploadsJob];
