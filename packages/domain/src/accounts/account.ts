import { object, type InferType } from 'yup';
import type { Role } from '../memberships/permissions';
import { nameSchema, shortTextSchema } from '../operations/schemas';
import type { Timestamp } from '../values/period';

export const storeFieldsSchema = object({
  name: nameSchema.required(),
  phone: shortTextSchema.required(),
  city: shortTextSchema.required(),
  taxNumber: shortTextSchema.nullable(),
}).exact();

export type StoreFields = InferType<typeof storeFieldsSchema>;

export interface AccountStore {
  id: string;
  name: string;
  phone: string;
  city: string;
  taxNumber: string | null;
  role: Role;
}

/** What the server knows about the signed-in user. The phone keeps a copy for offline use. */
export interface Account {
  /** Increases whenever anything in the account changes. */
  version: number;
  user: { id: string; email: string; name: string };
  stores: AccountStore[];
  sessionExpiresAt: Timestamp;
  /** The origin of the public device pages, for label URLs. */
  publicUrl: string;
}
