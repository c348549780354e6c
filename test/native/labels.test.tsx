import { screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import { fontBytes } from '../support/labels-fixtures';
import { openTcpConnection, startTcpPrinter } from '../support/labels-tcp-printer';
import { fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

/** Creates a store with one unpublished device, and its owner's phone. */
async function createStoreWithDevice() {
  const owner = await createOwner(server);
  const device = await purchaseDevice(owner, { device: { listPriceKurus: 2_450_000 } });
  const phone = createPhone(owner);
  // Jest replaces a bundled asset with a number.
  phone.printing.readLabelFont = async () => fontBytes;
  phone.fakePrinting.latencyMs = 0;
  return { owner, phone, ...device };
}

/** Saves a discovered printer and closes the app. */
async function savePrinter(phone: ReturnType<typeof createPhone>) {
  const app = renderApp(phone, '/printers');
  await pressControl(/TSC TE210/);
  await pressControl('Use this printer');
  await screen.findByText('Your printer');
  app.unmount();
}

it('prints a test label over TCP to a typed address', async () => {
  const { phone } = await createStoreWithDevice();
  const printer = await startTcpPrinter();
  phone.printing.openConnection = openTcpConnection;
  phone.fakePrinting.advertisedPrinters = [];
  renderApp(phone, '/printers');
  await pressControl(/Add by IP address/);
  await fillField('IP address', printer.address.host);
  await fillField('Port', String(printer.address.port));
  await pressControl('Use this printer');

  await pressControl('Print a test label');

  expect(String(await printer.readReceivedBytes())).toMatch(/^\^XA\^PW400\^LL240.+\^XZ\r\n$/);
});

it('prints offline on the printer that was saved before a restart', async () => {
  const { phone, deviceId } = await createStoreWithDevice();
  await savePrinter(phone);
  phone.fakePlatform.setConnected(false);
  renderApp(phone, `/devices/${deviceId}/label`);

  await pressControl('Print label');

  await screen.findByText("Publish this device's page?");
  expect(phone.fakePrinting.receivedJobs).toMatchObject([{ host: '192.0.2.57', port: 9100 }]);
});

it('resumes a batch after the printer becomes unreachable', async () => {
  const { owner, phone } = await createStoreWithDevice();
  await Promise.all([purchaseDevice(owner), purchaseDevice(owner)]);
  await savePrinter(phone);
  phone.fakePrinting.maxJobCount = 1;
  renderApp(phone, '/labels');
  await pressControl('Select all');
  await pressControl('Print 3 labels');
  await pressControl('Not now');
  await screen.findByText(/Sent 1 of 3 labels. Can't reach the printer at 192.0.2.57/);

  phone.fakePrinting.maxJobCount = Infinity;
  await pressControl('Print 2 labels');

  await screen.findByText('Publish the pages of 2 devices?');
  expect(phone.fakePrinting.receivedJobs).toHaveLength(3);
});

it('shares the previewed image', async () => {
  const { phone, deviceId } = await createStoreWithDevice();
  renderApp(phone, `/devices/${deviceId}/label`);
  const preview = await screen.findByLabelText('Label preview: Apple iPhone 13 · Sıfır · ₺24.500');
  const previewUri = preview.props.source.uri;

  await pressControl('Share image');
  await pressControl('Not now');

  await waitFor(() => expect(phone.fakeSharing.sharedFiles).toHaveLength(1));
  const [{ mimeType, bytes }] = phone.fakeSharing.sharedFiles;
  expect(`data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`).toBe(previewUri);
});

it('publishes a device before sharing its page', async () => {
  const { owner, phone, deviceId, labelCode } = await createStoreWithDevice();
  renderApp(phone, `/devices/${deviceId}`);

  await pressControl('Share page');
  await pressControl('Publish');

  await waitFor(async () =>
    expect(await owner.runQuery('devices.get', { deviceId })).toMatchObject({ isPublic: true }),
  );
  expect(phone.fakeSharing.sharedTexts).toEqual([expect.stringContaining(`/d/${labelCode}`)]);
});

it('offers a new label after a price change', async () => {
  const { phone, deviceId } = await createStoreWithDevice();
  renderApp(phone, `/devices/${deviceId}`);
  await pressControl('Edit');
  await fillField('List price', '23,000');
  await pressControl('Save changes');

  await pressControl('Open label');

  expect(await screen.findByLabelText(/^Label preview: .* ₺23\.000$/)).toBeVisible();
});

it('opens Settings when local network access is denied', async () => {
  const { phone } = await createStoreWithDevice();
  phone.fakePrinting.isLocalNetworkDenied = true;
  renderApp(phone, '/printers');

  await pressControl('Open settings');

  expect(phone.fakePlatform.openedUrls).toEqual(['app-settings:']);
});
