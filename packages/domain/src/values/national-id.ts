function sumDigits(text: string, indexes: readonly number[]): number {
  return indexes.reduce((total, index) => total + Number(text[index]), 0);
}

/** Validates the two check digits of an 11-digit T.C. kimlik number. */
export function isValidNationalId(text: string): boolean {
  const digits = text.replace(/\s/g, '');
  if (!/^[1-9]\d{10}$/.test(digits)) {
    return false;
  }
  const oddSum = sumDigits(digits, [0, 2, 4, 6, 8]);
  const evenSum = sumDigits(digits, [1, 3, 5, 7]);
  const tenthDigit = (oddSum * 7 + evenSum * 9) % 10;
  const eleventhDigit = (oddSum + evenSum + tenthDigit) % 10;
  return digits.endsWith(`${tenthDigit}${eleventhDigit}`);
}

/** Validates a 10-digit vergi kimlik number. A sole trader uses the T.C. kimlik number instead. */
export function isValidTaxNumber(text: string): boolean {
  const digits = text.replace(/\s/g, '');
  if (!/^\d{10}$/.test(digits)) {
    return isValidNationalId(digits);
  }
  let checksum = 0;
  for (let index = 0; index < 9; index++) {
    const shiftedDigit = (Number(digits[index]) + 9 - index) % 10;
    checksum += shiftedDigit === 9 ? 9 : (shiftedDigit * 2 ** (9 - index)) % 9;
  }
  return (checksum + Number(digits[9])) % 10 === 0;
}

export function maskNationalId(nationalId: string): string {
  const visibleSuffix = nationalId.length > 4 ? nationalId.slice(-2) : '';
  return visibleSuffix.padStart(nationalId.length, '•');
}
