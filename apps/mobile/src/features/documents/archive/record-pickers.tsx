import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../../data';
import { SearchList } from '../../../feedback';
import { EmptyState, PageSheet } from '../../../ui';
import { CustomerSearch } from '../../customers/customer-search';
import { DeviceSummaryRow } from '../../devices/device-row';

interface FilterPickerProps {
  onSelect: (id: string) => void;
  onClose: () => void;
}

export function CustomerFilterPicker({ onSelect, onClose }: FilterPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PageSheet title={t('documents.filterByCustomer')} onClose={onClose}>
      <CustomerSearch onSelect={onSelect} />
    </PageSheet>
  );
}

export function DeviceFilterPicker({ onSelect, onClose }: FilterPickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const pages = useLocalPages('devices.list', { search });
  return (
    <PageSheet title={t('documents.filterByDevice')} onClose={onClose}>
      <SearchList
        placeholder={t('devices.searchPlaceholder')}
        search={search}
        onSearchChange={setSearch}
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
      />
    </PageSheet>
  );
}
