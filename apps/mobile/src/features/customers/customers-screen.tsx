import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../ui';
import { ConnectionBanner } from '../sync/sync-banner';
import { CustomerSearch } from './customer-search';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const addAction = { label: t('customers.add'), onPress: () => router.navigate('/customers/new') };
  return (
    <Screen
      title={t('customers.title')}
      headerAction={<IconButton icon={PlusIcon} variant="accent" {...addAction} />}
    >
      <CustomerSearch
        banner={<ConnectionBanner />}
        emptyAction={addAction}
        hasChevrons
        onSelect={(customerId) => router.navigate(`/customers/${customerId}`)}
      />
    </Screen>
  );
}
