import type { NotNull } from 'kysely';
import type { OneTimeCodeState } from '../auth/one-time-code';
import type { ServerMutationContext } from '../sync/run-store-mutation';

/** Returns undefined if no code was sent, or if the code has been used. */
export function findCodeState(
  context: ServerMutationContext,
  confirmationId: string,
): Promise<OneTimeCodeState | undefined> {
  return context.transaction
    .selectFrom('smsConfirmation')
    .innerJoin('smsCode', 'smsCode.confirmationId', 'smsConfirmation.id')
    .select(['codeHash', 'attemptCount', 'sendCount', 'sentAt', 'expiresAt'])
    .where('storeId', '=', context.storeId)
    .where('id', '=', confirmationId)
    .$narrowType<{ sentAt: NotNull; expiresAt: NotNull }>()
    .executeTakeFirst();
}
