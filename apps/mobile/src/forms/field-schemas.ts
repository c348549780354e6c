import {
  createTextSchema,
  emailSchema,
  formatAmount,
  formatMoney,
  MAX_PRICE_KURUS,
  normalizeEmail,
  parseImei,
  parseMoney,
  parseSerial,
  priceSchema,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { string, type StringSchema } from 'yup';
import { getLanguage } from '../i18n';

/** A form keeps every text field as typed. An empty optional field passes each rule below. */
export type TextSchema = StringSchema<string>;

export function createRuleSchema(
  getMessage: () => string,
  isValid: (text: string) => boolean,
): TextSchema {
  return string()
    .defined()
    .test('rule', getMessage, (text) => text.trim() === '' || isValid(text.trim()));
}

export function requireText(
  schema: TextSchema,
  getMessage = () => t('validation.required'),
): TextSchema {
  return schema.test('required', getMessage, (text) => text.trim() !== '');
}

export function createTextFieldSchema(maxLength: number): TextSchema {
  return createRuleSchema(
    () => t('validation.tooLong', { maxLength }),
    (text) => createTextSchema(maxLength).isValidSync(text),
  );
}

/** Also accepts zero. */
export const amountFieldSchema = createRuleSchema(
  () => t('validation.moneyFormat'),
  (text) => parseMoney(text) !== null,
);

export const moneyFieldSchema = amountFieldSchema.test(
  'range',
  () => t('validation.moneyRange', { maximum: formatMoney(MAX_PRICE_KURUS, getLanguage()) }),
  (text) => priceSchema.isValidSync(parseMoney(text) ?? undefined),
);

export const requiredMoneyFieldSchema = requireText(moneyFieldSchema, () =>
  t('validation.moneyRequired'),
);

export const emailFieldSchema = requireText(
  createRuleSchema(
    () => t('validation.email'),
    (text) => emailSchema.isValidSync(normalizeEmail(text)),
  ),
  () => t('validation.email'),
);

export const imeiFieldSchema = createRuleSchema(
  () => t('validation.imei'),
  (text) => parseImei(text) !== null,
);

export const serialFieldSchema = createRuleSchema(
  () => t('validation.serial'),
  (text) => parseSerial(text) !== null,
);

export function toNullableText(text: string): string | null {
  return text.trim() || null;
}

/** Returns 0 for an empty or malformed amount. */
export function toKurus(text: string): number {
  return parseMoney(text) ?? 0;
}

/** Returns the text of a money field. An absent amount gives an empty field. */
export function toAmountText(amountKurus: number | null | undefined): string {
  return amountKurus ? formatAmount(amountKurus, getLanguage()) : '';
}
