import { PAYMENT_METHODS, type PaymentMethod } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValueBinding } from '../../forms';
import { SegmentedControl } from '../../ui';

export function PaymentMethodControl(binding: ValueBinding<PaymentMethod>): ReactNode {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`cash.methods.${value}`) }));
  return <SegmentedControl label={t('cash.paymentMethod')} options={options} {...binding} />;
}
