import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../data';
import { CorrectionActions, QueryBoundary, useRunAction } from '../../feedback';
import { useFormat } from '../../i18n';
import { Card, DetailRow, PendingBadge, RowGroup, Screen, ScrollBody } from '../../ui';
import { HeadlineAmount } from '../cash/headline-amount';
import { DocumentsSection } from '../documents/documents-section';
import { TransactionSummary, type Transaction } from './transaction-summary';

function TransactionActions({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  async function deleteTransaction(): Promise<void> {
    await runMutation('transactions.delete', { transactionId: transaction.id });
    router.dismissAll();
  }

  const confirmation = {
    title: t('transactions.deleteTitle'),
    message: t(
      transaction.kind === 'sale'
        ? 'transactions.deleteMessages.sale'
        : 'transactions.deleteMessages.purchase',
    ),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  return (
    <CorrectionActions
      onCorrect={() => router.navigate(`/transactions/${transaction.id}/edit`)}
      onDelete={() =>
        runAction(deleteTransaction, { confirmation, successMessage: t('common.deleted') })
      }
      deleteDisabledReason={transaction.isLatest ? null : t('errors.TRANSACTION_NOT_LATEST')}
    />
  );
}

function TransactionDetails({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <ScrollBody>
      {transaction.priceKurus !== null && (
        <Card>
          <HeadlineAmount
            label={transaction.kind === 'sale' ? t('sales.price') : t('purchases.price')}
            amountKurus={transaction.priceKurus}
          />
        </Card>
      )}
      <TransactionSummary transaction={transaction} />
      <RowGroup>
        <DetailRow
          label={t('common.date')}
          value={formatDateTime(transaction.createdAt)}
          trailing={transaction.version === null && <PendingBadge />}
        />
        {transaction.memberName !== null && (
          <DetailRow label={t('common.recordedBy')} value={transaction.memberName} />
        )}
        {transaction.note !== null && (
          <DetailRow label={t('common.note')} value={transaction.note} />
        )}
      </RowGroup>
      <TransactionActions transaction={transaction} />
      <DocumentsSection
        transactionId={transaction.id}
        deviceId={transaction.deviceId}
        customerId={transaction.customerId}
      />
    </ScrollBody>
  );
}

export function TransactionScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useLocalQuery('transactions.get', { transactionId });
  return (
    <Screen title={query.data ? t(`transactions.kinds.${query.data.kind}`) : ''}>
      <QueryBoundary query={query}>
        {(transaction) => <TransactionDetails transaction={transaction} />}
      </QueryBoundary>
    </Screen>
  );
}
