import { accountsSql } from './0001-accounts';
import { tradingSql } from './0002-trading';
import { smsConfirmationsSql } from './0003-sms-confirmations';
import { documentsSql } from './0004-documents';
import { countsSql } from './0005-counts';
import { accessoriesSql } from './0006-accessories';
import { notificationsSql } from './0007-notifications';
import { importsSql } from './0008-imports';
import { derivedTablesSql } from './0009-derived-tables';

/** Applied in name order. A released migration never changes. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accountsSql,
  '0002-trading': tradingSql,
  '0003-sms-confirmations': smsConfirmationsSql,
  '0004-documents': documentsSql,
  '0005-counts': countsSql,
  '0006-accessories': accessoriesSql,
  '0007-notifications': notificationsSql,
  '0008-imports': importsSql,
  '0009-derived-tables': derivedTablesSql,
};
