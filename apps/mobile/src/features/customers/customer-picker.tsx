import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../forms';
import { IconCircle, ListRow, PageSheet, RowGroup } from '../../ui';
import { CustomerSearch } from './customer-search';
import { NewCustomerForm, useNewCustomerForm } from './new-customer-form';

interface CustomerPickerProps {
  title: string;
  onSelect: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerPicker({ title, onSelect, onClose }: CustomerPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const form = useNewCustomerForm(onSelect);
  const confirmDiscard = useConfirmDiscard(form);

  function startCreating(search: string): void {
    form.setValue(/\d/.test(search) ? 'phone' : 'fullName', search);
    setIsCreating(true);
  }

  function renderCreateRow(search: string): ReactNode {
    return (
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={UserPlusIcon} tone="accent" />}
          title={t('customers.new')}
          titleColor="accent"
          subtitle={search}
          onPress={() => startCreating(search)}
        />
      </RowGroup>
    );
  }

  return (
    <PageSheet
      title={isCreating ? t('customers.new') : title}
      onClose={() => void confirmDiscard(onClose)}
    >
      {isCreating ? (
        <NewCustomerForm form={form} onSelectDuplicate={onSelect} />
      ) : (
        <CustomerSearch onSelect={onSelect} renderHeader={renderCreateRow} />
      )}
    </PageSheet>
  );
}
