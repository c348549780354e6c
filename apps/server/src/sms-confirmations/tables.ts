import type { PlainDate } from '@phone-shop/domain';

/** The current code of a confirmation. It is separate so that the hash never syncs to a phone. */
interface SmsCodeRow {
  confirmationId: string;
  codeHash: string;
}

/** The number of SMS messages that all stores of one owner sent on one day. */
interface SmsUsageRow {
  ownerId: string;
  businessDate: PlainDate;
  sendCount: number;
}

export interface SmsServerTables {
  smsCode: SmsCodeRow;
  smsUsage: SmsUsageRow;
}
