import { object, type InferType } from 'yup';
import type { MemberAccess, Role } from '../memberships/permissions';
import { nameSchema, shortTextSchema } from '../operations/schemas';
import type { Language } from '../values/language';
import type { Timestamp } from '../values/period';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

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

/** A pending invitation to the user's address. */
export interface AccountInvitation extends MemberAccess {
  membershipId: string;
  storeName: string;
  storeCity: string;
  inviterName: string;
}

export interface AccountUser {
  id: string;
  email: string;
  name: string;
  /** The language of the user's notifications and mail. */
  language: Language;
  themePreference: ThemePreference;
}

/** What the server knows about the signed-in user. The phone keeps a copy for offline use. */
export interface Account {
  /** Increases whenever anything in the account changes. */
  version: number;
  user: AccountUser;
  stores: AccountStore[];
  invitations: AccountInvitation[];
  sessionExpiresAt: Timestamp;
  /** The origin of the public device pages, for label URLs. */
  publicUrl: string;
  isSmsConfigured: boolean;
  isPushConfigured: boolean;
}

/** What deleting the account does to one of its stores. `blocked` prevents the deletion. */
export interface StoreDeletionOutcome {
  storeId: string;
  storeName: string;
  outcome: 'kept' | 'deleted' | 'blocked';
}
