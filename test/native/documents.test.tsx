import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { createUploadedDocument } from '../support/documents-factories';
import { purchaseDevice } from '../support/factories';
import { fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

async function createSetup() {
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner);
  return {
    owner,
    deviceId,
    phone: createPhone(owner),
    waitForServerDocuments: (expectedDocuments: object[]) =>
      waitFor(async () => {
        expect((await owner.runQuery('documents.list', {})).items).toMatchObject(expectedDocuments);
      }),
  };
}

it('uploads a photo attached offline once, after a restart', async () => {
  const { deviceId, phone, waitForServerDocuments } = await createSetup();
  const app = renderApp(phone, `/devices/${deviceId}`);
  await pressControl('Photo');
  phone.fakePlatform.setConnected(false);
  await pressControl('Take a photo');
  await screen.findByText('Pending');

  app.unmount();
  phone.fakePlatform.setConnected(true);
  renderApp(phone);

  await waitForServerDocuments([{ type: 'photo', uploadedAt: expect.any(String) }]);
  expect(phone.fakeFiles.uploadedUrls).toHaveLength(1);
});

it('saves the PDF that is attached to a sale', async () => {
  const { deviceId, phone, waitForServerDocuments } = await createSetup();
  renderApp(phone, `/devices/${deviceId}/sell`);
  await fillField('Sale price', '14500');

  await pressControl('Invoice');
  await pressControl('Choose a PDF');
  await screen.findByText('fatura.pdf');
  await pressControl('Sell for ₺14,500');

  await waitForServerDocuments([
    { type: 'invoice', fileName: 'fatura.pdf', uploadedAt: expect.any(String) },
  ]);
});

it('refuses a PDF above 10 MB beside the buttons', async () => {
  const { deviceId, phone } = await createSetup();
  phone.fakeFiles.pickedFile = { fileName: 'large.pdf', bytes: new Uint8Array(11_000_000) };
  renderApp(phone, `/devices/${deviceId}`);

  await pressControl('Invoice');
  await pressControl('Choose a PDF');

  expect(await screen.findByText('A file can be at most 10 MB.')).toBeVisible();
});

it('makes a photo public from the viewer', async () => {
  const { owner, deviceId, phone, waitForServerDocuments } = await createSetup();
  renderApp(phone, `/documents/${await createUploadedDocument(server, owner, { deviceId })}`);

  fireEvent(await screen.findByLabelText('Show on the public page'), 'valueChange', true);

  await waitForServerDocuments([{ isPublic: true }]);
});

it('shares a document from the archive', async () => {
  const { owner, deviceId, phone } = await createSetup();
  await createUploadedDocument(server, owner, { type: 'warranty', deviceId });
  renderApp(phone, '/archive');

  await pressControl(/Warranty card/);
  await pressControl('Share');

  await waitFor(() =>
    expect(phone.fakeSharing.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]),
  );
});

it('deletes a document after a confirmation', async () => {
  const { owner, deviceId, phone } = await createSetup();
  await createUploadedDocument(server, owner, { type: 'warranty', deviceId });
  renderApp(phone, '/archive');
  await pressControl(/Warranty card/);

  await pressControl('Delete');
  await screen.findByText('Delete this file?');
  await pressControl('Delete');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});
