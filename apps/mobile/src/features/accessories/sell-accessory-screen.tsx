import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui';
import { openNewAccessory, openNewMovement } from './accessory-routes';
import { AccessorySearch } from './accessory-search';

export function SellAccessoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('accessories.sellTitle')}>
      <AccessorySearch
        onSelect={({ id }) => openNewMovement(id, 'sale')}
        onCreate={openNewAccessory}
      />
    </Screen>
  );
}
