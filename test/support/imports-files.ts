import { randomUUID } from 'node:crypto';
import {
  getExportUrlPath,
  getImportUrlPath,
  type ExportKind,
  type ImportSettings,
} from '@phone-shop/domain';
import type { ApiMember } from '../../dev/demo/store-client';
import type { ServerAddress } from './api-users';

type FileContent = string | Uint8Array;

export function sendImportFile(server: ServerAddress, member: ApiMember, content: FileContent) {
  return server.fetch(server.apiUrl + getImportUrlPath(member.storeId), {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'application/octet-stream',
    },
    body: typeof content === 'string' ? content : new Uint8Array(content),
  });
}

/** Uploads and previews a file. `commitInput` is the input that commits its first batch. */
export async function previewFile(
  server: ServerAddress,
  owner: ApiMember,
  content: FileContent,
  settings: Partial<ImportSettings> = {},
) {
  const response = await sendImportFile(server, owner, content);
  const { uploadId } = (await response.json()) as { uploadId: string };
  const upload = { storeId: owner.storeId, uploadId };
  const preview = await owner.api.imports.preview.query({ ...upload, ...settings });
  const commitInput = { ...upload, ...preview.settings, commitId: randomUUID(), batchIndex: 0 };
  return { ...preview, upload, commitInput, items: preview.rows.accepted.map(({ item }) => item) };
}

/** Imports a file as the app does, and returns the number of added records. */
export async function importFile(server: ServerAddress, owner: ApiMember, content: FileContent) {
  const { commitInput, batchCount } = await previewFile(server, owner, content);
  let addedCount = 0;
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    const result = await owner.api.imports.commit.mutate({ ...commitInput, batchIndex });
    addedCount += result.addedCount;
  }
  return addedCount;
}

export function requestExport(
  server: ServerAddress,
  member: ApiMember,
  kind: ExportKind | 'price-list',
  parameters: Record<string, string> = {},
) {
  const query = new URLSearchParams({ language: 'en', ...parameters });
  return server.fetch(`${server.apiUrl}${getExportUrlPath(member.storeId, kind)}?${query}`, {
    headers: { authorization: `Bearer ${member.token}` },
  });
}

export async function downloadExport(...request: Parameters<typeof requestExport>) {
  const response = await requestExport(...request);
  return Buffer.from(await response.arrayBuffer());
}
