import UsersIcon from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../data';
import { PagedList } from '../../feedback';
import { EmptyState, NoResultsState, SearchField, Toolbar, type ButtonProps } from '../../ui';
import { CustomerRow } from './customer-row';

interface CustomerSearchProps {
  onSelect: (customerId: string) => void;
  /** Shown below the search field, where it stays while the list scrolls. */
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
    <>
      <Toolbar>
        <SearchField
          placeholder={t('customers.searchPlaceholder')}
          value={search}
          onChangeText={setSearch}
        />
        {banner}
      </Toolbar>
      <PagedList
        pages={pages}
        header={renderHeader?.(search.trim())}
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            hasChevron={hasChevrons}
            onPress={() => onSelect(customer.id)}
          />
        )}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon={UsersIcon}
              title={t('customers.emptyTitle')}
              message={t('customers.emptyMessage')}
              action={emptyAction}
            />
          )
        }
      />
    </>
  );
}
