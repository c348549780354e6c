import type { RegistryStatus } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { STATUS_APPEARANCES } from './status-appearances';

export function RegistryNotice({ status }: { status: RegistryStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'unchecked') {
    return null;
  }
  return <Notice message={t(`registry.notices.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
