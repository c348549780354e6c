import { string } from 'yup';

/** The limits of both the sign-in code and the seller's SMS code. */
export const ONE_TIME_CODE = {
  length: 6,
  lifetimeMs: 10 * 60_000,
  resendDelayMs: 60_000,
  maxAttemptCount: 5,
  maxSendCount: 3,
} as const;

export const oneTimeCodeSchema = string().matches(/^\d{6}$/, { name: 'oneTimeCode' });
