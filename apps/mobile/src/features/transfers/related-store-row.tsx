import type { HistoryEntry } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { DetailRow, useShowToast } from '../../ui';
import { useSelectStore } from '../stores/store-selection';

/** For a transfer, opens the device's record in the other store, if the user belongs to it. */
export function RelatedStoreRow({
  transaction,
}: {
  transaction: HistoryEntry | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const selectStore = useSelectStore();
  const store = useAccount().stores.find(({ id }) => id === transaction?.relatedStoreId);
  if (!store || !transaction) {
    return null;
  }

  return (
    <DetailRow
      label={t(transaction.kind === 'transfer_in' ? 'stock.earlierHistory' : 'stock.transferredTo')}
      value={store.name}
      valueColor="accent"
      hasChevron
      onPress={() => {
        router.dismissAll();
        selectStore(store.id);
        router.push(`/devices/${transaction.relatedDeviceId}`);
        showToast({ message: t('stock.switchedStore', { name: store.name }) });
      }}
    />
  );
}
