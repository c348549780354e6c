import type { Job } from '../jobs/job';

export const deleteExpiredCredentialsJob: Job<unknown> = {
  name: 'deleteExpiredCredentials',
  cronSchedule: '15 * * * *',

  async runJob({ database, clock }) {
    const now = clock.getNow().toISOString();
    for (const tableName of ['session', 'signInCode', 'signInCounter'] as const) {
      await database.deleteFrom(tableName).where('expiresAt', '<=', now).execute();
    }
  },
};

export const authJobs = [deleteExpiredCredentialsJob];
