import { randomUUID } from 'node:crypto';
import type { DocumentOwner } from '@phone-shop/domain';
import { createOwner } from '@phone-shop/test/api-users';
import { downloadFile } from '@phone-shop/test/documents-factories';
import { purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { openTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createUploadTransport } from '../../../../apps/mobile/src/features/documents/file-transfer';
import { createFakeFileServices } from '../../../../dev/fakes/src/files';
import { createFakePlatformServices } from '../../../../dev/fakes/src/platform';
import { SAMPLE_PDF, SAMPLE_PHOTO } from '../../../../dev/fakes/src/sample-files';
import { UploadQueue } from './upload-queue';

async function createSetup() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const device = await purchaseDevice(owner);
  const localFiles = new Map<string, string>();
  const platform = createFakePlatformServices({ ...server, languageCode: 'en' });
  const { uploadStorage, uploadFile, fakeFiles } = createFakeFileServices({
    ...platform,
    preferenceStorage: {
      getItem: (key) => localFiles.get(key) ?? null,
      setItem: (key, value) => localFiles.set(key, value),
      removeItem: (key) => localFiles.delete(key),
    },
  });

  async function openPhone(sqlite?: Parameters<typeof openTestPhone>[1]) {
    const phone = await openTestPhone(owner, sqlite);
    const transport = createUploadTransport({ ...platform, uploadFile }, owner.token);
    const queue = new UploadQueue({ syncClient: phone.client, storage: uploadStorage, transport });
    onTestFinished(() => queue.stop());
    return {
      ...phone,
      queue,
      async attachPhoto(documentOwner: DocumentOwner, bytes = SAMPLE_PHOTO.bytes) {
        const input = {
          documentId: randomUUID(),
          type: 'photo',
          mimeType: 'image/jpeg',
          ...documentOwner,
        } as const;
        await queue.attachFile(owner.storeId, input, bytes);
        return input;
      },
      syncAndUpload: () => phone.syncAll().then(() => queue.processUploads()),
    };
  }

  const phone = await openPhone();
  await phone.syncAll();
  return {
    server,
    owner,
    device,
    deviceId: device.deviceId,
    phone,
    openPhone,
    localFiles,
    fakeFiles,
  };
}

async function createRejectedSale() {
  const setup = await createSetup();
  const { owner, phone, device } = setup;
  const { saleId } = await sellDevice(phone, device);
  const attachInput = await phone.attachPhoto({ transactionId: saleId });
  const conflictingSale = await sellDevice(owner, device);
  await phone.syncAndUpload();
  return { ...setup, saleId, attachInput, conflictingSale };
}

it('uploads a photo attached offline once, after a restart', async () => {
  const { server, owner, deviceId, phone, openPhone, fakeFiles } = await createSetup();
  const { documentId } = await phone.attachPhoto({ deviceId });
  await phone.client.close();

  const restartedPhone = await openPhone(phone.sqlite);
  await restartedPhone.syncAndUpload();
  await restartedPhone.queue.processUploads();
  await restartedPhone.syncAndUpload();

  expect((await downloadFile(server, owner, documentId)).status).toBe(200);
  expect(fakeFiles.uploadedUrls).toHaveLength(1);
});

it('sends nothing until the server has the document', async () => {
  const { deviceId, phone, fakeFiles } = await createSetup();
  await phone.attachPhoto({ deviceId });

  await phone.queue.processUploads();

  expect(fakeFiles.uploadedUrls).toEqual([]);
});

it('deletes the local file once a pull confirms the upload', async () => {
  const { deviceId, phone, localFiles } = await createSetup();
  await phone.attachPhoto({ deviceId });
  await phone.syncAndUpload();

  await phone.syncAndUpload();

  expect(localFiles.size).toBe(0);
});

it("retries by itself after the server's storage fails", async () => {
  const { server, owner, deviceId, phone } = await createSetup();
  vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  phone.queue.start();

  const { documentId } = await phone.attachPhoto({ deviceId });
  await phone.syncAll();

  await expect.poll(async () => (await downloadFile(server, owner, documentId)).status).toBe(200);
});

it('continues past a file that the server refuses', async () => {
  const { deviceId, phone } = await createSetup();
  await phone.attachPhoto({ deviceId }, SAMPLE_PDF.bytes);
  await phone.attachPhoto({ deviceId });

  await phone.syncAndUpload();

  expect(Object.values(phone.queue.state.getState())).toEqual([
    { status: 'failed', errorCode: 'UNSUPPORTED_FILE_TYPE' },
    { status: 'uploaded' },
  ]);
});

it("uploads a rejected sale's file after the sale and the attachment are resubmitted", async () => {
  const { server, owner, device, phone, saleId, attachInput, conflictingSale } =
    await createRejectedSale();
  await owner.runMutation('transactions.delete', { transactionId: conflictingSale.saleId });
  await phone.syncAndUpload();

  await sellDevice(phone, device, { saleId });
  await phone.runMutation('documents.attach', attachInput);
  await phone.syncAndUpload();

  expect((await downloadFile(server, owner, attachInput.documentId)).status).toBe(200);
});

it('deletes the local file when its rejected attachment is dismissed', async () => {
  const { phone, localFiles } = await createRejectedSale();
  const { id } = await phone.client.database
    .selectFrom('rejectedMutation')
    .select('id')
    .where('operationName', '=', 'documents.attach')
    .executeTakeFirstOrThrow();

  await phone.runMutation('rejectedMutations.dismiss', { rejectedMutationId: id });
  await phone.syncAndUpload();

  expect(localFiles.size).toBe(0);
});

it('keeps a file through a sign-out', async () => {
  const { deviceId, phone, localFiles } = await createSetup();
  await phone.attachPhoto({ deviceId });
  await phone.syncAll();

  await phone.client.eraseServerData();
  await phone.queue.processUploads();

  expect(localFiles.size).toBe(1);
});

it('discards the file of a document that was deleted before its upload', async () => {
  const { deviceId, phone, localFiles, fakeFiles } = await createSetup();
  const { documentId } = await phone.attachPhoto({ deviceId });

  await phone.runMutation('documents.delete', { documentId });
  await phone.syncAndUpload();

  expect(fakeFiles.uploadedUrls).toEqual([]);
  expect(localFiles.size).toBe(0);
});
