import { act, screen } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import { fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

const IMEI = '350000007390418';

async function openRegistryCheck({ isReachable = true } = {}) {
  const phone = createPhone(await createOwner(server));
  phone.fakeWebView.isReachable = isReachable;
  renderApp(phone, '/devices/identify');
  await fillField('IMEI', IMEI);
  await pressControl('Registry check');
  await screen.findByText('Copied. Paste it into the page.');
  return phone;
}

async function pasteResult(text: string) {
  const phone = await openRegistryCheck();
  await pressControl('Record result');
  phone.fakePlatform.clipboardText = text;
  await pressControl('Paste result');
}

it('copies the IMEI when the registry check opens', async () => {
  const phone = await openRegistryCheck();

  expect(phone.fakePlatform.clipboardText).toBe('350000007390418');
});

it('carries a pasted result and its model to Purchase', async () => {
  await pasteResult('IMEI NUMARASI KAYITLI\nMarka: Samsung, Model Bilgileri: SM-S926B/DS');
  await screen.findByRole('radio', { name: /Galaxy S24\+/, checked: true });
  await pressControl('Save result');
  await screen.findByText('This IMEI is registered.');

  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: /Samsung Galaxy S24\+/ })).toBeVisible();
  expect(screen.getByText('This IMEI is registered.')).toBeVisible();
});

it('refuses a pasted result for another IMEI', async () => {
  await pasteResult('350000000000006\nIMEI NUMARASI KAYITLI');

  expect(await screen.findByText(/That result is for another IMEI/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Registered' })).not.toBeChecked();
});

it('keeps the chosen result when the typed model contains a status word', async () => {
  await openRegistryCheck();
  await pressControl('Record result');
  await pressControl('Blocked', 'radio');

  await fillField('Model in the registry', 'iPhone 13 yenilenmiş');

  expect(await screen.findByDisplayValue('iPhone 13 yenilenmiş')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Blocked' })).toBeChecked();
});

it('keeps a model picked from the catalog when the model text changes', async () => {
  await openRegistryCheck();
  await pressControl('Record result');
  await pressControl('Pick from catalog');
  await fillField('Brand or model', 's24 ultra');
  await pressControl(/Galaxy S24 Ultra/);

  await fillField('Model in the registry', 'SM-S928B');

  expect(await screen.findByRole('radio', { name: /Galaxy S24 Ultra/ })).toBeChecked();
});

it('loads the page again after a failure', async () => {
  const phone = await openRegistryCheck({ isReachable: false });
  await screen.findByText("Couldn't load e-Devlet");
  phone.fakeWebView.isReachable = true;

  await pressControl('Try again');

  expect(await screen.findByText('https://www.turkiye.gov.tr/imei-sorgulama')).toBeVisible();
});

it('explains that the registry check needs a connection', async () => {
  const phone = createPhone(await createOwner(server));
  renderApp(phone, '/devices/identify');
  await fillField('IMEI', IMEI);
  await act(async () => phone.fakePlatform.setConnected(false));

  await pressControl('Registry check');

  expect(await screen.findByText('Registry check needs a connection')).toBeVisible();
});

it('records a recheck from Device detail', async () => {
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner);
  renderApp(createPhone(owner), `/devices/${deviceId}`);

  await pressControl(/Not checked/);
  await pressControl('Record result');
  await pressControl('Blocked', 'radio');
  await pressControl('Save result');

  expect(await screen.findByText('Blocked · Today')).toBeVisible();
});

it('asks for confirmation before buying a cloned device', async () => {
  renderApp(
    createPhone(await createOwner(server)),
    `/devices/purchase?imei=${IMEI}&registryStatus=cloned`,
  );
  await pressControl(/Choose model/);
  await fillField('Brand or model', 's24 ultra');
  await pressControl(/Galaxy S24 Ultra/);
  await pressControl('New', 'radio');
  await fillField('Purchase price', '9000');

  await pressControl('Buy for ₺9,000');

  expect(await screen.findByText('Buy this device anyway?')).toBeVisible();
});

it("suggests an earlier device's model and price from the IMEI", async () => {
  const owner = await createOwner(server);
  await purchaseDevice(owner, { device: { imei: '350000000000006' } });

  renderApp(createPhone(owner), `/devices/purchase?imei=${IMEI}`);

  expect(await screen.findByRole('button', { name: /Suggested from the IMEI/ })).toHaveTextContent(
    /Apple iPhone 13/,
  );
  expect(await screen.findByText('Last bought for ₺12,000 · Today')).toBeVisible();
});

it('replaces the suggested model when the IMEI is corrected', async () => {
  const owner = await createOwner(server);
  await purchaseDevice(owner, { device: { imei: '350000000000006' } });
  await purchaseDevice(owner, { device: { imei: '350000010000004', modelText: 'iPhone 15' } });
  renderApp(createPhone(owner), `/devices/purchase?imei=${IMEI}`);
  await screen.findByRole('button', { name: /Suggested from the IMEI/ });

  await pressControl(/More details/);
  await fillField('IMEI', '350000017390416');

  expect(await screen.findByRole('button', { name: /Apple iPhone 15/ })).toBeVisible();
});
