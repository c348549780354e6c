function parseTurkishNationalNumber(text: string): string | null {
  const compactText = text.replace(/[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]/g, '');
  return /^(?:\+90|0090|90)?0?([2-58]\d{9})$/.exec(compactText)?.[1] ?? null;
}

/** Returns a Turkish mobile number in E.164 format, or null. */
export function parseTurkishMobileNumber(text: string): string | null {
  const nationalNumber = parseTurkishNationalNumber(text);
  return nationalNumber?.startsWith('5') ? `+90${nationalNumber}` : null;
}

/** Returns a Turkish number in E.164 format, and any other number as typed. */
export function normalizePhoneNumber(text: string): string {
  const nationalNumber = parseTurkishNationalNumber(text);
  return nationalNumber ? `+90${nationalNumber}` : text.trim();
}

/** Formats a Turkish number as `0532 123 45 67`, and returns any other number unchanged. */
export function formatPhoneNumber(text: string): string {
  const nationalNumber = parseTurkishNationalNumber(text);
  return nationalNumber?.replace(/^(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4') ?? text;
}
