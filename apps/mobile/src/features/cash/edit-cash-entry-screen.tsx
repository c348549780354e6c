import { MANUAL_CASH_CATEGORIES } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../data';
import { NotFoundState, PermissionBoundary, QueryBoundary } from '../../feedback';
import { Screen, useShowToast } from '../../ui';
import { CashEntryForm, type CashEntry } from './cash-entry-form';

export function EditCashEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { movementId } = useLocalSearchParams<{ movementId: string }>();
  const query = useLocalQuery('cash.get', { movementId });
  const runMutation = useRunMutation();
  const showToast = useShowToast();

  async function saveEntry(entry: CashEntry): Promise<void> {
    await runMutation('cash.update', { ...entry, movementId });
    showToast({ message: t('common.saved') });
    // The screen below shows the original entry, which the correction has reversed.
    router.dismiss(2);
  }

  return (
    <Screen title={t('cash.correctEntry')}>
      <PermissionBoundary permission="editPrices">
        <QueryBoundary query={query}>
          {(movement) => {
            const category = MANUAL_CASH_CATEGORIES.find((value) => value === movement.category);
            return category ? (
              <CashEntryForm initialEntry={{ ...movement, category }} onSave={saveEntry} />
            ) : (
              <NotFoundState />
            );
          }}
        </QueryBoundary>
      </PermissionBoundary>
    </Screen>
  );
}
