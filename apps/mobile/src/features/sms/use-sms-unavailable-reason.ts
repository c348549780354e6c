import { parseTurkishMobileNumber, type Customer } from '@phone-shop/domain';
import { useTranslation } from 'react-i18next';
import { useAccount, useIsOffline } from '../../data';

/** Returns the text that explains why no SMS can be sent to `seller`, or null if one can. */
export function useSmsUnavailableReason(seller: Customer | undefined): string | null {
  const { t } = useTranslation();
  const { isSmsConfigured } = useAccount();
  const isOffline = useIsOffline();

  if (!isSmsConfigured) {
    return t('errors.SMS_NOT_CONFIGURED');
  }
  if (isOffline) {
    return t('sms.sendOffline');
  }
  if (!seller) {
    return t('sms.chooseSeller');
  }
  return parseTurkishMobileNumber(seller.phone ?? '') ? null : t('errors.MOBILE_NUMBER_REQUIRED');
}
