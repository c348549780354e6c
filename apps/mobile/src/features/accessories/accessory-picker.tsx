import type { Accessory } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageSheet } from '../../ui';
import { AccessorySearch } from './accessory-search';

interface AccessoryPickerProps {
  /** The sheet stays open until the caller unmounts it. */
  onSelect: (accessory: Accessory) => void;
  onClose: () => void;
}

export function AccessoryPicker({ onSelect, onClose }: AccessoryPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PageSheet title={t('accessories.choose')} onClose={onClose}>
      <AccessorySearch onSelect={onSelect} />
    </PageSheet>
  );
}
