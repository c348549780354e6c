import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../feedback';

/** Returns a function that offers to open a device's label after its list price has changed. */
export function useOfferReprint(): (deviceId: string) => Promise<void> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { source } = useLocalSearchParams<{ source?: 'label' }>();

  return async (deviceId) => {
    // A form that the label screen opened returns to that screen, which shows the new price.
    if (source === 'label') {
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('labels.reprintTitle'),
      message: t('labels.reprintMessage'),
      confirmLabel: t('labels.reprint'),
      cancelLabel: t('labels.notNow'),
    });
    if (isConfirmed) {
      router.navigate(`/devices/${deviceId}/label`);
    }
  };
}
