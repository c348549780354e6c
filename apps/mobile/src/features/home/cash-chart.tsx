import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { Column, createStyles, Row, spacing, Text } from '../../ui';
import type { ChartBucket } from './chart-buckets';

const CHART_HEIGHT = 72;
const MIN_BAR_LENGTH = 2;
const MAX_LABELLED_BUCKET_COUNT = 7;

interface BarsProps {
  buckets: ChartBucket[];
  maxKurus: number;
}

interface BarProps {
  series: 'income' | 'expense';
  /** The bar's amount divided by the chart's largest amount. */
  ratio: number;
}

function HorizontalBar({ series, ratio }: BarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {ratio > 0 && (
        <View style={[styles.horizontalBar, styles[series], { width: `${ratio * 100}%` }]} />
      )}
    </View>
  );
}

function VerticalBar({ series, ratio }: BarProps): ReactNode {
  const styles = useStyles();
  const height = ratio > 0 ? Math.max(MIN_BAR_LENGTH, ratio * CHART_HEIGHT) : 0;
  return <View style={[styles.verticalBar, styles[series], { height }]} />;
}

function HorizontalBars({ buckets, maxKurus }: BarsProps): ReactNode {
  return buckets.map(({ startDate, incomeKurus, expenseKurus }) => (
    <Column key={startDate} gap="xs">
      <HorizontalBar series="income" ratio={incomeKurus / maxKurus} />
      <HorizontalBar series="expense" ratio={expenseKurus / maxKurus} />
    </Column>
  ));
}

function VerticalBars({ buckets, maxKurus }: BarsProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const isDense = buckets.length > MAX_LABELLED_BUCKET_COUNT;
  const labelledIndexes = [0, Math.floor((buckets.length - 1) / 2), buckets.length - 1];
  const labelledBuckets = buckets.filter((_, index) => !isDense || labelledIndexes.includes(index));
  return (
    <Column gap="xs">
      <Row style={[styles.baseline, { gap: isDense ? 2 : spacing.sm }]}>
        {buckets.map(({ startDate, incomeKurus, expenseKurus }) => (
          <View key={startDate} style={[styles.bucket, { gap: isDense ? 0.5 : 3 }]}>
            <VerticalBar series="income" ratio={incomeKurus / maxKurus} />
            <VerticalBar series="expense" ratio={expenseKurus / maxKurus} />
          </View>
        ))}
      </Row>
      <Row gap="sm" justify="space-between">
        {labelledBuckets.map(({ startDate }) => (
          <Text
            key={startDate}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={!isDense && styles.dayLabel}
          >
            {formatDate(startDate, isDense ? 'D MMM' : 'ddd')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** Hidden from screen readers, because the totals below it state the same figures. */
export function CashChart({ buckets }: { buckets: ChartBucket[] }): ReactNode {
  const maxKurus = Math.max(
    1,
    ...buckets.flatMap((bucket) => [bucket.incomeKurus, bucket.expenseKurus]),
  );
  const Bars = buckets.length === 1 ? HorizontalBars : VerticalBars;
  return (
    <View aria-hidden>
      <Bars buckets={buckets} maxKurus={maxKurus} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  baseline: { borderBottomWidth: 1, borderBottomColor: colors.border },
  bucket: {
    flex: 1,
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  verticalBar: { flex: 1, maxWidth: 14, borderRadius: spacing.xs },
  track: { height: 14, borderRadius: spacing.xs, backgroundColor: colors.background },
  horizontalBar: { flex: 1, minWidth: MIN_BAR_LENGTH, borderRadius: spacing.xs },
  income: { backgroundColor: colors.accent },
  expense: { backgroundColor: colors.chartNeutral },
  dayLabel: { flex: 1 },
}));
