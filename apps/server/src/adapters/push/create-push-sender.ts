import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { object, string } from 'yup';
import { parseEnvironment, StartupError, type Environment } from '../../environment';
import type { PushSender } from '../../notifications/push-sender';
import { createApnsSender } from './apns-sender';
import { createFcmSender, type ServiceAccount } from './fcm-sender';

const FCM_BASE_URL = 'https://fcm.googleapis.com';

const apnsEnvironmentSchema = object({
  APNS_KEY_FILE: string().required(),
  APNS_KEY_ID: string().required(),
  APNS_TEAM_ID: string().required(),
  APNS_BUNDLE_ID: string().required(),
  APNS_ENVIRONMENT: string().oneOf(['production', 'sandbox']).default('production'),
});

const serviceAccountSchema = object({
  project_id: string().required(),
  client_email: string().required(),
  private_key: string().required(),
  token_uri: string().required(),
});

function readApnsKey(path: string): Buffer {
  try {
    const key = readFileSync(path);
    createPrivateKey(key);
    return key;
  } catch {
    throw new StartupError(`APNS_KEY_FILE=${path} is not a readable .p8 private key`);
  }
}

function readServiceAccount(path: string): ServiceAccount {
  try {
    const account = serviceAccountSchema.validateSync(JSON.parse(readFileSync(path, 'utf8')));
    createPrivateKey(account.private_key);
    return account;
  } catch {
    // The cause is omitted because a parse error quotes the file, which holds a private key.
    throw new StartupError(
      `FCM_SERVICE_ACCOUNT_FILE=${path} is not a readable service account key file`,
    );
  }
}

function createIosSender(environment: Environment): PushSender | null {
  const isConfigured = Object.keys(apnsEnvironmentSchema.fields).some((name) => environment[name]);
  if (!isConfigured) {
    return null;
  }
  const variables = parseEnvironment(apnsEnvironmentSchema, environment);
  return createApnsSender({
    bundleId: variables.APNS_BUNDLE_ID,
    production: variables.APNS_ENVIRONMENT === 'production',
    token: {
      key: readApnsKey(variables.APNS_KEY_FILE),
      keyId: variables.APNS_KEY_ID,
      teamId: variables.APNS_TEAM_ID,
    },
  });
}

function createAndroidSender(environment: Environment): PushSender | null {
  const path = environment.FCM_SERVICE_ACCOUNT_FILE;
  return path ? createFcmSender(readServiceAccount(path), FCM_BASE_URL) : null;
}

/** Sends through APNs or FCM by the message's platform. Returns null if neither is configured. */
export function createPushSender(environment: Environment): PushSender | null {
  const senders = { ios: createIosSender(environment), android: createAndroidSender(environment) };
  if (!senders.ios && !senders.android) {
    return null;
  }
  return {
    async sendPush(message) {
      const sender = senders[message.platform];
      if (!sender) {
        return { status: 'rejected', reason: `platform=${message.platform} is not configured` };
      }
      return sender.sendPush(message);
    },
    async close() {
      await senders.ios?.close();
      await senders.android?.close();
    },
  };
}
