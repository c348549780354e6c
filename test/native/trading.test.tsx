import { screen } from '@testing-library/react-native';
import { createEmail, createOwner, readLatestCode } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import {
  chooseTypedModel,
  createSeller,
  fillField,
  openTab,
  pressControl,
} from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

const VALID_IMEI = '350000007390418';

it('acceptance 1: a new account sees an empty dashboard', async () => {
  const email = createEmail();
  renderApp(createPhone());
  await fillField('E-mail', email);
  await pressControl('Send code');
  await screen.findByText('Check your e-mail');
  await fillField('Sign-in code', await readLatestCode(server, email));

  await fillField('Store name', 'Merkez İletişim');
  await fillField('City', 'İzmir');
  await fillField('Phone', '0500 000 00 01');
  await pressControl('Create store');

  expect(await screen.findByRole('button', { name: 'Add first device' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  expect(await screen.findByLabelText('Bought · 0 devices: ₺0')).toBeVisible();
  expect(screen.getByLabelText('Sold · 0 devices: ₺0')).toBeVisible();
  expect(screen.getByLabelText(/^Net cash.*: ₺0$/)).toBeVisible();
});

it('acceptance 2: an IMEI with a wrong check digit is rejected', async () => {
  renderApp(createPhone(await createOwner(server)), '/devices/identify');

  await fillField('IMEI', '350000007390412');

  expect(await screen.findByText(/This IMEI isn't valid/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('acceptance 3: a purchase creates the device and its cash movement', async () => {
  renderApp(createPhone(await createOwner(server)));
  await pressControl('Buy');
  await fillField('IMEI', VALID_IMEI);
  await pressControl('Continue');

  await chooseTypedModel('Model X');
  await fillField('Purchase price', '12,000');
  await createSeller('Mert Yıldız');
  await pressControl('Buy for ₺12,000');
  await pressControl('Done');

  await openTab('Devices');
  expect(await screen.findByText('In stock · 0 days')).toBeVisible();
  await openTab('Cash');
  expect(await screen.findByRole('button', { name: /Device purchase · Cash/ })).toHaveTextContent(
    /−₺12,000/,
  );
});

it('acceptance 6: a sale records its margin and raises the sales total', async () => {
  const owner = await createOwner(server);
  await purchaseDevice(owner, { priceKurus: 1_200_000 });
  renderApp(createPhone(owner));
  await pressControl('Sell');
  await pressControl(/In stock/);

  await fillField('Sale price', '14.500');
  await pressControl('Sell for ₺14,500');
  await pressControl('Done');

  expect(await screen.findByLabelText('Sold · 1 device: ₺14,500')).toBeVisible();
  await openTab('Devices');
  await pressControl('Sold 1', 'radio');
  await pressControl(/Sold · 0 days/);
  expect(await screen.findByLabelText('Margin: ₺2,500')).toBeVisible();
});

it('shows a malformed price beside its field in Turkish and keeps the text', async () => {
  renderApp(createPhone(await createOwner(server), 'tr'), `/devices/purchase?imei=${VALID_IMEI}`);
  await fillField('Alış fiyatı', '12.34.5');

  await pressControl('Alışı kaydet');

  expect(await screen.findByText('Tutarı 12.500 veya 12.500,50 biçiminde girin.')).toBeVisible();
  expect(screen.getByLabelText('Alış fiyatı')).toHaveDisplayValue('12.34.5');
});

it('asks before selling below cost', async () => {
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner, { priceKurus: 1_200_000 });
  renderApp(createPhone(owner), `/devices/${deviceId}/sell`);
  await fillField('Sale price', '11000');

  await pressControl('Sell for ₺11,000');

  expect(await screen.findByText('This device cost ₺12,000. You would lose ₺1,000.')).toBeVisible();
});

it('opens offline after a restart and shows the queued entry as pending', async () => {
  const phone = createPhone(await createOwner(server));
  const app = renderApp(phone, '/cash/new');
  await fillField('Amount', '500');
  phone.fakePlatform.setConnected(false);
  await pressControl('Record ₺500 out');
  await screen.findByText('Pending');

  app.unmount();
  renderApp(phone);

  expect(await screen.findByText('Offline. 1 change will sync when you reconnect.')).toBeVisible();
  expect(await screen.findByText('Pending')).toBeVisible();
});

it('returns to sign-in when the session is revoked', async () => {
  const owner = await createOwner(server);
  await owner.api.auth.signOut.mutate();

  renderApp(createPhone(owner));

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

it('explains that sign-in failed when the server is unreachable', async () => {
  const phone = createPhone();
  phone.fakePlatform.setConnected(false);
  renderApp(phone);
  await fillField('E-mail', createEmail());

  await pressControl('Send code');

  expect(await screen.findByText("Can't sign in, try again")).toBeVisible();
});
