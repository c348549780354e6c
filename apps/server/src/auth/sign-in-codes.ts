import { DomainError, type Language } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';
import type { ServerContext } from '../server-context';
import { checkCode, issueCode, type OneTimeCodeState } from './one-time-code';
import { ATTEMPT_LIMIT, CODE_LIMIT, consumeLimit, resetAddressLimits } from './sign-in-limits';
import { createSignInMail } from './sign-in-mail';

// An advisory lock, unlike FOR UPDATE, also serializes requests for an address that has no row.
async function lockSignInCode(
  transaction: ServerDatabase,
  email: string,
): Promise<OneTimeCodeState | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
  return transaction
    .selectFrom('signInCode')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Behaves the same for every address, so the response does not reveal which accounts exist. */
export async function sendSignInCode(
  server: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  const code = await server.database.transaction().execute(async (transaction) => {
    const previous = await lockSignInCode(transaction, email);
    const isResend =
      previous !== undefined && previous.expiresAt > server.clock.getNow().toISOString();
    const { code, state } = issueCode(server, email, isResend ? previous : undefined);
    await consumeLimit(server, transaction, CODE_LIMIT, email);
    await transaction
      .insertInto('signInCode')
      .values({ email, ...state })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(state))
      .execute();
    return code;
  });

  try {
    await server.mailer.sendMail(createSignInMail(email, code, language));
  } catch (cause) {
    throw new DomainError(
      'MAIL_DELIVERY_FAILED',
      'The SMTP server did not accept the sign-in mail',
      { cause },
    );
  }
}

export async function consumeSignInCode(
  server: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  // The error is thrown after the commit, because a rollback would discard the counted attempt.
  const errorCode = await server.database.transaction().execute(async (transaction) => {
    const state = await lockSignInCode(transaction, email);
    if (!state) {
      return 'CODE_EXPIRED';
    }
    await consumeLimit(server, transaction, ATTEMPT_LIMIT, email);
    const errorCode = checkCode(server, email, state, code);
    if (errorCode) {
      await transaction
        .updateTable('signInCode')
        .set({ attemptCount: state.attemptCount + 1 })
        .where('email', '=', email)
        .execute();
    } else {
      await transaction.deleteFrom('signInCode').where('email', '=', email).execute();
      await resetAddressLimits(server, transaction, email);
    }
    return errorCode;
  });

  if (errorCode) {
    throw new DomainError(errorCode, 'The sign-in code was refused');
  }
}
