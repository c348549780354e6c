import { formatPhoneNumber } from '@phone-shop/domain';
import UserIcon from 'lucide-react-native/icons/user';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import type { ValueBinding } from '../../forms';
import { Avatar, Column, IconButton, IconCircle, ListRow, Row, RowGroup } from '../../ui';
import { CustomerPicker } from './customer-picker';

interface CustomerFieldProps extends ValueBinding<string | null> {
  party: 'seller' | 'buyer';
  /** Shown below the prompt while no customer is chosen. */
  hint: string;
}

/** Picks or creates the seller or the buyer. The value is the customer's id. */
export function CustomerField({ party, hint, value, onChange }: CustomerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const customer = useLocalQuery('customers.get', value ? { customerId: value } : null).data;

  function selectCustomer(customerId: string): void {
    onChange(customerId);
    setIsOpen(false);
  }

  return (
    <RowGroup>
      <Row>
        <Column isFlexible>
          <ListRow
            leading={
              customer ? <Avatar name={customer.fullName} /> : <IconCircle icon={UserIcon} />
            }
            title={customer?.fullName ?? t(`customers.choose.${party}`)}
            subtitle={customer ? formatPhoneNumber(customer.phone ?? '') : hint}
            hasChevron={!customer}
            onPress={() => setIsOpen(true)}
          />
        </Column>
        {customer && (
          <IconButton
            icon={XIcon}
            variant="muted"
            label={t(`customers.remove.${party}`)}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isOpen && (
        <CustomerPicker
          title={t(`customers.parties.${party}`)}
          onSelect={selectCustomer}
          onClose={() => setIsOpen(false)}
        />
      )}
    </RowGroup>
  );
}
