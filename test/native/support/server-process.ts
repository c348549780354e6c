import { createDatabasePrefix, dropDatabases, getTestDatabaseUrl } from '../../support/databases';
import { startServer } from '../../support/start-server';

const databaseName = createDatabasePrefix();
const server = await startServer(getTestDatabaseUrl(databaseName), {
  environment: { LOG_LEVEL: 'error' },
});
process.send?.(server.apiUrl);

process.once('disconnect', async () => {
  await server.app.close();
  await dropDatabases(databaseName);
});
