import {
  countDaysBetween,
  sumAmounts,
  type Period,
  type PlainDate,
  type ProfitSummary,
} from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { Column, createStyles, DIVIDER_WIDTH, Row, spacing, Text } from '../../ui';
import { groupIntoBuckets } from '../periods/chart-buckets';
import { getBarSpan } from './bar-spans';

const CHART_HEIGHT = 104;
const MAX_BAR_WIDTH = 24;
const MIN_BAR_HEIGHT = 2;
const DAYS_PER_WEEK = 7;

type ProfitChartProps = Pick<ProfitSummary, 'profitByDate'> & { period: Period };

/** Uses the buckets of Home's cash chart, so that the two charts divide a period alike. */
function getProfitBuckets({
  period,
  profitByDate,
}: ProfitChartProps): { startDate: PlainDate; profitKurus: number }[] {
  return groupIntoBuckets(period, profitByDate).map(({ startDate, values }) => ({
    startDate,
    profitKurus: sumAmounts(values),
  }));
}

function DateAxis({ period, dates }: { period: Period; dates: PlainDate[] }): ReactNode {
  const { formatDate } = useFormat();
  const showsWeekdays = countDaysBetween(period.startDate, period.endDate) <= DAYS_PER_WEEK;
  const lastIndex = dates.length - 1;
  const labelledIndexes = [0, Math.floor(lastIndex / 2), lastIndex];
  const labels = dates
    .filter((_, index) => showsWeekdays || labelledIndexes.includes(index))
    .map((date) => formatDate(date, showsWeekdays ? 'ddd' : 'D MMM'));
  return (
    <Row justify="space-between">
      {labels.map((label, index) => (
        <Column key={index} isFlexible={showsWeekdays} align="center">
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** Profit above the baseline and loss below it. Screen readers get the totals instead. */
export function ProfitChart(props: ProfitChartProps): ReactNode {
  const styles = useStyles();
  const buckets = getProfitBuckets(props);
  if (buckets.length < 2) {
    return null;
  }
  const amounts = buckets.map(({ profitKurus }) => profitKurus);
  return (
    <Column aria-hidden gap="sm">
      <View style={styles.plot}>
        <View
          style={[styles.baseline, { bottom: `${getBarSpan(0, 0, amounts).offsetPercent}%` }]}
        />
        {buckets.map(({ startDate, profitKurus }) => {
          const { offsetPercent, lengthPercent } = getBarSpan(0, profitKurus, amounts);
          return (
            <View key={startDate} style={styles.bucket}>
              {profitKurus !== 0 && (
                <View
                  style={[
                    styles.bar,
                    profitKurus > 0 ? styles.profit : styles.loss,
                    { bottom: `${offsetPercent}%`, height: `${lengthPercent}%` },
                  ]}
                />
              )}
            </View>
          );
        })}
      </View>
      <DateAxis period={props.period} dates={buckets.map(({ startDate }) => startDate)} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { height: CHART_HEIGHT, flexDirection: 'row' },
  baseline: {
    position: 'absolute',
    width: '100%',
    height: DIVIDER_WIDTH,
    backgroundColor: colors.border,
  },
  bucket: { flex: 1, height: CHART_HEIGHT, alignItems: 'center' },
  bar: { position: 'absolute', width: '72%', maxWidth: MAX_BAR_WIDTH, minHeight: MIN_BAR_HEIGHT },
  profit: {
    backgroundColor: colors.success,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  loss: {
    backgroundColor: colors.chartNeutral,
    borderBottomLeftRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
  },
}));
