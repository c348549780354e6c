import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_FILE_BYTES } from '@phone-shop/domain';
import { createOwner } from '@phone-shop/test/api-users';
import { getDocumentDirectory } from '@phone-shop/test/databases';
import {
  attachDocument,
  createUploadedDocument,
  downloadFile,
  uploadFile,
} from '@phone-shop/test/documents-factories';
import { createCustomer, purchaseDevice } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createTestServer, getWorkerDatabaseUrl } from '@phone-shop/test/test-server';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { SAMPLE_PDF, SAMPLE_PHOTO } from '../../../../dev/fakes/src/sample-files';
import { deleteCustomerDocuments } from '../../../../packages/domain/src/documents/delete-customer-documents';
import { runStoreMutation } from '../sync/run-store-mutation';

async function createIdDocument(mimeType: 'image/jpeg' | 'application/pdf' = 'image/jpeg') {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  const documentId = await attachDocument(owner, { type: 'id', mimeType, customerId });
  const rootDirectory = getDocumentDirectory(new URL(getWorkerDatabaseUrl()).pathname);
  return {
    server,
    owner,
    customerId,
    documentId,
    storeDirectory: join(rootDirectory, owner.storeId),
  };
}

async function createUploadedIdImage() {
  const setup = await createIdDocument();
  await uploadFile(setup.server, setup.owner, setup.documentId);
  return setup;
}

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

async function readImageMetadata(response: Response) {
  return sharp(await response.arrayBuffer()).metadata();
}

async function readErrorCode(response: Response) {
  return (await response.json()).error.data.code;
}

describe('upload', () => {
  it.each([
    ['file', 1600, 800],
    ['thumbnail', 400, 200],
  ] as const)('stores the %s as a JPEG of %i by %i', async (variant, width, height) => {
    const { server, owner, documentId } = await createIdDocument();

    await uploadFile(server, owner, documentId, await createImage(3200, 1600).png().toBuffer());

    const response = await downloadFile(server, owner, documentId, variant);
    expect(await readImageMetadata(response)).toMatchObject({ format: 'jpeg', width, height });
  });

  it('removes the EXIF data after applying its orientation', async () => {
    const { server, owner, documentId } = await createIdDocument();
    const image = createImage(200, 100)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });

    await uploadFile(server, owner, documentId, await image.jpeg().toBuffer());

    const { width, height, exif } = await readImageMetadata(
      await downloadFile(server, owner, documentId),
    );
    expect({ width, height, exif }).toEqual({ width: 100, height: 200, exif: undefined });
  });

  it.each([
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a PDF', SAMPLE_PDF.bytes],
    ['a truncated image', SAMPLE_PHOTO.bytes.subarray(0, 200)],
    ['an empty body', new Uint8Array()],
  ])('refuses %s as an image', async (_description, bytes) => {
    const { server, owner, documentId } = await createIdDocument();

    const response = await uploadFile(server, owner, documentId, bytes);

    expect(await readErrorCode(response)).toBe('UNSUPPORTED_FILE_TYPE');
  });

  it('refuses a file above 10 MB', async () => {
    const { server, owner, documentId } = await createIdDocument();

    const response = await server.app.inject({
      method: 'PUT',
      url: `/stores/${owner.storeId}/documents/${documentId}/file`,
      headers: { authorization: `Bearer ${owner.token}` },
      body: Buffer.alloc(MAX_FILE_BYTES + 1),
    });

    expect(response.json().error.data).toEqual({ code: 'FILE_TOO_LARGE', httpStatus: 413 });
  });

  it('refuses an image above 25 megapixels', async () => {
    const { server, owner, documentId } = await createIdDocument();
    const image = await createImage(5001, 5000).jpeg().toBuffer();

    const response = await uploadFile(server, owner, documentId, image);

    expect(await readErrorCode(response)).toBe('IMAGE_TOO_LARGE');
  });

  it('keeps the first file when the upload is repeated', async () => {
    const { server, owner, documentId } = await createUploadedIdImage();

    const response = await uploadFile(
      server,
      owner,
      documentId,
      await createImage(9, 9).png().toBuffer(),
    );

    expect(response.status).toBe(204);
    expect(await readImageMetadata(await downloadFile(server, owner, documentId))).toMatchObject({
      width: 240,
    });
  });

  it("refuses another store's owner", async () => {
    const { server, owner, documentId } = await createIdDocument();
    const { token } = await createOwner(server);

    expect((await uploadFile(server, { ...owner, token }, documentId)).status).toBe(403);
  });
});

describe('download of an ID image', () => {
  it('is allowed with viewIdDocuments, and may not be cached', async () => {
    const { server, owner, documentId } = await createUploadedIdImage();
    const staff = await addStaff(server, owner, ['viewIdDocuments']);

    const response = await downloadFile(server, staff, documentId);

    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  it.each(['file', 'thumbnail'] as const)(
    'refuses the %s to staff without viewIdDocuments',
    async (variant) => {
      const { server, owner, documentId } = await createUploadedIdImage();
      const staff = await addStaff(server, owner, ['viewFinance']);

      expect((await downloadFile(server, staff, documentId, variant)).status).toBe(403);
    },
  );

  it("refuses another store's owner", async () => {
    const { server, owner, documentId } = await createUploadedIdImage();
    const { token } = await createOwner(server);

    expect((await downloadFile(server, { ...owner, token }, documentId)).status).toBe(403);
  });

  it("does not find the document through another store's path", async () => {
    const { server, documentId } = await createUploadedIdImage();

    expect((await downloadFile(server, await createOwner(server), documentId)).status).toBe(404);
  });

  it('refuses a signed-out caller', async () => {
    const { server, owner, documentId } = await createUploadedIdImage();

    expect((await downloadFile(server, { ...owner, token: '' }, documentId)).status).toBe(401);
  });
});

describe('storage', () => {
  it('holds a file encrypted, and serves it unchanged', async () => {
    const { server, owner, documentId, storeDirectory } = await createIdDocument('application/pdf');

    await uploadFile(server, owner, documentId, SAMPLE_PDF.bytes);

    const response = await downloadFile(server, owner, documentId);
    expect(new Uint8Array(await response.arrayBuffer())).toEqual(SAMPLE_PDF.bytes);
    expect(await readFile(join(storeDirectory, documentId, 'file'), 'latin1')).not.toContain(
      '%PDF',
    );
  });

  it('never serves a truncated file', async () => {
    const { server, owner, documentId, storeDirectory } = await createUploadedIdImage();
    const filePath = join(storeDirectory, documentId, 'file');

    await writeFile(filePath, (await readFile(filePath)).subarray(0, 500));

    expect((await downloadFile(server, owner, documentId)).status).toBe(500);
  });

  it('answers a failed write with 503', async () => {
    const { server, owner, documentId } = await createIdDocument();
    vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    expect((await uploadFile(server, owner, documentId)).status).toBe(503);
  });

  it('serves no file after a failed write', async () => {
    const { server, owner, documentId } = await createIdDocument();
    vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await uploadFile(server, owner, documentId);

    expect((await downloadFile(server, owner, documentId)).status).toBe(404);
  });

  it('accepts the retry of a failed write', async () => {
    const { server, owner, documentId } = await createIdDocument();
    vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await uploadFile(server, owner, documentId);

    expect((await uploadFile(server, owner, documentId)).status).toBe(204);
  });

  it('answers a failed read with 503', async () => {
    const { server, owner, documentId } = await createUploadedIdImage();
    vi.spyOn(server.context.fileStorage, 'readFile').mockRejectedValueOnce(new Error('EIO'));

    expect((await downloadFile(server, owner, documentId)).status).toBe(503);
  });
});

describe('removal of files', () => {
  it('follows the deletion of a document', async () => {
    const { owner, documentId, storeDirectory } = await createUploadedIdImage();

    await owner.runMutation('documents.delete', { documentId });

    await expect.poll(() => readdir(storeDirectory)).toEqual([]);
  });

  it('follows the deletion of a store', async () => {
    const { server, owner, storeDirectory } = await createUploadedIdImage();

    await server.context.database.deleteFrom('store').where('id', '=', owner.storeId).execute();

    await expect.poll(() => readdir(storeDirectory)).toEqual([]);
  });

  it("spares the device photos when a customer's documents are erased", async () => {
    const { server, owner, customerId, storeDirectory } = await createUploadedIdImage();
    const { purchaseId } = await purchaseDevice(owner, { customerId });
    const photoId = await createUploadedDocument(server, owner, { transactionId: purchaseId });

    await runStoreMutation(server.context, { ...owner, permission: 'owner' }, (context) =>
      deleteCustomerDocuments(context, customerId),
    );

    await expect.poll(() => readdir(storeDirectory)).toEqual([photoId]);
  });
});
