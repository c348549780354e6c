import { object } from 'yup';
import { recordUpdate } from '../audit/record-change';
import { assertPermission } from '../memberships/permissions';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema, nameSchema } from '../operations/schemas';
import { customerFieldsSchema, getContactColumns, getNationalIdColumns } from './customer-columns';
import { getCustomerOrThrow } from './customer-records';

const changesSchema = customerFieldsSchema.shape({ fullName: nameSchema });

export const updateCustomer = defineMutation({
  permission: 'member',
  input: object({ customerId: idSchema.required(), changes: changesSchema.required() }).exact(),

  async applyMutation(context, { customerId, changes }) {
    const customer = await getCustomerOrThrow(context, customerId);
    // Rejecting a stale phone's edit would store the erased data again, in the rejected input.
    if (customer.isErased) {
      return { customerId };
    }
    const { fullName = customer.fullName, phone = customer.phone, nationalId, note } = changes;
    const isNationalIdChanged = nationalId !== undefined;
    if (isNationalIdChanged && customer.maskedNationalId !== null) {
      assertPermission(context.membership, 'viewIdDocuments');
    }

    const contact = getContactColumns({ fullName, phone });
    await updateRow(context, 'customer', customerId, {
      ...contact,
      ...(isNationalIdChanged && getNationalIdColumns(nationalId)),
      note,
    });
    // The audit entry records that the ID number changed, and no digit of it.
    await recordUpdate(
      context,
      { recordType: 'customer', recordId: customerId, recordName: contact.fullName },
      { ...customer, maskedNationalId: false },
      {
        fullName: contact.fullName,
        phone: contact.phone,
        maskedNationalId: isNationalIdChanged,
        note,
      },
    );
    return { customerId };
  },
});
