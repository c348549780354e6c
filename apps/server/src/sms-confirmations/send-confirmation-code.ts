import { once } from 'node:events';
import {
  DomainError,
  getBusinessDate,
  getConfirmationSubjectOrThrow,
  getDeviceName,
  parseTurkishMobileNumber,
  saveUnverifiedConfirmation,
  type ConfirmationSubject,
} from '@phone-shop/domain';
import { issueCode } from '../auth/one-time-code';
import type { ServerContext } from '../server-context';
import {
  runStoreMutation,
  type ServerMutationContext,
  type StoreAccess,
} from '../sync/run-store-mutation';
import { findCodeState } from './code-state';
import { createConfirmationText } from './confirmation-text';
import type { SmsMessage, SmsSender } from './sms-sender';

interface Delivery {
  subject: ConfirmationSubject;
  sendCount: number;
  message: SmsMessage;
}

/** The upsert locks the usage row, which serializes the sends of all the owner's stores. */
async function consumeDailyQuota(
  context: ServerMutationContext,
  ownerId: string,
  dailyQuota: number,
): Promise<void> {
  const { sendCount } = await context.transaction
    .insertInto('smsUsage')
    .values({ ownerId, businessDate: getBusinessDate(context.occurredAt), sendCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'businessDate'])
        .doUpdateSet((builder) => ({ sendCount: builder('smsUsage.sendCount', '+', 1) })),
    )
    .returning('sendCount')
    .executeTakeFirstOrThrow();
  if (sendCount > dailyQuota) {
    throw new DomainError('SMS_QUOTA_EXCEEDED', `smsDailyQuota=${dailyQuota} has been reached`);
  }
}

async function prepareDelivery(
  server: ServerContext,
  context: ServerMutationContext,
  purchaseId: string,
): Promise<Delivery> {
  const subject = await getConfirmationSubjectOrThrow(context, purchaseId);
  const { confirmationId, device, seller } = subject;
  const recipient = parseTurkishMobileNumber(seller.phone ?? '');
  if (!recipient) {
    throw new DomainError(
      'MOBILE_NUMBER_REQUIRED',
      `customerId=${seller.id} has no Turkish mobile number`,
    );
  }
  const store = await context.transaction
    .selectFrom('store')
    .select(['name', 'ownerId'])
    .where('id', '=', context.storeId)
    .executeTakeFirstOrThrow();

  const previousState = await findCodeState(context, confirmationId);
  const { code, state } = issueCode(server, confirmationId, previousState);
  const { codeHash, ...codeColumns } = state;
  const isSaved = await saveUnverifiedConfirmation(context, subject, {
    ...codeColumns,
    status: 'sent',
    phone: recipient,
  });
  if (!isSaved) {
    throw new DomainError('CONFLICT', `purchaseId=${purchaseId} is already verified`);
  }
  await context.transaction
    .insertInto('smsCode')
    .values({ confirmationId, codeHash })
    .onConflict((conflict) => conflict.column('confirmationId').doUpdateSet({ codeHash }))
    .execute();
  await consumeDailyQuota(context, store.ownerId, server.config.smsDailyQuota);

  const content = createConfirmationText(code, device, store.name);
  const message = { sender: server.config.smsSenderName, recipient, content };
  return { subject, sendCount: state.sendCount, message };
}

async function sendWithTimeout(
  smsSender: SmsSender,
  message: SmsMessage,
  timeoutMs: number,
): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  await Promise.race([smsSender.sendSms(message, signal), once(signal, 'abort')]);
  signal.throwIfAborted();
}

/** Leaves a confirmation unchanged if it was verified, skipped or sent again during the delivery. */
async function recordDeliveryFailure(
  context: ServerMutationContext,
  { subject: { confirmationId, device }, sendCount }: Delivery,
): Promise<void> {
  const { numUpdatedRows } = await context.database
    .updateTable('smsConfirmation')
    .set({ status: 'failed', version: context.version })
    .where('id', '=', confirmationId)
    .where('status', '=', 'sent')
    .where('sendCount', '=', sendCount)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    context.publishEvent({
      type: 'sms_failed',
      deviceId: device.id,
      deviceName: getDeviceName(device),
    });
  }
}

/** The gateway is called after the commit, so a slow gateway never holds the store lock. */
export async function sendConfirmationCode(
  server: ServerContext,
  access: StoreAccess,
  purchaseId: string,
): Promise<void> {
  if (!server.smsSender) {
    throw new DomainError('SMS_NOT_CONFIGURED', 'SMS_PROVIDER is not set');
  }
  const delivery = await runStoreMutation(server, access, (context) =>
    prepareDelivery(server, context, purchaseId),
  );

  try {
    await sendWithTimeout(server.smsSender, delivery.message, server.config.smsTimeoutMs);
  } catch (cause) {
    // The code stays valid, because a message can arrive after a timeout.
    await runStoreMutation(server, access, (context) => recordDeliveryFailure(context, delivery));
    throw new DomainError(
      'SMS_DELIVERY_FAILED',
      `The gateway did not accept the SMS for purchaseId=${purchaseId}`,
      { cause },
    );
  }
}
