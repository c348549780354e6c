import { sql, type RawBuilder } from 'kysely';
import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { idSchema, shortTextSchema } from '../operations/schemas';
import { normalizePhoneNumber } from '../values/phone-number';
import { getNationalIdColumns } from './customer-columns';
import type { CustomerRow } from './tables';
import { selectVisibleNationalId } from './visibility';

export interface DuplicateCustomer extends Pick<
  CustomerRow,
  'id' | 'version' | 'fullName' | 'phone'
> {
  matchedField: 'nationalId' | 'phone';
}

/** ID numbers are compared only with `viewIdDocuments`, because a match reveals the number. */
export const findDuplicateCustomer = defineQuery({
  permission: 'member',
  input: object({
    phone: shortTextSchema.nullable(),
    nationalId: shortTextSchema.nullable(),
    excludedCustomerId: idSchema,
  }).exact(),

  async runQuery(context, input) {
    async function findMatch(
      matchedField: DuplicateCustomer['matchedField'],
      column: RawBuilder<string | null>,
      value: string | null,
    ): Promise<DuplicateCustomer | null> {
      if (!value) {
        return null;
      }
      const customers = await context.database
        .selectFrom('customer')
        .select(['id', 'version', 'fullName', 'phone'])
        .where('storeId', '=', context.storeId)
        .where('deletedAt', 'is', null)
        .where(column, '=', value)
        .orderBy('createdAt')
        .execute();
      const customer = customers.find(({ id }) => id !== input.excludedCustomerId);
      return customer ? { ...customer, matchedField } : null;
    }

    const { nationalId } = getNationalIdColumns(input.nationalId ?? null);
    return (
      (await findMatch('nationalId', selectVisibleNationalId(context.membership), nationalId)) ??
      (await findMatch('phone', sql.ref('phone'), normalizePhoneNumber(input.phone ?? '')))
    );
  },
});
