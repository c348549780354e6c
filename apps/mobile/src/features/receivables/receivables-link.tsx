import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { useFormat } from '../../i18n';
import { useToday } from '../../state/use-today';
import { IconCircle, ListRow } from '../../ui';
import { countOverdueDays } from './receivable-row';
import { sumOpenAmounts } from './receivable-totals';

/** Home's link to the open credit. Renders nothing if nobody owes anything. */
export function ReceivablesLink(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const today = useToday();
  const receivables = useLocalQuery('receivables.list', {}).data;
  if (!receivables?.length) {
    return null;
  }
  const overdueCount = receivables.filter(
    (receivable) => countOverdueDays(receivable, today) > 0,
  ).length;
  return (
    <ListRow
      leading={<IconCircle icon={HandCoinsIcon} tone="accent" />}
      title={t('receivables.title')}
      subtitle={t('receivables.balance')}
      value={formatMoney(sumOpenAmounts(receivables))}
      caption={overdueCount > 0 ? t('receivables.overdueCount', { overdueCount }) : null}
      captionColor="danger"
      hasChevron
      onPress={() => router.navigate('/receivables')}
    />
  );
}
