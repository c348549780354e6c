import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui';
import { StockedDeviceBoundary } from '../devices/stocked-device-boundary';
import { SaleForm } from './sale-form';

export function SaleScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('sales.title')}>
      <StockedDeviceBoundary>{(device) => <SaleForm device={device} />}</StockedDeviceBoundary>
    </Screen>
  );
}
