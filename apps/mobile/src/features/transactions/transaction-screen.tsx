import { getDeletionRefusal } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../data';
import { CorrectionActions, QueryBoundary, useRunAction } from '../../feedback';
import { useFormat } from '../../i18n';
import {
  Button,
  Card,
  DetailRow,
  Notice,
  PendingBadge,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../ui';
import { HeadlineAmount } from '../cash/headline-amount';
import { DocumentsSection } from '../documents/documents-section';
import { TransactionPaperwork } from '../paperwork/transaction-paperwork';
import { SaleReceivable } from '../receivables/sale-receivable';
import { TransactionSummary, type Transaction } from './transaction-summary';

function TransactionActions({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  async function deleteTransaction(): Promise<void> {
    await runMutation('transactions.delete', { transactionId: transaction.id });
    router.dismissAll();
  }

  const { kind } = transaction;
  const messageKey =
    kind === 'sale' || kind === 'return' || kind === 'write_off' ? kind : 'purchase';
  const refusal =
    getDeletionRefusal(transaction) ?? (transaction.isLatest ? null : 'TRANSACTION_NOT_LATEST');
  const confirmation = {
    title: t('transactions.deleteTitle'),
    message: t(`transactions.deleteMessages.${messageKey}`),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  return (
    <CorrectionActions
      onCorrect={() => router.navigate(`/transactions/${transaction.id}/edit`)}
      onDelete={() =>
        runAction(deleteTransaction, { confirmation, successMessage: t('common.deleted') })
      }
      deleteDisabledReason={refusal && t(`errors.${refusal}`)}
    />
  );
}

function TransactionDetails({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <ScrollBody>
      {transaction.isReturned && (
        <Notice tone="warning" icon={UndoIcon} message={t('sales.returnedNotice')} />
      )}
      {transaction.priceKurus !== null && (
        <Card>
          <HeadlineAmount
            label={transaction.purchaseId ? t('sales.price') : t('purchases.price')}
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
      {transaction.receivable && <SaleReceivable receivable={transaction.receivable} />}
      <TransactionPaperwork transaction={transaction} />
      {transaction.device.saleId === transaction.id && (
        <Button
          variant="secondary"
          icon={UndoIcon}
          label={t('sales.takeReturn')}
          onPress={() => router.navigate(`/transactions/${transaction.id}/return`)}
        />
      )}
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
