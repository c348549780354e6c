import { randomUUID } from 'node:crypto';
import type { ApiMember } from '../../../dev/demo/store-client';
import { SAMPLE_PHOTO } from '../../../dev/fakes/src/sample-files';
import {
  attachDocument,
  createUploadedDocument,
  publishPhoto,
} from '../../support/documents-factories';
import { ALL_TIME, createCustomer, purchaseDevice } from '../../support/factories';
import { previewFile } from '../../support/imports-files';
import { defineCase, type CaseContext } from './endpoint-case';

const DOCUMENT_PATH = '/stores/:storeId/documents/:documentId';
const EXPORT_PATH = '/stores/:storeId/exports';
const DEVICE_CSV = 'IMEI;Model;Alış\n350000007390418;iPhone 13;12.500';

function createExportInput() {
  return { query: { language: 'en', ...ALL_TIME } };
}

async function createPhotoInput(member: ApiMember) {
  const { deviceId } = await purchaseDevice(member);
  return { documentId: await attachDocument(member, { deviceId }) };
}

async function createPublicPhoto(member: ApiMember, { server }: CaseContext) {
  const { deviceId, purchaseId, labelCode } = await purchaseDevice(member, {
    device: { isPublic: true },
  });
  const photoId = await createUploadedDocument(server, member, { deviceId });
  await publishPhoto(member, photoId, purchaseId);
  return { deviceId, labelCode, photoId };
}

function defineDownloadCases(variant: string) {
  const permissions = [
    ['photo', 'member'],
    ['id', 'viewIdDocuments'],
    ['invoice', 'viewFinance'],
  ] as const;
  return permissions.map(([type, permission]) =>
    defineCase(
      `GET ${DOCUMENT_PATH}/${variant}`,
      permission,
      async (_member, { server, owner }) => {
        const { purchaseId } = await purchaseDevice(owner, {
          customerId: await createCustomer(owner),
        });
        const fields = { type, transactionId: purchaseId };
        return { documentId: await createUploadedDocument(server, owner, fields) };
      },
    ),
  );
}

export const FILE_CASES = [
  defineCase('documents.list', 'member', async (member) => {
    const customerId = await createCustomer(member);
    const { deviceId, purchaseId } = await purchaseDevice(member, { customerId });
    await attachDocument(member, { type: 'warranty', transactionId: purchaseId });
    return { customerId, deviceId, transactionId: purchaseId };
  }),
  defineCase('documents.get', 'member', createPhotoInput),
  defineCase('documents.getCoverPhoto', 'member', async (member, context) => ({
    deviceId: (await createPublicPhoto(member, context)).deviceId,
  })),
  defineCase('documents.attach', 'member', async (member) => ({
    documentId: randomUUID(),
    type: 'photo',
    mimeType: 'image/jpeg',
    deviceId: (await purchaseDevice(member)).deviceId,
  })),
  defineCase('documents.attach', 'member', async (member) => ({
    documentId: randomUUID(),
    type: 'id',
    mimeType: 'image/jpeg',
    customerId: await createCustomer(member),
  })),
  defineCase('documents.attach', 'member', async (member) => ({
    documentId: randomUUID(),
    type: 'invoice',
    mimeType: 'application/pdf',
    transactionId: (await purchaseDevice(member)).purchaseId,
  })),
  defineCase('documents.setPublic', 'member', async (member) => {
    const { deviceId, purchaseId } = await purchaseDevice(member);
    const documentId = await attachDocument(member, { deviceId });
    return { documentId, expectedPurchaseId: purchaseId, isPublic: true };
  }),
  defineCase('documents.delete', 'deleteRecords', createPhotoInput),

  defineCase(`PUT ${DOCUMENT_PATH}/file`, 'member', async (member) => ({
    ...(await createPhotoInput(member)),
    body: SAMPLE_PHOTO.bytes,
  })),
  ...defineDownloadCases('file'),
  ...defineDownloadCases('thumbnail'),

  defineCase('PUT /stores/:storeId/import-file', 'owner', () => ({
    body: Buffer.from(DEVICE_CSV),
  })),
  defineCase('imports.preview', 'owner', async (member, { server }) => {
    const { upload, settings } = await previewFile(server, member, DEVICE_CSV);
    return { ...upload, ...settings };
  }),
  defineCase('imports.commit', 'owner', async (member, { server }) => {
    const { commitInput } = await previewFile(server, member, DEVICE_CSV);
    return commitInput;
  }),

  defineCase(`GET ${EXPORT_PATH}/accessories`, 'member', createExportInput),
  defineCase(`GET ${EXPORT_PATH}/customers`, 'member', createExportInput),
  defineCase(`GET ${EXPORT_PATH}/devices`, 'member', createExportInput),
  defineCase(`GET ${EXPORT_PATH}/transactions`, 'member', createExportInput),
  defineCase(`GET ${EXPORT_PATH}/cash`, 'viewFinance', createExportInput),
  defineCase(`GET ${EXPORT_PATH}/price-list`, 'member', () => ({ query: { language: 'en' } })),

  defineCase('GET /d/:labelCode', 'public', createPublicPhoto),
  defineCase('GET /d/:labelCode/photos/:photoId/file.jpg', 'public', createPublicPhoto),
  defineCase('GET /d/:labelCode/photos/:photoId/thumbnail.jpg', 'public', createPublicPhoto),
];
