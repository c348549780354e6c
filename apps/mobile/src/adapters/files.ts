import { assertFileSize } from '@phone-shop/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FileServices, FileUploadRequest, PickedFile } from '../services';
import { pickImages } from './image-picker';
import { clearSharedFiles } from './sharing';
import { encryptedUploadStorage } from './upload-storage';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

async function pickFile({ mimeTypes }: { mimeTypes: string[] }): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const cachedCopy = new File(asset.uri);
  try {
    assertFileSize(cachedCopy.size);
    return { fileName: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

// expo-file-system uploads only from disk, which would need an unencrypted copy of the file.
function uploadFile({
  url,
  headers,
  bytes,
  signal,
  onProgress,
}: FileUploadRequest): ReturnType<FileServices['uploadFile']> {
  if (signal.aborted) {
    return Promise.reject(new Error('signal was aborted before the upload started'));
  }
  const request = new XMLHttpRequest();
  const abortRequest = (): void => request.abort();
  request.open('PUT', url);
  request.timeout = UPLOAD_TIMEOUT_MS;
  for (const [name, value] of Object.entries(headers)) {
    request.setRequestHeader(name, value);
  }
  request.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.length);
  signal.addEventListener('abort', abortRequest);

  return new Promise((resolve, reject) => {
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    for (const eventName of ['error', 'timeout', 'abort']) {
      request.addEventListener(eventName, () =>
        reject(new Error(`Upload ended with event=${eventName}`)),
      );
    }
    request.onloadend = () => signal.removeEventListener('abort', abortRequest);
    request.send(bytes as Uint8Array<ArrayBuffer>);
  });
}

export const nativeFileServices: FileServices = {
  pickFile,
  pickImages,
  uploadFile,
  uploadStorage: encryptedUploadStorage,
  deleteSharedFiles: () => void clearSharedFiles(),
};
