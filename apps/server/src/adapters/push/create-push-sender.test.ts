import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { APNS_PRIVATE_KEY } from '../../../../../test/support/push-stub-servers';
import { createPushSender } from './create-push-sender';

const APNS_VARIABLES = {
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'com.example.shop',
};

function writeKeyFile(content: string) {
  const directory = mkdtempSync(join(tmpdir(), 'push-key-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'key');
  writeFileSync(path, content);
  return path;
}

it('returns null when neither service is configured', () => {
  expect(createPushSender({})).toBeNull();
});

it('refuses an incomplete APNs configuration', () => {
  expect(() => createPushSender(APNS_VARIABLES)).toThrow('APNS_KEY_FILE is a required field');
});

it('refuses an APNs key file that holds no private key', () => {
  const environment = { ...APNS_VARIABLES, APNS_KEY_FILE: writeKeyFile('text') };

  expect(() => createPushSender(environment)).toThrow('is not a readable .p8 private key');
});

it('refuses a JSON file that is not a service account key', () => {
  const environment = { FCM_SERVICE_ACCOUNT_FILE: writeKeyFile('{"project_info":{}}') };

  expect(() => createPushSender(environment)).toThrow('is not a readable service account key file');
});

it('creates a sender when only APNs is configured', () => {
  const environment = { ...APNS_VARIABLES, APNS_KEY_FILE: writeKeyFile(APNS_PRIVATE_KEY) };

  // The sender has Apple's address, and connects only when it sends, so this test must not send.
  const sender = createPushSender(environment);
  onTestFinished(() => sender?.close());

  expect(sender).not.toBeNull();
});
