import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import type { ValueBinding } from '../../forms';
import { useFormat } from '../../i18n';
import { ChipGroup, IconButton, Screen } from '../../ui';
import { SyncBanner } from '../sync/sync-banner';
import { openAccessory, openNewAccessory } from './accessory-routes';
import { AccessorySearch } from './accessory-search';

function LowStockFilter(binding: ValueBinding<boolean>): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const counts = useLocalQuery('accessories.count', {}).data;

  function formatLabel(name: string, count: number | undefined): string {
    return count === undefined ? name : `${name} ${formatCount(count)}`;
  }

  const options = [
    { value: false, label: formatLabel(t('accessories.all'), counts?.totalCount) },
    { value: true, label: formatLabel(t('accessories.stockLevels.low'), counts?.lowStockCount) },
  ];
  return <ChipGroup label={t('accessories.stockFilter')} options={options} {...binding} />;
}

export function AccessoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const [isLowStockOnly, setIsLowStockOnly] = useState(false);
  return (
    <Screen
      title={t('accessories.title')}
      headerAction={
        <IconButton
          icon={PlusIcon}
          variant="accent"
          label={t('accessories.new')}
          onPress={openNewAccessory}
        />
      }
    >
      <AccessorySearch
        isLowStockOnly={isLowStockOnly}
        onSelect={({ id }) => openAccessory(id)}
        onCreate={openNewAccessory}
      >
        <LowStockFilter value={isLowStockOnly} onChange={setIsLowStockOnly} />
        <SyncBanner />
      </AccessorySearch>
    </Screen>
  );
}
