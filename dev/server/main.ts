import { closeOnSignal, runProcess } from '@phone-shop/server';
import { DEMO_OWNER, DEMO_STAFF } from '../demo/members';
import { seedDemoData } from '../demo/seed-demo-data';
import { getLocalNetworkAddress } from '../local-network-address';
import { createDevServer, type DevServer } from './create-dev-server';
import { getDatabaseUrl } from './database';

/** The seed sends e-mail and SMS codes, which would be mistaken for the sign-in code in the log. */
async function seedWithoutMessageLogs(server: DevServer): Promise<void> {
  const { logger, config } = server.context;
  console.log('Preparing the demo data. Sign-in works once the API address appears.');
  logger.level = 'warn';
  await seedDemoData(server);
  logger.level = config.logLevel;
}

await runProcess(async () => {
  const port = process.env.PORT ?? '3000';
  const server = await createDevServer({
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${getLocalNetworkAddress()}:${port}`,
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
  });
  await seedWithoutMessageLogs(server);
  closeOnSignal(server.app);
  await server.app.listen({ host: server.context.config.host, port: server.context.config.port });

  console.log(`
  API        http://localhost:${port}
  Dev inbox  http://localhost:${port}/dev/inbox
  Sign in as ${DEMO_OWNER.email} or ${DEMO_STAFF.email}. The code appears here and in the inbox.
`);
});
