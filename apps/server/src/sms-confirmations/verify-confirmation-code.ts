import {
  DomainError,
  getConfirmationSubjectOrThrow,
  ONE_TIME_CODE,
  updateRow,
} from '@phone-shop/domain';
import { checkCode, type CodeErrorCode } from '../auth/one-time-code';
import type { ServerContext } from '../server-context';
import {
  runStoreMutation,
  type ServerMutationContext,
  type StoreAccess,
} from '../sync/run-store-mutation';
import { findCodeState } from './code-state';

interface Attempt {
  purchaseId: string;
  code: string;
}

async function recordAttempt(
  server: ServerContext,
  context: ServerMutationContext,
  { purchaseId, code }: Attempt,
): Promise<CodeErrorCode | null> {
  const { confirmationId } = await getConfirmationSubjectOrThrow(context, purchaseId);
  const state = await findCodeState(context, confirmationId);
  if (!state) {
    return 'CODE_EXPIRED';
  }

  const errorCode = checkCode(server, confirmationId, state, code);
  switch (errorCode) {
    case null:
      await updateRow(context, 'smsConfirmation', confirmationId, {
        status: 'verified',
        verifiedAt: context.occurredAt,
      });
      await context.transaction
        .deleteFrom('smsCode')
        .where('confirmationId', '=', confirmationId)
        .execute();
      break;
    case 'CODE_INCORRECT':
      await updateRow(context, 'smsConfirmation', confirmationId, {
        attemptCount: state.attemptCount + 1,
      });
      break;
    case 'CODE_ATTEMPTS_EXCEEDED':
      await updateRow(context, 'smsConfirmation', confirmationId, {
        status: 'failed',
        attemptCount: ONE_TIME_CODE.maxAttemptCount,
      });
      break;
    case 'CODE_EXPIRED':
      await updateRow(context, 'smsConfirmation', confirmationId, { status: 'expired' });
      break;
  }
  return errorCode;
}

/** The store lock serializes concurrent attempts, so each one is counted. */
export async function verifyConfirmationCode(
  server: ServerContext,
  access: StoreAccess,
  attempt: Attempt,
): Promise<void> {
  // The error is thrown after the commit, because a rollback would discard the counted attempt.
  const errorCode = await runStoreMutation(server, access, (context) =>
    recordAttempt(server, context, attempt),
  );
  if (errorCode) {
    throw new DomainError(errorCode, `The code for purchaseId=${attempt.purchaseId} was refused`);
  }
}
