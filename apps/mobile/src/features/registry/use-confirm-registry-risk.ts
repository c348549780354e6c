import { isRegistryRisk, type RegistryStatus } from '@phone-shop/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../feedback';

/** Returns a function that resolves with false if the user declines to buy a risky device. */
export function useConfirmRegistryRisk(): (status: RegistryStatus) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  return async (status) => {
    if (!isRegistryRisk(status)) {
      return true;
    }
    return confirmAction({
      title: t('registry.riskTitle'),
      message: t(`registry.notices.${status}`),
      confirmLabel: t('registry.buyAnyway'),
      isDestructive: true,
    });
  };
}
