import { t } from 'i18next';
import { getErrorCode } from '../../api';
import { getErrorMessage } from '../../i18n';

export function getSignInErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return code === 'SERVICE_UNAVAILABLE' || code === 'INTERNAL_ERROR'
    ? t('auth.failed')
    : getErrorMessage(error);
}
