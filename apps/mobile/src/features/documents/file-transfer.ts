import {
  DomainError,
  getDocumentUrlPath,
  isErrorCode,
  type DocumentKey,
  type FileVariant,
} from '@phone-shop/domain';
import { withTimeout, type UploadTransport } from '@phone-shop/sync';
import type { Network, Services } from '../../services';

const DOWNLOAD_TIMEOUT_MS = 2 * 60_000;

export function buildFileRequest(
  network: Network,
  token: string,
  key: DocumentKey,
  variant: FileVariant = 'file',
): { url: string; headers: Record<string, string> } {
  return {
    url: network.apiUrl + getDocumentUrlPath(key, variant),
    headers: { authorization: `Bearer ${token}` },
  };
}

export function throwNetworkError(cause: unknown): never {
  throw new DomainError('SERVICE_UNAVAILABLE', 'The file request got no response', { cause });
}

function parseErrorCode(body: string): unknown {
  try {
    return (JSON.parse(body) as { error: { data: { code: unknown } } }).error.data.code;
  } catch {
    return null;
  }
}

export function toResponseError(status: number, body: string): DomainError {
  const code = parseErrorCode(body);
  // A response without the server's error body comes from a proxy.
  const proxyCode = status === 413 ? 'FILE_TOO_LARGE' : 'SERVICE_UNAVAILABLE';
  return new DomainError(
    isErrorCode(code) ? code : proxyCode,
    `The file request failed with status=${status}`,
  );
}

export function createUploadTransport(
  { network, uploadFile }: Pick<Services, 'network' | 'uploadFile'>,
  token: string,
): UploadTransport {
  return async (key, transfer) => {
    const { url, headers } = buildFileRequest(network, token, key);
    const { status, body } = await uploadFile({
      ...transfer,
      url,
      headers: { ...headers, 'content-type': 'application/octet-stream' },
    }).catch(throwNetworkError);
    if (status !== 204) {
      throw toResponseError(status, body);
    }
  };
}

/** On Android, Expo's fetch resolves with a partial body if the connection fails during it. */
export async function readResponseBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer().catch(throwNetworkError));
  if (bytes.length < Number(response.headers.get('content-length'))) {
    throw new DomainError('SERVICE_UNAVAILABLE', `The body ended at byteCount=${bytes.length}`);
  }
  return bytes;
}

async function fetchFile(network: Network, token: string, key: DocumentKey): Promise<Uint8Array> {
  const { url, headers } = buildFileRequest(network, token, key);
  const response = await network.fetch(url, { headers }).catch(throwNetworkError);
  if (!response.ok) {
    throw toResponseError(response.status, await response.text().catch(throwNetworkError));
  }
  return readResponseBytes(response);
}

export function downloadFile(
  network: Network,
  token: string,
  key: DocumentKey,
): Promise<Uint8Array> {
  return withTimeout(fetchFile(network, token, key), DOWNLOAD_TIMEOUT_MS);
}
