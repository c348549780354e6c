import type { DeviceRow } from '@phone-shop/domain';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useRunMutation } from '../../data';
import { useConfirm } from '../../feedback';

type OfferPublish = (
  devices: Pick<DeviceRow, 'id' | 'isPublic'>[],
  trigger: 'label' | 'link',
) => Promise<boolean>;

/** Returns a function that offers to publish any unpublished devices. False means declined. */
export function useOfferPublish(): OfferPublish {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const runMutation = useRunMutation();
  const isOffline = useIsOffline();

  return async (devices, trigger) => {
    const unpublishedDevices = devices.filter((device) => !device.isPublic);
    if (unpublishedDevices.length === 0) {
      return true;
    }
    const message = t(`labels.publishMessages.${trigger}`);
    const isConfirmed = await confirmAction({
      title: t('labels.publishTitle', { count: unpublishedDevices.length }),
      message: isOffline ? `${message} ${t('labels.publishOffline')}` : message,
      confirmLabel: t('labels.publish'),
      cancelLabel: t('labels.notNow'),
    });
    if (!isConfirmed) {
      return false;
    }
    for (const device of unpublishedDevices) {
      await runMutation('devices.update', { deviceId: device.id, changes: { isPublic: true } });
    }
    return true;
  };
}
