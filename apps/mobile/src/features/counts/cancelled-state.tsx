import { router } from 'expo-router';
import BanIcon from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollBody } from '../../ui';

export function CancelledState(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon={BanIcon}
        tone="neutral"
        title={t('counts.cancelled')}
        message={t('counts.cancelledMessage')}
        action={{ label: t('counts.backToScan'), onPress: () => router.dismissTo('/scan') }}
      />
    </ScrollBody>
  );
}
