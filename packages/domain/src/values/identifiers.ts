export const IMEI_LENGTH = 15;

// Text pasted from a phone's settings can contain zero-width and bidirectional control characters.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

function hasValidLuhnChecksum(digits: string): boolean {
  let checksum = 0;
  for (let index = 0; index < digits.length; index++) {
    const weightedDigit = Number(digits[index]) * (index % 2 === 1 ? 2 : 1);
    checksum += weightedDigit > 9 ? weightedDigit - 9 : weightedDigit;
  }
  return checksum % 10 === 0;
}

/** Removes separators and the software version suffix (`/01`) without validating the result. */
export function stripImeiFormatting(text: string): string {
  return text
    .replace(SEPARATOR_PATTERN, '')
    .replace(/\/\d{2}$/, '')
    .replace(/\//g, '');
}

/** Returns the 15 digits of a valid IMEI, or null. */
export function parseImei(text: string): string | null {
  const digits = stripImeiFormatting(text);
  const isValid = /^\d{15}$/.test(digits) && !/^0+$/.test(digits) && hasValidLuhnChecksum(digits);
  return isValid ? digits : null;
}

/**
 * Returns the upper-case serial number, or null. A run of 14 to 16 digits is rejected because it
 * is an IMEI, possibly with a missing, wrong or extra digit.
 */
export function parseSerial(text: string): string | null {
  const serial = text.replace(SEPARATOR_PATTERN, '').replace(/İ/g, 'I').toUpperCase();
  const isValid = /^[A-Z0-9]{4,30}$/.test(serial) && !/^\d{14,16}$/.test(serial);
  return isValid ? serial : null;
}

/** Groups a complete or partial IMEI as `35 123456 123456 7`. */
export function formatImei(digits: string): string {
  const groups = [digits.slice(0, 2), digits.slice(2, 8), digits.slice(8, 14), digits.slice(14)];
  return groups.filter(Boolean).join(' ');
}
