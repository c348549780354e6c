import type { GeneratorContext, Generators } from './generator-context';

const NOT_ERASED = "searchText <> ''";

/** Matches every name, phone number and ID number that `createCustomerFields` returns. */
export const PERSONAL_DATA_PATTERN = /Müşteri|0500 000|100000001\d\d/;

function createCustomerFields({ pickInteger }: GeneratorContext) {
  return {
    fullName: `Müşteri ${pickInteger(1, 999)}`,
    phone: `0500 000 00 ${pickInteger(10, 99)}`,
    nationalId: `100000001${pickInteger(10, 99)}`,
  };
}

/** Returns null, a walk-in customer, if the replica has no customer. */
export async function pickCustomerId({ pickRow }: GeneratorContext) {
  return (await pickRow('customer', NOT_ERASED))?.id ?? null;
}

export const customerGenerators: Generators = {
  async 'customers.create'(context) {
    return { ...createCustomerFields(context), customerId: context.createId() };
  },

  async 'customers.update'(context) {
    const customerId = await pickCustomerId(context);
    const changes = context.pickFields(createCustomerFields(context));
    return customerId ? { customerId, changes } : undefined;
  },

  async 'customers.erase'(context) {
    const customerId = await pickCustomerId(context);
    return customerId ? { customerId } : undefined;
  },

  async 'smsConfirmations.skip'({ pickRow }) {
    const purchase = await pickRow(
      'deviceTransaction',
      "deletedAt is null and kind = 'purchase' and customerId is not null",
    );
    return purchase && { purchaseId: purchase.id };
  },
};
