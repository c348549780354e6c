import { randomInt } from 'node:crypto';
import type { ApiMember } from '../../dev/demo/store-client';
import { readLatestCode, type ServerAddress } from './api-users';
import { createCustomer, purchaseDevice } from './factories';

/** Returns a random number with the unassigned prefix 0500, for tests that share an inbox. */
export function createPhoneNumber() {
  return `+90500${randomInt(1_000_000, 10_000_000)}`;
}

export function createIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Buys a device from a new seller, and returns the SMS operations of that purchase. */
export async function purchaseFromSeller(
  server: ServerAddress,
  member: ApiMember,
  { phone = '+905000000077', fullName = 'Elif Şahin' } = {},
) {
  const customerId = await createCustomer(member, { phone, fullName });
  const purchase = await purchaseDevice(member, { customerId });
  const { purchaseId } = purchase;
  const input = { storeId: member.storeId, purchaseId };
  return {
    ...purchase,
    customerId,
    /** Returns the code that the fake sender received. */
    async sendCode() {
      await member.api.smsConfirmations.send.mutate(input);
      return readLatestCode(server, phone);
    },
    verifyCode: (code: string) => member.api.smsConfirmations.verify.mutate({ ...input, code }),
    getConfirmation: () => member.runQuery('smsConfirmations.get', { purchaseId }),
  };
}
