import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Screen, useShowToast } from '../../ui';
import { useResubmission } from '../sync/use-resubmission';
import { CashEntryForm, type CashEntry } from './cash-entry-form';

export function NewCashEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { random, playHaptic } = useServices();
  const { rejectedInput, saveMutation } = useResubmission('cash.add');
  const showToast = useShowToast();

  async function saveEntry(entry: CashEntry): Promise<void> {
    await saveMutation({ ...entry, movementId: rejectedInput?.movementId ?? random.createId() });
    playHaptic('success');
    showToast({ message: t('cash.saved') });
    router.back();
  }

  return (
    <Screen title={t('cash.newEntry')}>
      <CashEntryForm initialEntry={rejectedInput} onSave={saveEntry} />
    </Screen>
  );
}
