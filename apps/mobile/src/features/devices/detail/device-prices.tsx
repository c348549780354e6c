import type { QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../../data';
import { useFormat } from '../../../i18n';
import { Card, Statistic, StatisticRow } from '../../../ui';

export function MarginStatistic({
  label,
  marginKurus,
}: {
  label: string;
  marginKurus: number | null;
}): ReactNode {
  const { formatMoney } = useFormat();
  return (
    marginKurus !== null && (
      <Statistic
        label={label}
        value={formatMoney(marginKurus)}
        valueColor={marginKurus < 0 ? 'danger' : 'success'}
      />
    )
  );
}

export function DevicePrices({ device }: { device: QueryOutput<'devices.get'> }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const canViewFinance = useHasPermission('viewFinance');
  const { listPriceKurus, salePriceKurus, costKurus } = device;
  const hasExpectedMargin =
    canViewFinance && device.status === 'in_stock' && listPriceKurus !== null && costKurus !== null;
  return (
    <Card>
      <StatisticRow>
        {salePriceKurus === null ? (
          <Statistic
            label={t('devices.fields.listPriceKurus')}
            value={listPriceKurus === null ? t('common.notSet') : formatMoney(listPriceKurus)}
            valueColor={listPriceKurus === null ? 'textMuted' : 'text'}
          />
        ) : (
          <Statistic label={t('devices.soldFor')} value={formatMoney(salePriceKurus)} />
        )}
        {costKurus !== null && (
          <Statistic label={t('devices.boughtFor')} value={formatMoney(costKurus)} />
        )}
        {hasExpectedMargin && (
          <MarginStatistic
            label={t('devices.expectedMargin')}
            marginKurus={listPriceKurus - costKurus}
          />
        )}
        <MarginStatistic label={t('devices.margin')} marginKurus={device.marginKurus} />
      </StatisticRow>
    </Card>
  );
}
