import type { PrinterAddress } from '../../services';

export const DEFAULT_PORT = 9100;
const MAX_PORT = 65_535;
const MAX_OCTET = 255;

/** Returns the canonical IPv4 address, or null. The Turkish decimal keypad has only a comma. */
export function parseIpAddress(text: string): string | null {
  const octets = text.trim().split(/[.,]/);
  const isValid =
    octets.length === 4 &&
    octets.every((octet) => /^\d{1,3}$/.test(octet) && Number(octet) <= MAX_OCTET);
  // A configuration report pads octets with zeros, which a resolver can read as octal.
  return isValid ? octets.map(Number).join('.') : null;
}

export function isValidPort(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT;
}

export function formatAddress({ host, port }: PrinterAddress): string {
  return port === DEFAULT_PORT ? host : `${host}:${port}`;
}
