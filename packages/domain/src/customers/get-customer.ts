import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { getCustomerOrThrow } from './customer-records';

export const getCustomer = defineQuery({
  permission: 'member',
  input: object({ customerId: idSchema.required() }).exact(),

  runQuery(context, { customerId }) {
    return getCustomerOrThrow(context, customerId);
  },
});
