import {
  countDaysBetween,
  getBusinessDate,
  type PlainDate,
  type QueryOutput,
} from '@phone-shop/domain';
import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Avatar, IconCircle, ListRow } from '../../ui';

export type Receivable = QueryOutput<'receivables.list'>[number];

export function countOverdueDays(
  { dueDate }: Pick<Receivable, 'dueDate'>,
  today: PlainDate,
): number {
  return dueDate === null ? 0 : Math.max(0, countDaysBetween(dueDate, today));
}

interface ReceivableRowProps {
  receivable: Receivable;
  today: PlainDate;
  showsCustomer?: boolean;
}

export function ReceivableRow({ receivable, today, showsCustomer }: ReceivableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const { customerName, modelText, dueDate } = receivable;
  const overdueDayCount = countOverdueDays(receivable, today);
  const dueText =
    dueDate === null
      ? t('receivables.noDueDate')
      : t('receivables.due', { date: formatDay(dueDate) });
  return (
    <ListRow
      leading={
        showsCustomer ? (
          <Avatar name={customerName} />
        ) : (
          <IconCircle icon={HandCoinsIcon} tone="accent" />
        )
      }
      title={showsCustomer ? customerName : modelText}
      subtitle={showsCustomer ? modelText : formatDay(getBusinessDate(receivable.createdAt))}
      value={formatMoney(receivable.openKurus)}
      caption={
        overdueDayCount > 0 ? t('receivables.overdueDays', { count: overdueDayCount }) : dueText
      }
      captionColor={overdueDayCount > 0 ? 'danger' : 'textMuted'}
      isPending={receivable.version === null}
      onPress={() => router.navigate(`/transactions/${receivable.saleId}/collect`)}
    />
  );
}
