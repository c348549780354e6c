import { createDiskStorage } from './adapters/disk-storage';
import { createLogger } from './adapters/logger';
import { createPushSender } from './adapters/push/create-push-sender';
import { createSmsSender } from './adapters/sms/create-sms-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { readServerConfig } from './config';
import { createServer } from './create-server';
import { runProcess } from './run-process';

await runProcess(async () => {
  const config = readServerConfig(process.env);
  const { app } = await createServer(config, {
    clock: systemClock,
    logger: createLogger(process.env.LOG_LEVEL ?? 'info'),
    mailer: createSmtpMailer(process.env),
    fileStorage: createDiskStorage(process.env),
    pushSender: createPushSender(process.env),
    smsSender: createSmsSender(process.env),
  });
  await app.listen({ host: config.host, port: config.port });
  return app;
});
