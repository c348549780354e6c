import type { ProfitSummary } from '@phone-shop/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails, useFormat, type Formatter } from '../../i18n';
import {
  Card,
  Column,
  createStyles,
  Divider,
  Row,
  Section,
  spacing,
  Text,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../ui';
import { getWaterfallSpan, type BarSpan } from './bar-spans';
import { getProfitLabel } from './insights-text';

const BAR_RADIUS = 2;

function formatLineDetail(
  { line, quantity: count, revenueKurus, costKurus }: ProfitSummary['lines'][number],
  { formatMoney }: Formatter,
): string {
  const formula = t('insights.marginFormula', {
    revenue: formatMoney(Math.abs(revenueKurus)),
    cost: formatMoney(Math.abs(costKurus)),
  });
  switch (line) {
    case 'deviceSales':
    case 'returns':
      return joinDetails(t('insights.deviceCount', { count }), formula);
    case 'accessorySales':
      return joinDetails(t('insights.unitCount', { count }), formula);
    case 'writeOffs':
      return joinDetails(t('insights.deviceCount', { count }), t('insights.atCost'));
    case 'gifts':
      return joinDetails(t('insights.unitCount', { count }), t('insights.atCost'));
    default:
      return t('insights.entryCount', { count });
  }
}

interface WaterfallRowProps {
  label: string;
  detail?: string;
  value: string;
  valueColor: ColorName;
  variant: TextVariant;
  span: BarSpan;
  barColor: ColorName;
}

function WaterfallRow({
  label,
  detail,
  value,
  valueColor,
  variant,
  span,
  barColor,
}: WaterfallRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column accessible>
      <Row justify="space-between" canWrap style={styles.heading}>
        <Text variant={variant} style={styles.label}>
          {label}
        </Text>
        <Text variant={variant} color={valueColor} isTabular>
          {value}
        </Text>
      </Row>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      <View style={styles.track}>
        <View style={[styles.offset, { width: `${span.offsetPercent}%` }]} />
        <View
          style={[
            styles.bar,
            { width: `${span.lengthPercent}%`, backgroundColor: colors[barColor] },
          ]}
        />
      </View>
    </Column>
  );
}

/** The profit statement as a waterfall chart, with each line's calculation below its name. */
export function ProfitBreakdown({ summary }: { summary: ProfitSummary }): ReactNode {
  const styles = useStyles();
  const formatter = useFormat();
  const amounts = summary.lines.map(({ profitKurus }) => profitKurus);
  const isLoss = summary.profitKurus < 0;
  return (
    <Section title={t('insights.breakdown')}>
      <Card style={styles.card}>
        {summary.lines.map((totals, index) => (
          <WaterfallRow
            key={totals.line}
            label={t(`insights.lines.${totals.line}`)}
            detail={formatLineDetail(totals, formatter)}
            value={formatter.formatSignedMoney(totals.profitKurus)}
            valueColor={totals.profitKurus > 0 ? 'success' : 'text'}
            variant="bodyStrong"
            span={getWaterfallSpan(amounts, index, index + 1)}
            barColor={totals.profitKurus > 0 ? 'success' : 'textMuted'}
          />
        ))}
        <Divider />
        <WaterfallRow
          label={getProfitLabel(summary.profitKurus)}
          value={formatter.formatMoney(summary.profitKurus)}
          valueColor={isLoss ? 'danger' : 'text'}
          variant="headline"
          span={getWaterfallSpan(amounts, 0, amounts.length)}
          barColor={isLoss ? 'danger' : 'accent'}
        />
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  heading: { columnGap: spacing.md },
  label: { flexShrink: 1 },
  track: {
    flexDirection: 'row',
    height: spacing.md,
    marginTop: spacing.sm,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.background,
  },
  // The offset shrinks so that a bar at its minimum width stays inside the track.
  offset: { flexShrink: 1 },
  bar: { minWidth: spacing.xs, borderRadius: BAR_RADIUS },
}));
