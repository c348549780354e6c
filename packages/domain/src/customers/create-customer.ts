import { getCreationColumns } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { insertRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { customerFieldsSchema, getContactColumns, getNationalIdColumns } from './customer-columns';

export const createCustomer = defineMutation({
  permission: 'member',
  input: customerFieldsSchema.shape({ customerId: idSchema.required() }),

  async applyMutation(context, { customerId, ...fields }) {
    await insertRow(context, 'customer', {
      ...getCreationColumns(context),
      ...getContactColumns(fields),
      ...getNationalIdColumns(fields.nationalId ?? null),
      id: customerId,
      note: fields.note,
    });
    return { customerId };
  },
});
