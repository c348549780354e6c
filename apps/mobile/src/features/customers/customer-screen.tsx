import type { Customer } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import UserXIcon from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useLocalQuery, useRefresh, useRunMutation } from '../../data';
import { QueryBoundary, useRunAction } from '../../feedback';
import { Button, Column, EmptyState, Screen, ScrollBody, spacing } from '../../ui';
import { DocumentsSection } from '../documents/documents-section';
import { CustomerReceivables } from '../receivables/customer-receivables';
import { CustomerContact } from './customer-contact';
import { RecentTransactions } from './recent-transactions';

function EraseButton({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  function eraseCustomer(): Promise<void> {
    return runAction(() => runMutation('customers.erase', { customerId }), {
      confirmation: {
        title: t('customers.eraseTitle'),
        message: t('customers.eraseMessage'),
        confirmLabel: t('customers.confirmErase'),
        isDestructive: true,
      },
    });
  }

  return (
    <Column style={{ paddingTop: spacing.lg }}>
      <Button
        variant="danger"
        icon={UserXIcon}
        label={t('customers.erase')}
        onPress={eraseCustomer}
      />
    </Column>
  );
}

function CustomerDetails({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const isOwner = useHasPermission('owner');
  return (
    <ScrollBody onRefresh={refresh}>
      {customer.isErased ? (
        <Column>
          <EmptyState
            icon={UserXIcon}
            tone="neutral"
            title={t('customers.erasedTitle')}
            message={t('customers.erasedMessage')}
          />
        </Column>
      ) : (
        <CustomerContact customer={customer} />
      )}
      <CustomerReceivables customerId={customer.id} />
      <RecentTransactions customerId={customer.id} />
      {!customer.isErased && <DocumentsSection customerId={customer.id} />}
      {isOwner && !customer.isErased && <EraseButton customerId={customer.id} />}
    </ScrollBody>
  );
}

export function CustomerScreen(): ReactNode {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const query = useLocalQuery('customers.get', { customerId });
  return (
    <Screen title="">
      <QueryBoundary query={query}>
        {(customer) => <CustomerDetails customer={customer} />}
      </QueryBoundary>
    </Screen>
  );
}
