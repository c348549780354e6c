import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../data';
import { PermissionBoundary, QueryBoundary } from '../../feedback';
import { Screen, useShowToast } from '../../ui';
import { SaleCorrectionForm } from '../sales/sale-correction-form';
import { CorrectionForm, type TransactionChanges } from './correction-form';

export function CorrectTransactionScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useLocalQuery('transactions.get', { transactionId });
  const runMutation = useRunMutation();
  const showToast = useShowToast();
  const Form = query.data?.kind === 'sale' ? SaleCorrectionForm : CorrectionForm;

  async function saveChanges(changes: TransactionChanges): Promise<void> {
    await runMutation('transactions.update', { transactionId, changes });
    showToast({ message: t('common.saved') });
    router.back();
  }

  return (
    <Screen title={t('transactions.correct')}>
      <PermissionBoundary permission="editPrices">
        <QueryBoundary query={query}>
          {(transaction) => <Form transaction={transaction} onSave={saveChanges} />}
        </QueryBoundary>
      </PermissionBoundary>
    </Screen>
  );
}
