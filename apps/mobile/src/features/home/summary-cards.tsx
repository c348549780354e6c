import type { Period, QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails, useFormat } from '../../i18n';
import { Card, Column, Divider, Row, SkeletonBlock, Statistic, StatisticRow } from '../../ui';
import { HeadlineAmount } from '../cash/headline-amount';
import { CashChart } from './cash-chart';
import { getChartBuckets } from './chart-buckets';

interface SummaryCardsProps {
  period: Period;
  summary: QueryOutput<'dashboard.summary'> | undefined;
}

export function SummaryCards({ period, summary }: SummaryCardsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPeriod } = useFormat();
  if (!summary) {
    return (
      <Column gap="md">
        <SkeletonBlock height={266} />
        <SkeletonBlock height={76} />
      </Column>
    );
  }
  const hasCashMovements = summary.incomeKurus > 0 || summary.expenseKurus > 0;
  const saleLabel = joinDetails(
    t('home.sold', { count: summary.saleCount }),
    summary.returnCount > 0 && t('home.returned', { count: summary.returnCount }),
  );
  return (
    <>
      <Card>
        <HeadlineAmount
          label={joinDetails(t('home.netCash'), formatPeriod(period))}
          amountKurus={summary.netKurus}
        />
        {hasCashMovements && <CashChart buckets={getChartBuckets(period, summary.cashByDate)} />}
        <Divider />
        <StatisticRow>
          <Statistic
            label={t('home.income')}
            markerColor="accent"
            value={formatMoney(summary.incomeKurus)}
          />
          <Statistic
            label={t('home.expense')}
            markerColor="chartNeutral"
            value={formatMoney(summary.expenseKurus)}
          />
        </StatisticRow>
      </Card>
      <Row gap="md" align="stretch" canWrap>
        <Card style={styles.halfCard}>
          <Statistic
            label={t('home.bought', { count: summary.purchaseCount })}
            value={formatMoney(summary.purchaseTotalKurus)}
          />
        </Card>
        <Card style={styles.halfCard}>
          <Statistic label={saleLabel} value={formatMoney(summary.saleTotalKurus)} />
        </Card>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  halfCard: { flexGrow: 1, minWidth: '47.5%' },
});
