import type { Language, Timestamp } from '@phone-shop/domain';
import type { Generated } from 'kysely';

interface UserRow {
  id: Generated<string>;
  /** The subject of the user's sessions. */
  authId: Generated<string>;
  email: string;
  name: string;
  language: Language;
  version: Generated<number>;
  createdAt: Timestamp;
}

export interface AccountTables {
  user: UserRow;
}
