import { ONE_TIME_CODE, type SmsConfirmation } from '@phone-shop/domain';
import { useCountdown } from '../../state/use-countdown';

/** The steps in which the next action is to send a code. */
export type SendStep = 'notSent' | 'outdated' | 'deliveryFailed' | 'expired' | 'attemptsExceeded';

export function getConfirmationStep(
  confirmation: SmsConfirmation,
  remainingSeconds: number,
): SendStep | 'awaitingCode' | 'verified' {
  if (confirmation.status === 'verified') {
    return 'verified';
  }
  if (confirmation.sendCount === 0) {
    return confirmation.hasOutdatedVerification ? 'outdated' : 'notSent';
  }
  if (confirmation.attemptCount >= ONE_TIME_CODE.maxAttemptCount) {
    return 'attemptsExceeded';
  }
  if (confirmation.status === 'failed') {
    return 'deliveryFailed';
  }
  return confirmation.status === 'expired' || remainingSeconds === 0 ? 'expired' : 'awaitingCode';
}

/** Returns the seconds until the current code expires, or 0 if there is none. */
export function useRemainingSeconds({ expiresAt }: SmsConfirmation): number {
  return useCountdown(expiresAt === null ? 0 : Date.parse(expiresAt));
}
