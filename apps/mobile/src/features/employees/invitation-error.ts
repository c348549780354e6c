import { t } from 'i18next';
import { getErrorCode } from '../../api';
import { getErrorMessage } from '../../i18n';

/** The general text of these two codes describes sign-in codes and request limits. */
export function getInvitationErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  if (code === 'RESEND_TOO_SOON') {
    return t('employees.resendTooSoon');
  }
  return code === 'RATE_LIMITED' ? t('employees.limitReached') : getErrorMessage(error);
}
