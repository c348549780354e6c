import cors from '@fastify/cors';
import {
  createDiskStorage,
  createLogger,
  createServer,
  readServerConfig,
  systemClock,
  type Server,
  type ServerServices,
} from '@phone-shop/server';
import { createDatabaseIfAbsent } from './database';
import { createFakeMailer } from './fake-mailer';
import { createFakePushSender } from './fake-push-sender';
import { createFakeSmsSender } from './fake-sms-sender';
import { registerInbox, type Inbox } from './inbox';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface DevServer extends Server {
  inbox: Inbox;
}

/** Creates the real server with fake senders, the dev inbox and CORS for the browser preview. */
export async function createDevServer(
  environment: Record<string, string | undefined>,
  serviceOverrides: Partial<ServerServices> = {},
): Promise<DevServer> {
  const config = readServerConfig({
    APP_SECRET: 'development-secret-never-for-production',
    // In development and in tests, every user signs in from the same client address.
    MAX_SIGN_IN_REQUESTS_PER_HOUR: '1000000',
    ...environment,
  });
  await createDatabaseIfAbsent(config.databaseUrl);

  const inbox: Inbox = [];
  const logger = createLogger(config.logLevel);
  const server = await createServer(config, {
    clock: systemClock,
    logger,
    mailer: createFakeMailer(inbox, logger),
    smsSender: createFakeSmsSender(inbox, logger),
    pushSender: createFakePushSender(inbox, logger),
    fileStorage: createDiskStorage({ DOCUMENT_DIRECTORY: '.data/documents', ...environment }),
    ...serviceOverrides,
  });
  await server.app.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT'],
    maxAge: 600,
  });
  registerInbox(server.app, inbox);
  return { ...server, inbox };
}
