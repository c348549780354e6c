import {
  formatImei,
  IMEI_LENGTH,
  parseImei,
  parseSerial,
  stripImeiFormatting,
  type DeviceCode,
} from '@phone-shop/domain';

export const IDENTIFIER_KINDS = ['imei', 'serial'] as const;

export interface IdentifierInput {
  kind: (typeof IDENTIFIER_KINDS)[number];
  text: string;
  /** The second IMEI of a scanned box code. */
  imei2?: string;
}

const EMPTY_IDENTIFIER_INPUT: IdentifierInput = { kind: 'imei', text: '' };

export function toIdentifierInput(code: DeviceCode | null): IdentifierInput {
  if (code?.type === 'imei') {
    return { kind: 'imei', text: formatImei(code.imei), imei2: code.imei2 ?? undefined };
  }
  return code?.type === 'serial' ? { kind: 'serial', text: code.serial } : EMPTY_IDENTIFIER_INPUT;
}

export function parseIdentifier({ kind, text }: IdentifierInput): string | null {
  return kind === 'imei' ? parseImei(text) : parseSerial(text);
}

/** Reports whether the text is invalid in a way that typing more characters cannot fix. */
export function isIdentifierInvalid(input: IdentifierInput): boolean {
  const characters = stripImeiFormatting(input.text);
  const isIncomplete =
    input.kind === 'imei'
      ? /^\d*$/.test(characters) && characters.length < IMEI_LENGTH
      : /^[a-z0-9]{0,3}$/i.test(characters);
  return !isIncomplete && parseIdentifier(input) === null;
}
