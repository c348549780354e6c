import { formatPhoneNumber } from '@phone-shop/domain';

/** Uses no-break spaces, so that a sentence never wraps inside the number. */
export function formatRecipient(phone: string | null | undefined): string {
  return formatPhoneNumber(phone ?? '').replace(/ /g, '\u00a0');
}
