import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { MAX_REQUEST_BODY_BYTES } from '@phone-shop/domain';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { sql } from 'kysely';
import { registerErrorHandler } from './api/errors';
import { registerApi } from './api/register-api';
import { createSessionLoader } from './auth/session-loader';
import type { ServerConfig } from './config';
import { connectDatabase } from './database/connect-database';
import { migrateDatabase } from './database/migrate-database';
import { registerDocumentRoutes } from './documents/routes';
import { registerExportRoutes } from './exports/routes';
import { registerGracefulShutdown } from './graceful-shutdown';
import { registerImportRoutes } from './imports/routes';
import { startJobRunner } from './jobs/start-job-runner';
import { logResponse } from './log-response';
import { registerPublicPageRoutes } from './public-page/routes';
import type { ServerContext } from './server-context';
import type { ServerServices } from './services';
import { ChangeListener } from './sync/change-listener';

// Below this size, compression costs more time than the transfer that it saves.
const COMPRESSION_THRESHOLD_BYTES = 32 * 1024;
// Long enough to receive the largest file over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 5 * 60_000;

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

/** Connects to PostgreSQL, migrates it and builds the HTTP app. The caller starts listening. */
export async function createServer(
  config: ServerConfig,
  services: ServerServices,
): Promise<Server> {
  const { pool, database } = await connectDatabase(config.databaseUrl, services.logger);
  await migrateDatabase(database, config.databaseUrl);
  const changeListener = new ChangeListener(config.databaseUrl, services.logger);
  await changeListener.connect();
  const sessionLoader = createSessionLoader(database);
  const context = { ...services, config, pool, database, changeListener, sessionLoader };
  const jobRunner = await startJobRunner(context);

  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = Fastify({
    loggerInstance,
    // `logResponse` replaces Fastify's request log, which includes the query string.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hopIndex) => hopIndex < config.trustedProxyCount,
  });
  registerGracefulShutdown(app);
  app.addHook('preClose', () => changeListener.close());
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    await services.pushSender?.close();
    await database.destroy();
  });

  // `@fastify/helmet` would build this middleware again for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(rateLimit, { max: config.maxRequestsPerMinute, timeWindow: '1 minute' });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  registerErrorHandler(app);
  app.addHook('onResponse', logResponse);

  app.get('/health', async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
  registerApi(app, context);
  registerDocumentRoutes(app, context);
  registerPublicPageRoutes(app, context);
  registerImportRoutes(app, context);
  registerExportRoutes(app, context);
  return { app, context };
}
