import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { findConfirmationSubject, type ConfirmationSubject } from './confirmation-subject';
import type { SmsConfirmationRow } from './tables';

export type SmsStatus = SmsConfirmationRow['status'] | 'not_sent';

export interface SmsConfirmation
  extends
    ConfirmationSubject,
    Pick<
      SmsConfirmationRow,
      'phone' | 'sendCount' | 'attemptCount' | 'sentAt' | 'expiresAt' | 'verifiedAt'
    > {
  /** Stays `sent` after `expiresAt` until a code is tried, because a query has no clock. */
  status: SmsStatus;
  /** True if the purchase was verified with another seller or identifier. */
  hasOutdatedVerification: boolean;
}

const UNSENT_COLUMNS = {
  status: 'not_sent',
  phone: null,
  sendCount: 0,
  attemptCount: 0,
  sentAt: null,
  expiresAt: null,
  verifiedAt: null,
} as const;

export const getSmsConfirmation = defineQuery({
  permission: 'member',
  input: object({ purchaseId: idSchema.required() }).exact(),

  async runQuery(context, { purchaseId }): Promise<SmsConfirmation | null> {
    const subject = await findConfirmationSubject(context, purchaseId);
    if (!subject) {
      return null;
    }
    const rows = await context.database
      .selectFrom('smsConfirmation')
      .selectAll()
      .where('storeId', '=', context.storeId)
      .where('purchaseId', '=', purchaseId)
      .execute();

    const currentRow = rows.find(
      (row) => row.customerId === subject.seller.id && row.identifier === subject.identifier,
    );
    const { status, phone, sendCount, attemptCount, sentAt, expiresAt, verifiedAt } =
      currentRow ?? UNSENT_COLUMNS;
    return {
      ...subject,
      status,
      phone,
      sendCount,
      attemptCount,
      sentAt,
      expiresAt,
      verifiedAt,
      hasOutdatedVerification: rows.some((row) => row !== currentRow && row.status === 'verified'),
    };
  },
});
