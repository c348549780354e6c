import { accountsSql } from './0001-accounts';
import { tradingSql } from './0002-trading';

/** Applied in name order. A released migration never changes. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accountsSql,
  '0002-trading': tradingSql,
};
