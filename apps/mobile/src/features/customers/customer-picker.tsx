import { formatPhoneNumber } from '@phone-shop/domain';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useRunMutation } from '../../data';
import { PagedList } from '../../feedback';
import { SubmitButton, useAppForm, useConfirmDiscard } from '../../forms';
import { useServices } from '../../services';
import {
  Avatar,
  EmptyState,
  IconCircle,
  ListRow,
  NoResultsState,
  PageSheet,
  RowGroup,
  ScrollBody,
  SearchField,
  Toolbar,
} from '../../ui';
import { CustomerFormFields, customerFormSchema, toCustomerFields } from './customer-form';

interface CustomerSearchProps {
  onSelect: (customerId: string) => void;
  onCreate: (search: string) => void;
}

function CustomerSearch({ onSelect, onCreate }: CustomerSearchProps): ReactNode {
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
      </Toolbar>
      <PagedList
        pages={pages}
        header={
          <RowGroup>
            <ListRow
              leading={<IconCircle icon={UserPlusIcon} tone="accent" />}
              title={t('customers.new')}
              titleColor="accent"
              subtitle={search.trim()}
              onPress={() => onCreate(search.trim())}
            />
          </RowGroup>
        }
        renderRow={(customer) => (
          <ListRow
            leading={<Avatar name={customer.fullName} />}
            title={customer.fullName}
            subtitle={formatPhoneNumber(customer.phone ?? '')}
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
            />
          )
        }
      />
    </>
  );
}

interface CustomerPickerProps {
  title: string;
  onSelect: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerPicker({ title, onSelect, onClose }: CustomerPickerProps): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const [isCreating, setIsCreating] = useState(false);
  const form = useAppForm({
    schema: customerFormSchema,
    defaultValues: { fullName: '', phone: '', nationalId: '', note: '' },
    async onSubmit(values) {
      const { customerId } = await runMutation('customers.create', {
        customerId: random.createId(),
        ...toCustomerFields(values),
      });
      onSelect(customerId);
    },
  });
  const confirmDiscard = useConfirmDiscard(form);

  function startCreating(search: string): void {
    form.setValue(/\d/.test(search) ? 'phone' : 'fullName', search);
    setIsCreating(true);
  }

  return (
    <PageSheet
      title={isCreating ? t('customers.new') : title}
      onClose={() => void confirmDiscard(onClose)}
    >
      {isCreating ? (
        <ScrollBody footer={<SubmitButton form={form} label={t('customers.save')} />}>
          <CustomerFormFields form={form} />
        </ScrollBody>
      ) : (
        <CustomerSearch onSelect={onSelect} onCreate={startCreating} />
      )}
    </PageSheet>
  );
}
