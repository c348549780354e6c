import { object, type InferType } from 'yup';
import { nameSchema, noteSchema, shortTextSchema } from '../operations/schemas';
import { maskNationalId } from '../values/national-id';
import { formatPhoneNumber, normalizePhoneNumber } from '../values/phone-number';
import { normalizeSearchText } from '../values/search-text';
import type { CustomerRow } from './tables';

export const customerFieldsSchema = object({
  fullName: nameSchema.required(),
  phone: shortTextSchema.nullable(),
  nationalId: shortTextSchema.nullable(),
  note: noteSchema.nullable(),
}).exact();

export type CustomerFields = InferType<typeof customerFieldsSchema>;

export function getContactColumns({
  fullName,
  phone,
}: Pick<CustomerFields, 'fullName' | 'phone'>): Pick<
  CustomerRow,
  'fullName' | 'phone' | 'searchText'
> {
  const phoneDigits = formatPhoneNumber(phone ?? '').replace(/\D/g, '');
  return {
    fullName: fullName.trim(),
    phone: normalizePhoneNumber(phone ?? '') || null,
    searchText: normalizeSearchText(`${fullName} ${phoneDigits}`),
  };
}

export function getNationalIdColumns(
  text: string | null,
): Pick<CustomerRow, 'nationalId' | 'maskedNationalId'> {
  const nationalId = text?.replace(/\s/g, '').toUpperCase() || null;
  return { nationalId, maskedNationalId: nationalId && maskNationalId(nationalId) };
}
