import type { QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../../data';
import { useFormat } from '../../../i18n';
import { Card, Divider, Statistic, StatisticRow } from '../../../ui';

function MarginStatistic({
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
  const expectedMarginKurus = hasExpectedMargin ? listPriceKurus - costKurus : null;
  const expectedAfterRepairsKurus =
    expectedMarginKurus === null ? null : expectedMarginKurus - device.repairCostKurus;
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
        <MarginStatistic label={t('devices.expectedMargin')} marginKurus={expectedMarginKurus} />
        <MarginStatistic label={t('devices.margin')} marginKurus={device.marginKurus} />
      </StatisticRow>
      {device.repairCostKurus > 0 && (
        <>
          <Divider />
          <StatisticRow>
            <Statistic label={t('stock.repairCost')} value={formatMoney(device.repairCostKurus)} />
            <MarginStatistic
              label={t('stock.afterRepairs')}
              marginKurus={device.marginAfterRepairsKurus ?? expectedAfterRepairsKurus}
            />
          </StatisticRow>
        </>
      )}
    </Card>
  );
}
