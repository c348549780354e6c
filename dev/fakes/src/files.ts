import { assertFileSize } from '@phone-shop/domain';
import type { FileServices, KeyValueStorage, PickedFile } from '@phone-shop/mobile/services';
import type { FakeDependencies } from './platform';
import { SAMPLE_PDF, SAMPLE_PHOTO } from './sample-files';

export interface FakeFileServices extends FileServices {
  fakeFiles: {
    /** What the camera and the gallery return. An empty array is a cancellation. */
    pickedImages: Uint8Array[];
    /** What the file picker returns. Null is a cancellation. */
    pickedFile: PickedFile | null;
    /** The URL of each upload that reached the server. */
    uploadedUrls: string[];
  };
}

function createFakeUploadStorage(storage: KeyValueStorage): FileServices['uploadStorage'] {
  return {
    writeFile: async (name, bytes) => storage.setItem(`upload/${name}`, bytes.join()),
    async readFile(name) {
      const content = storage.getItem(`upload/${name}`);
      if (content === null) {
        throw new Error(`name=${name} is not in the upload storage`);
      }
      return Uint8Array.from(content.split(','), Number);
    },
    deleteFile: async (name) => void storage.removeItem(`upload/${name}`),
  };
}

export function createFakeFileServices({
  network,
  permissions,
  preferenceStorage,
}: Pick<FakeDependencies, 'network' | 'permissions' | 'preferenceStorage'>): FakeFileServices {
  const fakeFiles: FakeFileServices['fakeFiles'] = {
    pickedImages: [SAMPLE_PHOTO.bytes],
    pickedFile: SAMPLE_PDF,
    uploadedUrls: [],
  };
  return {
    fakeFiles,
    async pickFile() {
      assertFileSize(fakeFiles.pickedFile?.bytes.length ?? 0);
      return fakeFiles.pickedFile;
    },
    async pickImages(source) {
      const isDenied =
        source === 'camera' && (await permissions.requestPermission('camera')) !== 'granted';
      return isDenied ? 'permission_denied' : fakeFiles.pickedImages;
    },
    async uploadFile({ url, headers, bytes, signal, onProgress }) {
      onProgress(0.5);
      const body = new Uint8Array(bytes);
      const response = await network.fetch(url, { method: 'PUT', headers, body, signal });
      fakeFiles.uploadedUrls.push(url);
      return { status: response.status, body: await response.text() };
    },
    uploadStorage: createFakeUploadStorage(preferenceStorage),
    deleteSharedFiles: () => undefined,
  };
}
