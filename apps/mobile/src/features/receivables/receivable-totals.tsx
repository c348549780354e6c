import { sumAmounts, type PlainDate } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Card, Statistic, StatisticRow } from '../../ui';
import { countOverdueDays, type Receivable } from './receivable-row';

export function sumOpenAmounts(receivables: Receivable[]): number {
  return sumAmounts(receivables.map(({ openKurus }) => openKurus));
}

export function ReceivableTotals({
  receivables,
  today,
}: {
  receivables: Receivable[];
  today: PlainDate;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const overdueKurus = sumOpenAmounts(
    receivables.filter((receivable) => countOverdueDays(receivable, today) > 0),
  );
  return (
    <Card>
      <StatisticRow>
        <Statistic
          label={t('receivables.balance')}
          value={formatMoney(sumOpenAmounts(receivables))}
        />
        <Statistic
          label={t('receivables.overdue')}
          value={formatMoney(overdueKurus)}
          valueColor={overdueKurus > 0 ? 'danger' : 'text'}
        />
      </StatisticRow>
    </Card>
  );
}
