import { getDeviceName, type QueryOutput } from '@phone-shop/domain';
import { router } from 'expo-router';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useRunMutation } from '../../../data';
import { useRunAction } from '../../../feedback';
import { IconButton, MenuSheet, type MenuItem } from '../../../ui';

type Device = QueryOutput<'devices.get'>;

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
  const [isOpen, setIsOpen] = useState(false);
  const canDelete = useHasPermission('deleteRecords');
  const deleteItem = useDeleteItem(device);
  const items = [
    {
      label: t('devices.edit'),
      icon: PencilIcon,
      onSelect: () => router.navigate(`/devices/${device.id}/edit`),
    },
    canDelete && deleteItem,
  ].filter((item) => item !== false);

  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        variant="plain"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={getDeviceName(device)} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
