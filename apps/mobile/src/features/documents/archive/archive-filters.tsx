import { DOCUMENT_TYPES, type DocumentType } from '@phone-shop/domain';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../../data';
import type { ValueBinding } from '../../../forms';
import { Chip, Icon, MenuSheet, Row } from '../../../ui';
import { DOCUMENT_ICONS } from '../document-icons';
import { CustomerFilterPicker, DeviceFilterPicker } from './record-pickers';

export interface ArchiveFilter {
  type?: DocumentType;
  customerId?: string;
  deviceId?: string;
}

const FILTER_NAMES = ['type', 'customerId', 'deviceId'] as const;

export function ArchiveFilters({ value, onChange }: ValueBinding<ArchiveFilter>): ReactNode {
  const { t } = useTranslation();
  const [openFilterName, setOpenFilterName] = useState<keyof ArchiveFilter | null>(null);
  const { type, customerId, deviceId } = value;
  const customer = useLocalQuery('customers.get', customerId ? { customerId } : null).data;
  const device = useLocalQuery('devices.get', deviceId ? { deviceId } : null).data;
  const selectedLabels = {
    type: type && t(`documents.types.${type}`),
    customerId: customer?.fullName,
    deviceId: device?.modelText,
  };

  function closePicker(): void {
    setOpenFilterName(null);
  }

  function applyFilter(changes: ArchiveFilter): void {
    closePicker();
    onChange({ ...value, ...changes });
  }

  return (
    <>
      <Row gap="sm" canWrap>
        {FILTER_NAMES.map((name) =>
          value[name] ? (
            <Chip
              key={name}
              isSelected
              label={selectedLabels[name] ?? t(`documents.filters.${name}`)}
              leading={<Icon icon={XIcon} size={16} color="background" />}
              onPress={() => applyFilter({ [name]: undefined })}
            />
          ) : (
            <Chip
              key={name}
              label={t(`documents.filters.${name}`)}
              leading={<Icon icon={ChevronDownIcon} size={16} color="textMuted" />}
              onPress={() => setOpenFilterName(name)}
            />
          ),
        )}
      </Row>
      {openFilterName === 'type' && (
        <MenuSheet
          title={t('documents.filterByType')}
          items={DOCUMENT_TYPES.map((documentType) => ({
            label: t(`documents.types.${documentType}`),
            icon: DOCUMENT_ICONS[documentType],
            onSelect: () => applyFilter({ type: documentType }),
          }))}
          onClose={closePicker}
        />
      )}
      {openFilterName === 'customerId' && (
        <CustomerFilterPicker
          onSelect={(id) => applyFilter({ customerId: id })}
          onClose={closePicker}
        />
      )}
      {openFilterName === 'deviceId' && (
        <DeviceFilterPicker
          onSelect={(id) => applyFilter({ deviceId: id })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
