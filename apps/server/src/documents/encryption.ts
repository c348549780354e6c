import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// The key depends on `path`, so a file that is copied to another document's path does not decrypt.
function deriveKey(secret: string, path: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', `document:${path}`, KEY_BYTES));
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptFile(secret: string, path: string, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret, path), nonce);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptFile(secret: string, path: string, content: Buffer): Buffer {
  try {
    const nonce = content.subarray(0, NONCE_BYTES);
    const ciphertext = content.subarray(NONCE_BYTES, -TAG_BYTES);
    const decipher = createDecipheriv(ALGORITHM, deriveKey(secret, path), nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(content.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  } catch (cause) {
    throw new Error(`path=${path} is corrupt or was encrypted with another APP_SECRET`, { cause });
  }
}
