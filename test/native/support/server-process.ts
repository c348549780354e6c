import { createDatabasePrefix, dropDatabases, getTestDatabaseUrl } from '../../support/databases';
import { startServer } from '../../support/start-server';

const databaseName = createDatabasePrefix();
const server = await startServer(getTestDatabaseUrl(databaseName), {
  environment: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent' },
});
process.send?.(server.apiUrl);

process.once('disconnect', async () => {
  await server.app.close();
  await dropDatabases(databaseName);
});
