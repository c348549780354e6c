function removeFormatting(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

/** Returns null if `phone` has no digit. */
export function getCallUrl(phone: string): string | null {
  return /\d/.test(phone) ? `tel:${removeFormatting(phone)}` : null;
}

/** Returns null unless `phone` has a country code, which WhatsApp requires. */
export function getWhatsAppUrl(phone: string): string | null {
  const match = /^(?:\+|00)([1-9]\d{6,14})$/.exec(removeFormatting(phone));
  return match && `https://wa.me/${match[1]}`;
}
