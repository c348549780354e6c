import { formatPhoneNumber } from '@phone-shop/domain';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, type PagedResult } from '../../../data';
import { PagedList } from '../../../feedback';
import {
  Avatar,
  EmptyState,
  ListRow,
  NoResultsState,
  PageSheet,
  SearchField,
  Toolbar,
} from '../../../ui';
import { DeviceSummaryRow } from '../../devices/device-row';

interface SearchSheetProps<Item> {
  title: string;
  placeholder: string;
  search: string;
  onSearch: (search: string) => void;
  pages: PagedResult<Item>;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactElement;
  onClose: () => void;
}

function SearchSheet<Item extends { id: string }>({
  title,
  placeholder,
  search,
  onSearch,
  emptyState,
  onClose,
  ...listProps
}: SearchSheetProps<Item>): ReactNode {
  return (
    <PageSheet title={title} onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={placeholder} value={search} onChangeText={onSearch} />
      </Toolbar>
      <PagedList
        {...listProps}
        emptyState={
          search ? <NoResultsState search={search} onClear={() => onSearch('')} /> : emptyState
        }
      />
    </PageSheet>
  );
}

interface FilterPickerProps {
  onSelect: (id: string) => void;
  onClose: () => void;
}

export function CustomerFilterPicker({ onSelect, onClose }: FilterPickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const pages = useLocalPages('customers.list', { search });
  return (
    <SearchSheet
      title={t('documents.filterByCustomer')}
      placeholder={t('customers.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      pages={pages}
      renderRow={({ id, fullName, phone }) => (
        <ListRow
          leading={<Avatar name={fullName} />}
          title={fullName}
          subtitle={formatPhoneNumber(phone ?? '')}
          onPress={() => onSelect(id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={UsersIcon}
          title={t('customers.emptyTitle')}
          message={t('customers.emptyMessage')}
        />
      }
      onClose={onClose}
    />
  );
}

export function DeviceFilterPicker({ onSelect, onClose }: FilterPickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const pages = useLocalPages('devices.list', { search });
  return (
    <SearchSheet
      title={t('documents.filterByDevice')}
      placeholder={t('devices.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      pages={pages}
      renderRow={(device) => (
        <DeviceSummaryRow device={device} onPress={() => onSelect(device.id)} />
      )}
      emptyState={
        <EmptyState
          icon={SmartphoneIcon}
          title={t('devices.emptyStockTitle')}
          message={t('devices.emptyStockMessage')}
        />
      }
      onClose={onClose}
    />
  );
}
