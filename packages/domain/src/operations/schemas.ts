import { number, object, string, ValidationError, type StringSchema } from 'yup';
import { DomainError } from '../errors';
import { MAX_PRICE_KURUS } from '../values/money';
import { isPlainDate } from '../values/period';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SHORT_TEXT_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;

/** The part of a yup schema that an operation uses. */
export interface InputSchema<Input> {
  validateSync(value: unknown, options: { strict: true }): Input;
}

/** Validates without casting. The error names the field and the rule, but never the value. */
export function validateInput<Input>(schema: InputSchema<Input>, value: unknown): Input {
  try {
    return schema.validateSync(value ?? {}, { strict: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new DomainError(
        'INVALID_INPUT',
        `path=${error.path || '(root)'} fails rule=${error.type}`,
      );
    }
    // yup runs a rule that reads another field even when that field has the wrong type.
    if (error instanceof TypeError) {
      throw new DomainError('INVALID_INPUT', 'A field fails rule=typeError', { cause: error });
    }
    throw error;
  }
}

// PostgreSQL rejects NUL in text, and an unpaired surrogate has no UTF-8 encoding.
function isStorableText(text: string | null | undefined): boolean {
  return !text || !(text.includes('\0') || /[\ud800-\udfff]/u.test(text));
}

export function createTextSchema(maxLength: number): StringSchema {
  return string().max(maxLength).test('storableText', isStorableText);
}

// Lower case only: PostgreSQL folds the case of a UUID and SQLite does not.
export const idSchema = string().matches(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, {
  name: 'uuid',
});
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).matches(/\S/, { name: 'notBlank' });
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const searchSchema = createTextSchema(MAX_NAME_LENGTH);
export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .email()
  .matches(/@.+\..+/, { name: 'email' });
export const priceSchema = number().integer().min(1).max(MAX_PRICE_KURUS);
export const dateSchema = string().test(
  'date',
  (text) => typeof text !== 'string' || isPlainDate(text),
);
export const timestampSchema = string().test(
  'timestamp',
  (text) => typeof text !== 'string' || (/^[12]/.test(text) && new Date(text).toJSON() === text),
);

export const periodSchema = object({
  startDate: dateSchema.required(),
  endDate: dateSchema.required(),
}).exact();

export const emptyInputSchema = object({}).exact();
