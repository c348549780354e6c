import type { SaleDetails } from '@phone-shop/domain';
import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useRunMutation } from '../../data';
import { useRunAction } from '../../feedback';
import { useFormat } from '../../i18n';
import { Button, DetailRow, IconButton, IconCircle, ListRow, RowGroup, Section } from '../../ui';

type Receivable = NonNullable<SaleDetails['receivable']>;

function PaymentRow({ payment }: { payment: Receivable['payments'][number] }): ReactNode {
  const { t } = useTranslation();
  const { formatSignedMoney, formatDateTime } = useFormat();
  const canDelete = useHasPermission('deleteRecords');
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  function deletePayment(): void {
    const confirmation = {
      title: t('receivables.deleteTitle'),
      message: t('receivables.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    void runAction(() => runMutation('payments.delete', { paymentId: payment.id }), {
      confirmation,
    });
  }

  return (
    <ListRow
      leading={<IconCircle icon={HandCoinsIcon} tone="success" />}
      title={t(`cash.methods.${payment.paymentMethod}`)}
      subtitle={formatDateTime(payment.createdAt)}
      value={formatSignedMoney(payment.amountKurus)}
      valueColor="success"
      trailing={
        canDelete && (
          <IconButton
            icon={TrashIcon}
            variant="muted"
            label={t('receivables.deletePayment')}
            onPress={deletePayment}
          />
        )
      }
    />
  );
}

export function SaleReceivable({ receivable }: { receivable: Receivable }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  return (
    <Section title={t('receivables.title')}>
      <RowGroup>
        <DetailRow label={t('receivables.stillOwed')} value={formatMoney(receivable.openKurus)} />
        {receivable.dueDate !== null && (
          <DetailRow label={t('receivables.dueDate')} value={formatDate(receivable.dueDate)} />
        )}
        {receivable.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
      {receivable.openKurus > 0 && (
        <Button
          label={t('receivables.collect')}
          onPress={() => router.navigate(`/transactions/${receivable.saleId}/collect`)}
        />
      )}
    </Section>
  );
}
