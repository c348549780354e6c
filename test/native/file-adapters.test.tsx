import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import ImagePicker from 'react-native-image-crop-picker';
import { nativeFileServices } from '../../apps/mobile/src/adapters/files';
import { nativeSharingServices } from '../../apps/mobile/src/adapters/sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({ openCamera: jest.fn(), clean: jest.fn() }));

const { pickFile, pickImages, uploadFile } = nativeFileServices;
const { pdf, sharing } = nativeSharingServices;
const openCamera = ImagePicker.openCamera as jest.Mock;

const BYTES = new Uint8Array([1, 2, 3]);

function createFile(uri: string, bytes: Uint8Array) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

function mockPickedFile(bytes: Uint8Array) {
  const file = createFile(`${Paths.cache.uri}picked.pdf`, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'Fatura.pdf', lastModified: 0 }],
  });
  return file;
}

describe('pickFile', () => {
  it("returns the file's name and bytes", async () => {
    mockPickedFile(BYTES);

    expect(await pickFile({ mimeTypes: [] })).toEqual({ fileName: 'Fatura.pdf', bytes: BYTES });
  });

  it("deletes the picker's copy", async () => {
    const cachedCopy = mockPickedFile(BYTES);

    await pickFile({ mimeTypes: [] });

    expect(cachedCopy.exists).toBe(false);
  });

  it('returns null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile({ mimeTypes: [] })).toBeNull();
  });
});

describe('pickImages', () => {
  it("returns the photo's bytes", async () => {
    openCamera.mockResolvedValue({ path: '/tmp/photo.jpg', data: 'AQID' });

    expect(await pickImages('camera')).toEqual([BYTES]);
  });

  it("deletes the camera's original on Android", async () => {
    const directoryUri = 'file:///storage/Android/data/com.phoneshop.inventory/files/Pictures';
    const original = createFile(`${directoryUri}/original.jpg`, BYTES);
    openCamera.mockResolvedValue({ path: `${directoryUri}/compressed.jpg`, data: 'AQID' });

    await pickImages('camera');

    expect(original.exists).toBe(false);
  });

  it.each([
    ['E_PICKER_CANCELLED', []],
    ['E_NO_CAMERA_PERMISSION', 'permission_denied'],
    ['E_NO_LIBRARY_PERMISSION', 'permission_denied'],
  ])('maps code=%s to %j', async (code, expected) => {
    openCamera.mockRejectedValue({ code });

    expect(await pickImages('camera')).toEqual(expected);
  });

  it('rejects with any other error', async () => {
    openCamera.mockRejectedValue({ code: 'E_CANNOT_SAVE_IMAGE' });

    await expect(pickImages('camera')).rejects.toEqual({ code: 'E_CANNOT_SAVE_IMAGE' });
  });
});

describe('uploadFile', () => {
  it('rejects if the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    const request = { url: '', headers: {}, bytes: BYTES, onProgress: jest.fn() };

    await expect(uploadFile({ ...request, signal: controller.signal })).rejects.toThrow('aborted');
  });
});

describe('shareFile', () => {
  const file = { mimeType: 'application/pdf', bytes: BYTES };

  it('replaces a path separator in the file name', async () => {
    await sharing.shareFile({ ...file, fileName: '8/256 GB.pdf' });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/shared/8-256-GB.pdf', {
      mimeType: 'application/pdf',
    });
  });

  it('deletes the previously shared file', async () => {
    await sharing.shareFile({ ...file, fileName: 'first.pdf' });

    await sharing.shareFile({ ...file, fileName: 'second.pdf' });

    expect(new File(Paths.cache, 'shared/first.pdf').exists).toBe(false);
  });
});

describe('printPdf', () => {
  it('resolves if the user closes the print dialog', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(pdf.printPdf('')).resolves.toBeUndefined();
  });

  it('rejects if the print job fails', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(pdf.printPdf('')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});
