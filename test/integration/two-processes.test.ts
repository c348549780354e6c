import { beforeAll, expect, it, vi } from 'vitest';
import { createEmail } from '../support/api-users';
import { createUploadedDocument, downloadFile } from '../support/documents-factories';
import { addCashEntry, listCashMovements, purchaseDevice, sellDevice } from '../support/factories';
import { inviteStaff } from '../support/members';
import { createIncorrectCode } from '../support/sms-purchases';
import { createTestPhone } from '../support/test-phone';
import { callEndpoint } from './support/call-endpoint';
import { connectMember, setUpDeployment, type ServerProcess } from './support/deployment';
import { addForwardedFor } from './support/forwarded-for';

const deployment = setUpDeployment();
let first: ServerProcess;
let second: ServerProcess;

// The database is empty, so both processes try to migrate it.
beforeAll(async () => {
  const environment = { TRUSTED_PROXY_COUNT: '1', MAX_SIGN_IN_REQUESTS_PER_HOUR: '30' };
  [first, second] = await Promise.all([
    deployment.startProcess(environment),
    deployment.startProcess(environment),
  ]);
});

it('updates a phone that is connected to the other process', async () => {
  const owner = await deployment.createOwner(first);
  const phone = await createTestPhone(connectMember(second, owner));
  const waitForChange = vi.spyOn(phone.transport, 'waitForChange');
  phone.client.loop.start();
  await expect.poll(() => waitForChange).toHaveBeenCalled();

  await addCashEntry(owner, { note: 'Kira' });

  await expect.poll(() => listCashMovements(phone)).toMatchObject([{ note: 'Kira' }]);
});

it('accepts one of two concurrent sales of a device', async () => {
  const owner = await deployment.createOwner(first);
  const device = await purchaseDevice(owner);

  const results = await Promise.allSettled([
    sellDevice(owner, device),
    sellDevice(connectMember(second, owner), device),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('serves a file that the other process stored', async () => {
  const owner = await deployment.createOwner(first);
  const { deviceId } = await purchaseDevice(owner);

  const documentId = await createUploadedDocument(first, owner, { deviceId });

  expect((await downloadFile(second, owner, documentId)).status).toBe(200);
});

it('refuses a session that was revoked through the other process', async () => {
  const owner = await deployment.createOwner(first);

  await callEndpoint(second, owner, 'auth.signOut');

  expect(await callEndpoint(first, owner, 'account.get')).toHaveProperty('outcome', 'UNAUTHORIZED');
});

it('runs each job once', async () => {
  const owner = await deployment.createOwner(first);
  const emails = Array.from({ length: 10 }, createEmail);

  await Promise.all(emails.map((email) => inviteStaff(owner, email)));

  await expect
    .poll(() => emails.map((email) => deployment.listMails(email).length))
    .toEqual(Array(10).fill(1));
});

it('shares the resend delay', async () => {
  const email = createEmail();
  await deployment.requestCode(first, email);

  const { outcome } = await callEndpoint(second, null, 'auth.requestCode', { email });

  expect(outcome).toBe('RESEND_TOO_SOON');
});

it('evaluates only five of ten concurrent attempts at a code', async () => {
  const email = createEmail();
  const input = { email, code: createIncorrectCode(await deployment.requestCode(first, email)) };
  const servers = Array(5).fill([first, second]).flat();

  const responses = await Promise.all(
    servers.map((server) => callEndpoint(server, null, 'auth.verifyCode', input)),
  );

  // The fifth incorrect attempt already reports that the attempts are used up.
  expect(responses.map(({ outcome }) => outcome).sort()).toEqual([
    ...Array(6).fill('CODE_ATTEMPTS_EXCEEDED'),
    ...Array(4).fill('CODE_INCORRECT'),
  ]);
});

it("shares a client's sign-in limit", async () => {
  const input = { email: createEmail(), code: '000000' };
  const verifyCode = (server) =>
    callEndpoint(addForwardedFor(server, '192.0.2.1'), null, 'auth.verifyCode', input);

  await Promise.all(Array(30).fill(first).map(verifyCode));

  expect(await verifyCode(second)).toHaveProperty('outcome', 'RATE_LIMITED');
});
