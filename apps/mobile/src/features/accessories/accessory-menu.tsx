import type { Accessory } from '@phone-shop/domain';
import { router } from 'expo-router';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useRunMutation } from '../../data';
import { useRunAction } from '../../feedback';
import { HeaderMenu, type MenuItem } from '../../ui';

export function AccessoryMenu({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const canDelete = useHasPermission('deleteRecords');
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  async function deleteAccessory(): Promise<void> {
    await runMutation('accessories.delete', { accessoryId: accessory.id });
    router.back();
  }

  const confirmation = {
    title: t('accessories.deleteTitle'),
    message: t('accessories.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  const editItem: MenuItem = {
    label: t('accessories.edit'),
    icon: PencilIcon,
    onSelect: () => router.navigate(`/accessories/${accessory.id}/edit`),
  };
  const deleteItem: MenuItem = {
    label: t('accessories.delete'),
    icon: TrashIcon,
    isDestructive: true,
    onSelect: () =>
      runAction(deleteAccessory, { confirmation, successMessage: t('common.deleted') }),
  };
  return (
    <HeaderMenu title={accessory.name} items={canDelete ? [editItem, deleteItem] : [editItem]} />
  );
}
