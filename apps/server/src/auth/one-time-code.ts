import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { DomainError, ONE_TIME_CODE, type Timestamp } from '@phone-shop/domain';
import type { ServerContext } from '../server-context';

/** The stored state of a sign-in or SMS code. Callers hold a lock on its row while they use it. */
export interface OneTimeCodeState {
  codeHash: string;
  attemptCount: number;
  sendCount: number;
  sentAt: Timestamp;
  expiresAt: Timestamp;
}

export type CodeErrorCode = 'CODE_INCORRECT' | 'CODE_EXPIRED' | 'CODE_ATTEMPTS_EXCEEDED';

/** `subject` binds the code to one address or one confirmation. */
function hashCode(server: ServerContext, subject: string, code: string): string {
  return createHmac('sha256', server.config.secret)
    .update(`one-time-code:${subject}:${code}`)
    .digest('hex');
}

function assertResendAllowed(previous: OneTimeCodeState, now: Date): void {
  if (previous.sendCount >= ONE_TIME_CODE.maxSendCount) {
    throw new DomainError('RESEND_LIMIT_REACHED', `sendCount=${previous.sendCount} is the maximum`);
  }
  const elapsedMs = now.getTime() - Date.parse(previous.sentAt);
  if (elapsedMs < ONE_TIME_CODE.resendDelayMs) {
    throw new DomainError(
      'RESEND_TOO_SOON',
      `resendDelayMs=${ONE_TIME_CODE.resendDelayMs} has not elapsed`,
    );
  }
}

/** Generates a code and the state that replaces `previous`, within the resend limits. */
export function issueCode(
  server: ServerContext,
  subject: string,
  previous: OneTimeCodeState | undefined,
): { code: string; state: OneTimeCodeState } {
  const now = server.clock.getNow();
  if (previous) {
    assertResendAllowed(previous, now);
  }
  const code = String(randomInt(10 ** ONE_TIME_CODE.length)).padStart(ONE_TIME_CODE.length, '0');
  const state = {
    codeHash: hashCode(server, subject, code),
    attemptCount: 0,
    sendCount: (previous?.sendCount ?? 0) + 1,
    sentAt: now.toISOString(),
    expiresAt: new Date(now.getTime() + ONE_TIME_CODE.lifetimeMs).toISOString(),
  };
  return { code, state };
}

/** Returns why `code` is refused, or null if it is correct. The caller counts the attempt. */
export function checkCode(
  server: ServerContext,
  subject: string,
  state: OneTimeCodeState,
  code: string,
): CodeErrorCode | null {
  if (state.attemptCount >= ONE_TIME_CODE.maxAttemptCount) {
    return 'CODE_ATTEMPTS_EXCEEDED';
  }
  if (state.expiresAt <= server.clock.getNow().toISOString()) {
    return 'CODE_EXPIRED';
  }
  if (timingSafeEqual(Buffer.from(hashCode(server, subject, code)), Buffer.from(state.codeHash))) {
    return null;
  }
  const isLastAttempt = state.attemptCount + 1 === ONE_TIME_CODE.maxAttemptCount;
  return isLastAttempt ? 'CODE_ATTEMPTS_EXCEEDED' : 'CODE_INCORRECT';
}
