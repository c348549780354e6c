import type { AgeBand, QueryOutput } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormat } from '../../i18n';
import {
  Card,
  ListRow,
  Notice,
  radii,
  Row,
  RowGroup,
  Section,
  spacing,
  Statistic,
  StatisticRow,
  useTheme,
  type ColorName,
} from '../../ui';
import { formatAgeBand } from './insights-text';

interface StockProps {
  stock: QueryOutput<'insights.getStock'>;
}

const BAND_COLORS: Record<AgeBand['minDayCount'], ColorName> = {
  0: 'accent',
  30: 'chartNeutral',
  60: 'caution',
  90: 'danger',
};

export function StockValue({ stock }: StockProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const missingPriceNotes = [
    stock.unknownCostCount > 0 && t('insights.unknownCostCount', { count: stock.unknownCostCount }),
    stock.unpricedCount > 0 && t('insights.unpricedCount', { count: stock.unpricedCount }),
  ].filter((note) => note !== false);
  return (
    <Section
      title={t('insights.stockValue')}
      detail={t('insights.deviceCount', { count: stock.deviceCount })}
    >
      <Card>
        <StatisticRow>
          <Statistic label={t('insights.atCost')} value={formatMoney(stock.costKurus)} />
          <Statistic label={t('insights.atListPrice')} value={formatMoney(stock.listPriceKurus)} />
          <Statistic
            label={t('devices.expectedMargin')}
            value={formatMoney(stock.expectedMarginKurus)}
            valueColor={stock.expectedMarginKurus < 0 ? 'danger' : 'success'}
          />
        </StatisticRow>
        {missingPriceNotes.length > 0 && (
          <Notice
            tone="neutral"
            message={[...missingPriceNotes, t('insights.expectedMarginNote')].join(' ')}
          />
        )}
      </Card>
    </Section>
  );
}

export function StockAge({ stock }: StockProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const bands = stock.bands.map((band) => ({
    ...band,
    backgroundColor: colors[BAND_COLORS[band.minDayCount]],
  }));
  return (
    <Section title={t('insights.stockAge')} detail={t('insights.atCost')}>
      <RowGroup>
        <Row aria-hidden style={styles.stackedBar}>
          {bands
            .filter(({ deviceCount }) => deviceCount > 0)
            .map(({ minDayCount, deviceCount, backgroundColor }) => (
              <View
                key={minDayCount}
                style={[styles.segment, { flex: deviceCount, backgroundColor }]}
              />
            ))}
        </Row>
        {bands.map((band) => (
          <ListRow
            key={band.minDayCount}
            leading={<View style={[styles.marker, { backgroundColor: band.backgroundColor }]} />}
            title={t('insights.dayRange', { range: formatAgeBand(band) })}
            subtitle={joinDetails(
              t('insights.deviceCount', { count: band.deviceCount }),
              t('common.percent', {
                value: Math.round((band.deviceCount / stock.deviceCount) * 100),
              }),
            )}
            value={formatMoney(band.costKurus)}
            hasChevron
            onPress={() => router.navigate(`/insights/stock-age/${band.minDayCount}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  stackedBar: { gap: 3, padding: spacing.lg },
  segment: { height: spacing.xl, minWidth: spacing.sm, borderRadius: spacing.xs },
  marker: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
