import type { RegistryStatus } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';
import { STATUS_APPEARANCES } from './status-appearances';

export function RegistryBadge({ status }: { status: RegistryStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'unchecked' || status === 'unknown') {
    return null;
  }
  return <Badge label={t(`registry.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
