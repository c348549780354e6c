import UsersIcon from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../data';
import { SearchList } from '../../feedback';
import { EmptyState, type ButtonProps } from '../../ui';
import { CustomerRow } from './customer-row';

interface CustomerSearchProps {
  onSelect: (customerId: string) => void;
  banner?: ReactNode;
  renderHeader?: (search: string) => ReactNode;
  emptyAction?: ButtonProps;
  hasChevrons?: boolean;
}

export function CustomerSearch({
  onSelect,
  banner,
  renderHeader,
  emptyAction,
  hasChevrons,
}: CustomerSearchProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const pages = useLocalPages('customers.list', { search });
  return (
    <SearchList
      placeholder={t('customers.searchPlaceholder')}
      search={search}
      onSearchChange={setSearch}
      pages={pages}
      banner={banner}
      header={renderHeader?.(search.trim())}
      renderRow={(customer) => (
        <CustomerRow
          customer={customer}
          hasChevron={hasChevrons}
          onPress={() => onSelect(customer.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={UsersIcon}
          title={t('customers.emptyTitle')}
          message={t('customers.emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}
