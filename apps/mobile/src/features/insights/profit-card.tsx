import { sumAmounts, type ProfitSummary } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n';
import { Card, Column, Divider, Notice, Statistic, StatisticRow, Text } from '../../ui';
import { HeadlineAmount } from '../cash/headline-amount';
import { getProfitLabel } from './insights-text';
import { ProfitChart } from './profit-chart';

function UnknownCostNotice({ lines }: { lines: ProfitSummary['unknownCostLines'] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const descriptions = lines.map(({ line, quantity, revenueKurus }) =>
    joinDetails(
      line === 'deviceSales' || line === 'accessorySales' || line === 'returns'
        ? t(`insights.unknownCost.${line}`, { quantity })
        : t('insights.unknownCost.other', { line: t(`insights.lines.${line}`), quantity }),
      revenueKurus !== 0 && formatMoney(revenueKurus),
    ),
  );
  return (
    <Notice
      tone="caution"
      message={[t('insights.unknownCost.title'), ...descriptions].join('\n')}
    />
  );
}

function ProfitTotals({ lines }: { lines: ProfitSummary['lines'] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (lines.length === 0) {
    return (
      <Column>
        <Text variant="bodyStrong">{t('insights.emptyPeriodTitle')}</Text>
        <Text color="textMuted">{t('insights.emptyPeriodMessage')}</Text>
      </Column>
    );
  }
  const amounts = lines.map(({ profitKurus }) => profitKurus);
  return (
    <StatisticRow>
      <Statistic
        label={t('insights.gains')}
        value={formatMoney(sumAmounts(amounts.filter((amount) => amount > 0)))}
        valueColor="success"
      />
      <Statistic
        label={t('insights.deductions')}
        value={formatMoney(sumAmounts(amounts.filter((amount) => amount < 0)))}
      />
    </StatisticRow>
  );
}

export function ProfitCard({ summary }: { summary: ProfitSummary }): ReactNode {
  const { formatPeriod } = useFormat();
  const { period, profitKurus, profitByDate, lines, unknownCostLines } = summary;
  return (
    <>
      <Card>
        <HeadlineAmount
          label={joinDetails(getProfitLabel(profitKurus), formatPeriod(period))}
          amountKurus={profitKurus}
        />
        {lines.length > 0 && <ProfitChart period={period} profitByDate={profitByDate} />}
        <Divider />
        <ProfitTotals lines={lines} />
      </Card>
      {unknownCostLines.length > 0 && <UnknownCostNotice lines={unknownCostLines} />}
    </>
  );
}
