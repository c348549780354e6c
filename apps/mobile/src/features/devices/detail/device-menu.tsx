import { getDeviceName, type QueryOutput } from '@phone-shop/domain';
import { router } from 'expo-router';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import PackageXIcon from 'lucide-react-native/icons/package-x';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import WrenchIcon from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useRunMutation } from '../../../data';
import { useRunAction } from '../../../feedback';
import { HeaderMenu, type MenuItem } from '../../../ui';
import { listDevicePaperwork } from '../../paperwork/paperwork-requests';
import { usePaperworkMenu } from '../../paperwork/use-paperwork-menu';
import { useTransferDestinations } from '../../transfers/transfer-screen';

type Device = QueryOutput<'devices.get'>;

function createLinkItem(label: string, icon: MenuItem['icon'], path: string): MenuItem {
  return { label, icon, onSelect: () => router.navigate(path) };
}

function useDeleteItem(device: Device): MenuItem {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  async function deleteDevice(): Promise<void> {
    await runMutation('devices.delete', { deviceId: device.id });
    router.dismissAll();
  }

  const confirmation = {
    title: t('devices.deleteTitle'),
    message: t('devices.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  return {
    label: t('devices.delete'),
    icon: TrashIcon,
    isDestructive: true,
    disabledReason: device.history.some(({ kind }) => kind === 'sale')
      ? t('errors.DEVICE_HAS_SALE')
      : undefined,
    onSelect: () => runAction(deleteDevice, { confirmation, successMessage: t('common.deleted') }),
  };
}

export function DeviceMenu({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const canDelete = useHasPermission('deleteRecords');
  const deleteItem = useDeleteItem(device);
  const isOwner = useHasPermission('owner');
  const hasDestination = useTransferDestinations().length > 0;
  const paperwork = usePaperworkMenu(listDevicePaperwork(device));
  const isInStock = device.status === 'in_stock';
  const path = `/devices/${device.id}`;
  const items = [
    createLinkItem(t('devices.edit'), PencilIcon, `${path}/edit`),
    (isInStock || device.status === 'sold') &&
      createLinkItem(t('stock.addRepair'), WrenchIcon, `${path}/repair`),
    device.saleId !== null &&
      createLinkItem(t('sales.takeReturn'), UndoIcon, `/transactions/${device.saleId}/return`),
    isInStock &&
      isOwner &&
      hasDestination &&
      createLinkItem(t('stock.transfer'), ArrowLeftRightIcon, `${path}/transfer`),
    ...paperwork.items,
    isInStock &&
      canDelete &&
      createLinkItem(t('stock.writeOff'), PackageXIcon, `${path}/write-off`),
    canDelete && deleteItem,
  ].filter((item) => item !== false);

  return (
    <>
      <HeaderMenu title={getDeviceName(device)} items={items} />
      {paperwork.sheet}
    </>
  );
}
