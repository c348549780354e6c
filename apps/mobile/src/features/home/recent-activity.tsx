import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { useToday } from '../../state/use-today';
import { RowGroup, Section } from '../../ui';
import { CashMovementRow } from '../cash/cash-movement-row';
import { DeviceRow } from '../devices/device-row';

const RECENT_ROW_COUNT = 10;

export function RecentCash(): ReactNode {
  const { t } = useTranslation();
  const movements = useLocalQuery('cash.list', { limit: RECENT_ROW_COUNT }).data?.items;
  if (!movements?.length) {
    return null;
  }
  return (
    <Section
      title={t('home.recentCash')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/cash') }}
    >
      <RowGroup>
        {movements.map((movement) => (
          <CashMovementRow key={movement.id} movement={movement} showsDay />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Takes the place of the totals for a member who may not see them. */
export function RecentStock(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const devices = useLocalQuery('devices.list', { status: 'in_stock', limit: RECENT_ROW_COUNT })
    .data?.items;
  if (!devices?.length) {
    return null;
  }
  return (
    <Section
      title={t('home.recentStock')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/devices') }}
    >
      <RowGroup>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}
