import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import type { ValueBinding } from '../../forms';
import { RowGroup, SwitchRow } from '../../ui';
import { formatRecipient } from './format-recipient';
import { useSmsUnavailableReason } from './use-sms-unavailable-reason';

interface SmsToggleProps extends ValueBinding<boolean> {
  customerId: string | null;
}

export function SmsToggle({ customerId, value, onChange }: SmsToggleProps): ReactNode {
  const { t } = useTranslation();
  const { data: seller, isLoading } = useLocalQuery(
    'customers.get',
    customerId ? { customerId } : null,
  );
  const unavailableReason = useSmsUnavailableReason(seller);
  const isDisabled = unavailableReason !== null;

  useEffect(() => {
    if (value && isDisabled && !isLoading) {
      onChange(false);
    }
  }, [value, isDisabled, isLoading, onChange]);

  return (
    <RowGroup>
      <SwitchRow
        label={t('sms.title')}
        description={
          unavailableReason ?? t('sms.toggleDescription', { phone: formatRecipient(seller?.phone) })
        }
        value={value}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    </RowGroup>
  );
}
