import type { UploadStorage } from '@phone-shop/sync';
import { fromByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { nativeStorageServices } from './storage';

const KEY_NAME = 'uploadEncryptionKey';
const KEY_BYTES = 32;

function getEncryptionKey(): Promise<AESEncryptionKey> {
  const { secureStorage } = nativeStorageServices;
  let encodedKey = secureStorage.getItem(KEY_NAME);
  if (encodedKey === null) {
    encodedKey = fromByteArray(getRandomValues(new Uint8Array(KEY_BYTES)));
    secureStorage.setItem(KEY_NAME, encodedKey);
  }
  return AESEncryptionKey.import(encodedKey, 'base64');
}

function getFile(name: string): File {
  return new File(Paths.document, 'uploads', name);
}

/** A queued file can be a photo of an ID, so it is encrypted with a key that stays on this phone. */
export const encryptedUploadStorage: UploadStorage = {
  async writeFile(name, bytes) {
    const sealedData = await aesEncryptAsync(bytes, await getEncryptionKey());
    const content = await sealedData.combined();
    const file = getFile(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  },

  async readFile(name) {
    const sealedData = AESSealedData.fromCombined(await getFile(name).bytes());
    return aesDecryptAsync(sealedData, await getEncryptionKey());
  },

  deleteFile(name) {
    const file = getFile(name);
    if (file.exists) {
      file.delete();
    }
    return Promise.resolve();
  },
};
