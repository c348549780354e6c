export const LABEL_CODE_LENGTH = 10;
export const LABEL_CODE_PATTERN = /^[2-9A-HJ-NP-Z]{10}$/;

// 32 characters, so a random byte maps to one without modulo bias. 0, 1, I and O are excluded.
const LABEL_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** `getRandomBytes` must be a cryptographically secure generator. */
export function createLabelCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return Array.from(getRandomBytes(LABEL_CODE_LENGTH), (byte) =>
    LABEL_CODE_ALPHABET.charAt(byte % LABEL_CODE_ALPHABET.length),
  ).join('');
}

/** Returns the label code of a `/d/<code>` URL on any host, or null. */
export function parseLabelUrl(text: string): string | null {
  const match = /\/d\/([a-z0-9]{10})\/?(?:[?#].*)?$/i.exec(text.trim());
  return match?.[1]?.toUpperCase() ?? null;
}
