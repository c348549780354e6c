import { randomUUID } from 'node:crypto';
import { getDocumentUrlPath, type FileVariant, type MutationInput } from '@phone-shop/domain';
import type { ApiMember, StoreClient } from '../../dev/demo/store-client';
import { SAMPLE_PHOTO } from '../../dev/fakes/src/sample-files';
import type { ServerAddress } from './api-users';

type AttachOverrides = Partial<MutationInput<'documents.attach'>>;
type Caller = Pick<ApiMember, 'storeId' | 'token'>;

/** By default, a photo. Its file is not uploaded. */
export async function attachDocument(store: StoreClient, overrides: AttachOverrides) {
  const { documentId } = await store.runMutation('documents.attach', {
    documentId: randomUUID(),
    type: 'photo',
    mimeType: 'image/jpeg',
    ...overrides,
  });
  return documentId;
}

export function publishPhoto(store: StoreClient, documentId: string, expectedPurchaseId: string) {
  return store.runMutation('documents.setPublic', {
    documentId,
    expectedPurchaseId,
    isPublic: true,
  });
}

export function uploadFile(
  { apiUrl, fetch }: ServerAddress,
  { storeId, token }: Caller,
  documentId: string,
  bytes: Uint8Array = SAMPLE_PHOTO.bytes,
) {
  return fetch(apiUrl + getDocumentUrlPath({ storeId, documentId }), {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}` },
    body: new Uint8Array(bytes),
  });
}

export function downloadFile(
  { apiUrl, fetch }: ServerAddress,
  { storeId, token }: Caller,
  documentId: string,
  variant?: FileVariant,
) {
  return fetch(apiUrl + getDocumentUrlPath({ storeId, documentId }, variant), {
    headers: { authorization: `Bearer ${token}` },
  });
}

export async function createUploadedDocument(
  server: ServerAddress,
  member: ApiMember,
  overrides: AttachOverrides,
) {
  const documentId = await attachDocument(member, overrides);
  await uploadFile(server, member, documentId);
  return documentId;
}
