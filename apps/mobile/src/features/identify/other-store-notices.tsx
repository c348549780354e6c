import { useQueries } from '@tanstack/react-query';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalQueryOptions, useAccount, useConnection, useCurrentStore } from '../../data';
import { Notice } from '../../ui';

/** Names each of the user's other stores that has the device in stock. */
export function OtherStoreNotices({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const currentStoreId = useCurrentStore().id;
  const otherStores = useAccount().stores.filter(({ id }) => id !== currentStoreId);
  const results = useQueries({
    queries: otherStores.map(({ id }) =>
      getLocalQueryOptions(syncClient, id, 'devices.identify', { code }),
    ),
  });

  return otherStores
    .filter((_, index) => results[index]?.data?.nextFlow === 'sale')
    .map(({ id, name }) => (
      <Notice
        key={id}
        tone="caution"
        icon={StoreIcon}
        message={t('identify.inOtherStore', { name })}
      />
    ));
}
