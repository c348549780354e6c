import { formatPhoneNumber, type Customer } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { Avatar, ListRow } from '../../ui';

interface CustomerRowProps {
  customer: Pick<Customer, 'fullName' | 'phone' | 'version'>;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function CustomerRow({ customer, ...rowProps }: CustomerRowProps): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={customer.fullName} size={44} />}
      title={customer.fullName}
      subtitle={formatPhoneNumber(customer.phone ?? '')}
      isPending={customer.version === null}
      {...rowProps}
    />
  );
}
