import type { Language, ThemePreference, Timestamp } from '@phone-shop/domain';
import type { Generated } from 'kysely';

interface UserRow {
  id: Generated<string>;
  /** The subject of the user's sessions. */
  authId: Generated<string>;
  email: string;
  name: string;
  language: Language;
  themePreference: Generated<ThemePreference>;
  version: Generated<number>;
  createdAt: Timestamp;
}

export interface AccountTables {
  user: UserRow;
}
