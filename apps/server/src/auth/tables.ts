import type { Timestamp } from '@phone-shop/domain';
import type { Generated } from 'kysely';
import type { OneTimeCodeState } from './one-time-code';

interface SessionRow {
  id: Generated<string>;
  tokenHash: string;
  authId: string;
  createdAt: Timestamp;
  expiresAt: Timestamp;
}

interface SignInCounterRow {
  key: string;
  useCount: number;
  expiresAt: Timestamp;
}

export interface AuthTables {
  session: SessionRow;
  signInCode: OneTimeCodeState & { email: string };
  signInCounter: SignInCounterRow;
}
