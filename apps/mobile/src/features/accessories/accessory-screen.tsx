import type { Accessory } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useLocalQuery } from '../../data';
import { PagedList, QueryBoundary } from '../../feedback';
import { EmptyState, Screen, SectionHeader } from '../../ui';
import { AccessoryMenu } from './accessory-menu';
import { AccessoryOverview } from './accessory-overview';
import { openNewMovement } from './accessory-routes';
import { MovementRow } from './movements/movement-row';

function AccessoryDetails({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const pages = useLocalPages('accessoryMovements.list', { accessoryId: accessory.id });
  return (
    <PagedList
      pages={pages}
      header={<AccessoryOverview accessory={accessory} />}
      renderSectionHeader={() => <SectionHeader title={t('accessories.history')} />}
      renderRow={(movement) => <MovementRow movement={movement} />}
      emptyState={
        <EmptyState
          icon={HistoryIcon}
          tone="neutral"
          title={t('accessories.noMovementsTitle')}
          message={t('accessories.noMovementsMessage')}
          action={{
            label: t('accessories.submit.in'),
            onPress: () => openNewMovement(accessory.id, 'in'),
          }}
        />
      }
    />
  );
}

export function AccessoryScreen(): ReactNode {
  const { accessoryId } = useLocalSearchParams<{ accessoryId: string }>();
  const query = useLocalQuery('accessories.get', { accessoryId });
  return (
    <Screen title="">
      {query.isSuccess && <AccessoryMenu accessory={query.data} />}
      <QueryBoundary query={query}>
        {(accessory) => <AccessoryDetails accessory={accessory} />}
      </QueryBoundary>
    </Screen>
  );
}
