import type { Period } from '@phone-shop/domain';
import { router } from 'expo-router';
import ChartIcon from 'lucide-react-native/icons/chart-no-axes-combined';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { useFormat } from '../../i18n';
import { IconCircle, ListRow } from '../../ui';
import { getProfitLabel } from './insights-text';

/** The period's profit, as a row that opens Insights on that period. It requires `viewFinance`. */
export function InsightsLink({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const summary = useLocalQuery(
    'insights.getSummary',
    { period },
    { keepsPreviousData: true },
  ).data;
  return (
    <ListRow
      leading={<IconCircle icon={ChartIcon} tone="success" />}
      title={t('insights.title')}
      subtitle={t('insights.linkDescription')}
      value={summary && formatMoney(summary.profitKurus)}
      caption={summary && getProfitLabel(summary.profitKurus)}
      hasChevron
      onPress={() => router.navigate({ pathname: '/insights', params: { ...period } })}
    />
  );
}
