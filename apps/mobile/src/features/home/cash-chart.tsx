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

function HorizontalBars({ buckets, maxKurus }: BarsProps): ReactNode {
  const styles = useStyles();
  return buckets.map(({ startDate, incomeKurus, expenseKurus }) => (
    <Column key={startDate} gap="xs">
      <View
        style={[
          styles.horizontalBar,
          styles.income,
          { width: `${(incomeKurus / maxKurus) * 100}%` },
        ]}
      />
      <View
        style={[
          styles.horizontalBar,
          styles.expense,
          { width: `${(expenseKurus / maxKurus) * 100}%` },
        ]}
      />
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
      <Row style={{ gap: isDense ? 2 : spacing.sm }}>
        {buckets.map(({ startDate, incomeKurus, expenseKurus }) => (
          <View key={startDate} style={[styles.bucket, { gap: isDense ? 0.5 : 3 }]}>
            <View
              style={[
                styles.verticalBar,
                styles.income,
                { height: (incomeKurus / maxKurus) * CHART_HEIGHT },
              ]}
            />
            <View
              style={[
                styles.verticalBar,
                styles.expense,
                { height: (expenseKurus / maxKurus) * CHART_HEIGHT },
              ]}
            />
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
  bucket: {
    flex: 1,
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  verticalBar: { flex: 1, maxWidth: 14, minHeight: MIN_BAR_LENGTH, borderRadius: spacing.xs },
  horizontalBar: { height: 14, minWidth: MIN_BAR_LENGTH, borderRadius: spacing.xs },
  income: { backgroundColor: colors.accent },
  expense: { backgroundColor: colors.chartNeutral },
  dayLabel: { flex: 1 },
}));
