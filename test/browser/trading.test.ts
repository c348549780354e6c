import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import type { ApiUser } from '../../dev/demo/store-client';
import { createEmail, createOwner, readLatestCode } from '../support/api-users';
import { openBrowserPhone, type BrowserPhone } from '../support/browser-phone';
import { listCashMovements, purchaseDevice } from '../support/factories';
import { buildPreview, startPreview, type Preview } from '../support/preview';
import { createTestServer, type TestServer } from '../support/test-server';

let preview: Preview;

beforeAll(async () => {
  await buildPreview();
  preview = await startPreview();
});

afterAll(() => preview.close());

async function openPhone({ apiUrl }: TestServer, user?: ApiUser) {
  const phone = await openBrowserPhone(preview, { apiUrl, user });
  onTestFinished(phone.close);
  await phone.page.goto('/');
  await phone.waitForText(user ? 'Net cash' : 'Send code');
  return phone;
}

async function signUp(phone: BrowserPhone, server: TestServer) {
  const email = createEmail();
  await phone.fillField('E-mail', email);
  await phone.pressControl('Send code');
  await phone.waitForText('Check your e-mail');
  await phone.fillField('Sign-in code', await readLatestCode(server, email));
  await phone.fillField('Store name', 'Merkez İletişim');
  await phone.fillField('City', 'İzmir');
  await phone.fillField('Phone', '0500 000 00 01');
  await phone.pressControl('Create store');
}

async function buyPhone(phone: BrowserPhone) {
  await phone.pressControl('Buy');
  await phone.fillField('IMEI', '35-000000-739041-8');
  await phone.pressControl('Continue');
  await phone.pressRow('Choose model');
  await phone.fillField('Brand or model', 'Model X');
  await phone.pressRow('Use “Model X”');
  await phone.fillField('Purchase price', '12.000');
  await phone.pressControl('New', 'radio');
  await phone.pressControl('Buy for ₺12,000');
  await phone.pressControl('Done');
}

async function sellPhone(phone: BrowserPhone) {
  await phone.pressControl('Sell');
  await phone.pressRow('…');
  await phone.fillField('Sale price', '14500');
  await phone.pressControl('Sell for ₺14,500');
  await phone.waitForText('Sale saved');
}

it('signs up, buys and sells a phone, and shows the margin and the cash', async () => {
  const server = await createTestServer();
  const phone = await openPhone(server);
  await signUp(phone, server);

  await buyPhone(phone);
  await sellPhone(phone);

  await phone.waitForText('₺2,500');
  await phone.pressControl('Done');
  await expect.poll(() => phone.page.getByLabel(/^Net cash/).textContent()).toContain('₺2,500.00');
  expect(phone.consoleErrors).toEqual([]);
});

it('lands each write once after buying, selling and restarting with the server stopped', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const phone = await openPhone(server, owner);
  await server.app.close();

  await buyPhone(phone);
  await sellPhone(phone);
  await phone.page.goto('/');
  await phone.waitForText('Offline. 2 changes will sync when you reconnect.');
  await createTestServer({ environment: { PORT: new URL(server.apiUrl).port } });

  await expect
    .poll(() => listCashMovements(owner))
    .toMatchObject([{ amountKurus: 1_450_000 }, { amountKurus: 1_200_000 }]);
});

it('shows the conflict on the second of two phones that sold one device offline', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  await purchaseDevice(owner);
  const firstPhone = await openPhone(server, owner);
  const secondPhone = await openPhone(server, owner);
  await secondPhone.setConnected(false);
  await sellPhone(secondPhone);
  await secondPhone.pressControl('Done');
  await sellPhone(firstPhone);
  await expect.poll(() => listCashMovements(owner)).toHaveLength(2);

  await secondPhone.setConnected(true);

  await secondPhone.pressRow('1 change needs attention');
  await secondPhone.waitForText('This device has already been sold or has left the stock.');
  expect(await listCashMovements(owner)).toHaveLength(2);
});
