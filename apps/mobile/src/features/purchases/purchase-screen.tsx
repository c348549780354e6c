import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { QueryBoundary } from '../../feedback';
import { Screen } from '../../ui';
import { PurchaseForm } from './purchase-form';
import { toRepurchaseDraft } from './purchase-form-values';

export function PurchaseScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceId, imei, imei2, serial } = useLocalSearchParams<{
    deviceId?: string;
    imei?: string;
    imei2?: string;
    serial?: string;
  }>();
  const query = useLocalQuery('devices.get', deviceId ? { deviceId } : null);

  if (!deviceId) {
    return (
      <Screen title={t('purchases.title')}>
        <PurchaseForm draft={{ device: { imei, imei2, serial } }} />
      </Screen>
    );
  }
  return (
    <Screen title={t('identify.actions.repurchase')}>
      <QueryBoundary query={query}>
        {(device) => <PurchaseForm draft={toRepurchaseDraft(device)} />}
      </QueryBoundary>
    </Screen>
  );
}
