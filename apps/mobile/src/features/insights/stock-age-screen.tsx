import { AGE_BANDS, getStockedRange } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../data';
import { PagedList } from '../../feedback';
import { useToday } from '../../state/use-today';
import { EmptyState, Screen, SegmentedControl, Toolbar } from '../../ui';
import { DeviceRow } from '../devices/device-row';
import { formatAgeBand } from './insights-text';

export function StockAgeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ minDayCount: string }>();
  const band =
    AGE_BANDS.find(({ minDayCount }) => String(minDayCount) === params.minDayCount) ?? AGE_BANDS[0];
  const pages = useLocalPages('devices.list', {
    status: 'in_stock',
    ...getStockedRange(band, today),
  });
  return (
    <Screen title={t('insights.daysInStock')}>
      <Toolbar>
        <SegmentedControl
          label={t('insights.daysInStock')}
          options={AGE_BANDS.map((option) => ({
            value: option.minDayCount,
            label: formatAgeBand(option),
          }))}
          value={band.minDayCount}
          onChange={(minDayCount) => router.setParams({ minDayCount: String(minDayCount) })}
        />
      </Toolbar>
      <PagedList
        key={band.minDayCount}
        pages={pages}
        renderRow={(device) => <DeviceRow device={device} today={today} />}
        emptyState={
          <EmptyState
            icon={ClockIcon}
            title={t('insights.emptyBandTitle')}
            message={t('insights.emptyBandMessage')}
          />
        }
      />
    </Screen>
  );
}
