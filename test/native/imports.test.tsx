import { screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import { pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

async function chooseCsvFile(content: string) {
  const owner = await createOwner(server);
  const phone = createPhone(owner);
  phone.fakeFiles.pickedFile = { fileName: 'stok.csv', bytes: Buffer.from(content) };
  renderApp(phone, '/import');
  await pressControl('Choose a file');
  return phone;
}

it('imports a file after the owner maps an unknown column', async () => {
  await chooseCsvFile('IMEI;Makine\n356938035643809;iPhone 13');

  await pressControl('Match columns');
  await pressControl(/^Makine/);
  await pressControl('Model', 'radio');
  await pressControl('Done');
  await pressControl('Add 1 device');
  await pressControl('See devices');

  expect(await screen.findByText('…43809')).toBeTruthy();
});

it('continues an import that lost its connection', async () => {
  const phone = await chooseCsvFile('Ürün;Adet\nKablo;5');
  await screen.findByText('Kablo');
  const fetchSpy = jest.spyOn(phone.network, 'fetch').mockRejectedValue(new TypeError('Offline'));
  await pressControl('Add 1 accessory');
  await screen.findByText('The import was interrupted');

  fetchSpy.mockRestore();
  await pressControl('Continue');

  expect(await screen.findByText('1 accessory added')).toBeTruthy();
});

it('shares the device export as an XLSX file', async () => {
  const phone = createPhone(await createOwner(server));
  renderApp(phone, '/export');

  await pressControl(/In stock and sold/);

  await waitFor(() =>
    expect(phone.fakeSharing.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(/^devices-[\d-]+\.xlsx$/) },
    ]),
  );
});

it('shares the price list as a message', async () => {
  const owner = await createOwner(server);
  await purchaseDevice(owner, { device: { listPriceKurus: 1_450_000 } });
  const phone = createPhone(owner);
  renderApp(phone, '/export');

  await pressControl(/Price list/);
  await pressControl('Share as a message');

  await waitFor(() =>
    expect(phone.fakeSharing.sharedTexts).toEqual([
      expect.stringContaining('Apple iPhone 13 – ₺14,500'),
    ]),
  );
});
