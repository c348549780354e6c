import { deriveId } from '../operations/synced-row';
import { parseImei } from '../values/identifiers';

/** The largest QR code holds 7,089 characters. */
export const MAX_SCANNED_CODE_LENGTH = 10_000;

const MAX_STORED_CHARACTER_COUNT = 120;
const HASH_LENGTH = 8;

// Control characters, unpaired surrogates and noncharacters are invalid in PostgreSQL or in XML.
const UNSTORABLE_PATTERN = /[^\u0020-\u007e\u00a0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Returns one storable line. A truncated code ends in a hash, so different codes stay different. */
export function normalizeScannedCode(text: string): string {
  const code =
    parseImei(text) ?? text.trim().replace(/\s+/g, ' ').replace(UNSTORABLE_PATTERN, '\ufffd');
  const characters = Array.from(code);
  if (characters.length <= MAX_STORED_CHARACTER_COUNT) {
    return code;
  }
  const prefix = characters.slice(0, MAX_STORED_CHARACTER_COUNT).join('');
  return `${prefix}…${deriveId(code, 'scannedCode').slice(0, HASH_LENGTH)}`;
}
