import { getDeviceName, type DeviceRow } from '@phone-shop/domain';
import { getDeviceUrl } from '@phone-shop/labels';
import { router } from 'expo-router';
import PrinterIcon from 'lucide-react-native/icons/printer';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { useRunAction } from '../../feedback';
import { useServices } from '../../services';
import { ActionTile } from '../../ui';
import { useOfferPublish } from './use-offer-publish';

export function LabelActionTiles({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { publicUrl } = useAccount();
  const offerPublish = useOfferPublish();
  const runAction = useRunAction();

  async function sharePage(): Promise<void> {
    if (await offerPublish([device], 'link')) {
      const url = getDeviceUrl(publicUrl, device.labelCode);
      await sharing.shareText(`${getDeviceName(device)}\n${url}`);
    }
  }

  return (
    <>
      <ActionTile
        icon={PrinterIcon}
        label={t('labels.print')}
        onPress={() => router.navigate(`/devices/${device.id}/label`)}
      />
      <ActionTile
        icon={ShareIcon}
        label={t('labels.sharePage')}
        onPress={() => void runAction(sharePage)}
      />
    </>
  );
}
