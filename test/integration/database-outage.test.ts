import { expect, it, vi } from 'vitest';
import { createEmail, createOwner } from '../support/api-users';
import { addCashEntry, listCashMovements } from '../support/factories';
import { inviteStaff } from '../support/members';
import { createTestPhone } from '../support/test-phone';
import { createTestServer } from '../support/test-server';
import { callEndpoint } from './support/call-endpoint';
import { startDatabaseProxy } from './support/database-proxy';
import { getLongPollInput, trackLongPolls } from './support/long-poll';
import { listDeviceIds, purchaseUntilFault } from './support/write-load';

async function createProxiedServer() {
  const proxy = await startDatabaseProxy();
  const server = await createTestServer({ environment: proxy.environment });
  async function endOutage() {
    await expect
      .poll(() => callEndpoint(server, null, 'GET /health'))
      .toHaveProperty('status', 503);
    proxy.endOutage();
    await expect
      .poll(() => callEndpoint(server, null, 'GET /health'))
      .toHaveProperty('status', 200);
  }
  return { server, owner: await createOwner(server), startOutage: proxy.startOutage, endOutage };
}

it('answers a write with 503 during an outage', async () => {
  const { owner, startOutage } = await createProxiedServer();

  startOutage();

  await expect(addCashEntry(owner)).rejects.toMatchObject({
    data: { code: 'SERVICE_UNAVAILABLE', httpStatus: 503 },
  });
});

it('keeps every purchase that it acknowledged before an outage under load', async () => {
  const { owner, startOutage, endOutage } = await createProxiedServer();

  const acknowledgedIds = await purchaseUntilFault(owner, startOutage);
  await endOutage();

  expect(await listDeviceIds(owner)).toEqual(expect.arrayContaining(acknowledgedIds));
});

it('applies what a phone recorded during an outage', async () => {
  const { owner, startOutage, endOutage } = await createProxiedServer();
  const phone = await createTestPhone(owner);
  startOutage();
  await addCashEntry(phone, { note: 'Kira' });
  await Promise.allSettled([phone.syncAll()]);

  await endOutage();
  await phone.syncAll();

  expect(await listCashMovements(owner)).toMatchObject([{ note: 'Kira' }]);
});

it('resumes live updates after an outage', async () => {
  const { server, owner, startOutage, endOutage } = await createProxiedServer();
  const connect = vi.spyOn(server.context.changeListener, 'connect');
  startOutage();
  await expect.poll(() => connect).toHaveResolved();
  await endOutage();
  const countLongPolls = trackLongPolls(server);
  const longPoll = owner.api.sync.waitForChange.query(await getLongPollInput(owner));
  await expect.poll(countLongPolls).toBe(1);

  await addCashEntry(owner);

  expect(await longPoll).toMatchObject({ changedStoreIds: [owner.storeId] });
});

it('resumes jobs after an outage that starts during a job', async () => {
  const { server, owner, startOutage, endOutage } = await createProxiedServer();
  const sendMail = vi.spyOn(server.context.mailer, 'sendMail');
  const invitation = inviteStaff(owner);
  sendMail.mockImplementationOnce(() => invitation.then(startOutage));
  await endOutage();
  const recipient = createEmail();

  await inviteStaff(owner, recipient);

  await expect.poll(() => sendMail).toHaveBeenCalledWith(expect.objectContaining({ recipient }));
});
