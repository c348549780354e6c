import { createDiskStorage } from './adapters/disk-storage';
import { createLogger } from './adapters/logger';
import { createPushSender } from './adapters/push/create-push-sender';
import { createSmsSender } from './adapters/sms/create-sms-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { readDatabaseUrl, readServerConfig } from './config';
import { createServer } from './create-server';
import { connectDatabase } from './database/connect-database';
import { assertStorageWritable } from './documents/assert-storage-writable';
import { StartupError } from './environment';
import { finishRestore } from './finish-restore';
import { closeOnSignal, runProcess } from './run-process';

const USAGE = 'Usage: main.js [finish-restore [--revoke-sessions]]';

async function runServer(): Promise<void> {
  const config = readServerConfig(process.env);
  const services = {
    clock: systemClock,
    logger: createLogger(config.logLevel),
    mailer: createSmtpMailer(process.env),
    fileStorage: createDiskStorage(process.env),
    pushSender: createPushSender(process.env),
    smsSender: createSmsSender(process.env),
  };
  await assertStorageWritable(services.fileStorage);
  const { app } = await createServer(config, services);
  closeOnSignal(app);
  await app.listen({ host: config.host, port: config.port });
}

async function runFinishRestore(shouldRevokeSessions: boolean): Promise<void> {
  const { database } = await connectDatabase(readDatabaseUrl(process.env), createLogger('warn'));
  const summary = await finishRestore(database, { shouldRevokeSessions });
  await database.destroy();
  console.log(
    `Restore finished: storeCount=${summary.storeCount} revokedSessionCount=${summary.revokedSessionCount}`,
  );
}

await runProcess(() => {
  switch (process.argv.slice(2).join(' ')) {
    case '':
      return runServer();
    case 'finish-restore':
      return runFinishRestore(false);
    case 'finish-restore --revoke-sessions':
      return runFinishRestore(true);
    default:
      throw new StartupError(USAGE);
  }
});
