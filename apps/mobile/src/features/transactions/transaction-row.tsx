import { getBusinessDate, type HistoryEntry, type TransactionKind } from '@phone-shop/domain';
import { router } from 'expo-router';
import { t as translate } from 'i18next';
import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import PackageIcon from 'lucide-react-native/icons/package';
import PackageXIcon from 'lucide-react-native/icons/package-x';
import TagIcon from 'lucide-react-native/icons/tag';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n';
import { IconCircle, ListRow, type IconComponent, type Tone } from '../../ui';

const KIND_ICONS: Record<TransactionKind, { icon: IconComponent; tone: Tone }> = {
  purchase: { icon: ArrowDownToLineIcon, tone: 'accent' },
  opening_stock: { icon: PackageIcon, tone: 'accent' },
  transfer_in: { icon: ArrowLeftRightIcon, tone: 'accent' },
  sale: { icon: TagIcon, tone: 'success' },
  return: { icon: UndoIcon, tone: 'warning' },
  transfer_out: { icon: ArrowLeftRightIcon, tone: 'neutral' },
  write_off: { icon: PackageXIcon, tone: 'warning' },
};

export function TransactionIcon({ kind }: { kind: TransactionKind }): ReactNode {
  return <IconCircle {...KIND_ICONS[kind]} />;
}

function getTitle({ kind, customerName }: HistoryEntry): string {
  const namesCustomer = customerName !== null && (kind === 'purchase' || kind === 'sale');
  return namesCustomer
    ? translate(`transactions.withCustomer.${kind}`, { name: customerName })
    : translate(`transactions.kinds.${kind}`);
}

export function TransactionRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const paymentMethods = entry.paymentMethod
    ? [entry.paymentMethod]
    : entry.payments.map(({ paymentMethod }) => paymentMethod);
  return (
    <ListRow
      leading={<TransactionIcon kind={entry.kind} />}
      title={getTitle(entry)}
      subtitle={joinDetails(
        formatDate(getBusinessDate(entry.createdAt)),
        ...paymentMethods.map((method) => t(`cash.methods.${method}`)),
      )}
      value={entry.priceKurus === null ? null : formatMoney(entry.priceKurus)}
      caption={
        entry.marginKurus === null
          ? null
          : t('transactions.marginAmount', { amount: formatMoney(entry.marginKurus) })
      }
      isPending={entry.version === null}
      onPress={() => router.navigate(`/transactions/${entry.id}`)}
    />
  );
}
