import { MAX_IMAGE_SIDE_PIXELS } from '@phone-shop/domain';
import { toByteArray } from 'base64-js';
import { Directory } from 'expo-file-system';
import { t } from 'i18next';
import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import type { FileServices } from '../services';

const MAX_SELECTION_COUNT = 10;

// `forceJpg` and a quality below 1 make both platforms re-encode, which converts HEIC and drops GPS.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: MAX_IMAGE_SIDE_PIXELS,
  compressImageMaxHeight: MAX_IMAGE_SIDE_PIXELS,
  compressImageQuality: 0.8,
  forceJpg: true,
  includeBase64: true,
} as const;

const ANDROID_APP_DIRECTORY_PATTERN = /^file:\/\/.*\/Android\/data\/[^/]+/;
// The camera's original, the compressed copy and the gallery copy, which `clean()` leaves behind.
const ANDROID_PICKER_DIRECTORIES = ['files/Pictures', 'cache/temp'];

async function openPicker(source: 'camera' | 'gallery'): Promise<Image[]> {
  if (source === 'camera') {
    return [await ImagePicker.openCamera(PICKER_OPTIONS)];
  }
  return ImagePicker.openPicker({
    ...PICKER_OPTIONS,
    multiple: true,
    maxFiles: MAX_SELECTION_COUNT,
    loadingLabelText: t('common.loading'),
    // The iOS picker has no Turkish text for the count.
    showsSelectedCount: false,
  });
}

async function deletePickerFiles(images: Image[]): Promise<void> {
  const appDirectoryUri = images[0]?.path.match(ANDROID_APP_DIRECTORY_PATTERN)?.[0];
  if (appDirectoryUri) {
    ANDROID_PICKER_DIRECTORIES.map((path) => new Directory(appDirectoryUri, path))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  }
  await ImagePicker.clean();
}

export const pickImages: FileServices['pickImages'] = async (source) => {
  try {
    const images = await openPicker(source);
    await deletePickerFiles(images);
    return images.flatMap(({ data }) => (data ? [toByteArray(data)] : []));
  } catch (error) {
    const { code } = error as { code?: PickerErrorCode };
    if (code === 'E_PICKER_CANCELLED') {
      return [];
    }
    if (code === 'E_NO_CAMERA_PERMISSION' || code === 'E_NO_LIBRARY_PERMISSION') {
      return 'permission_denied';
    }
    throw error;
  }
};
