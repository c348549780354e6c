import BellOffIcon from 'lucide-react-native/icons/bell-off';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { useServices } from '../../services';
import { Button, Card, Column, IconCircle, Notice, Row, Text } from '../../ui';
import { usePermissionStatus } from '../scanner/use-permission-status';

/** Offers the notification permission, or explains why no push arrives. */
export function PushStatus(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { isPushConfigured } = useAccount();
  const { status, requestPermission } = usePermissionStatus('notifications');

  if (!isPushConfigured) {
    return <Notice tone="neutral" icon={BellOffIcon} message={t('notifications.notConfigured')} />;
  }
  if (status === null || status === 'granted') {
    return null;
  }
  if (status === 'blocked') {
    return (
      <Notice
        tone="neutral"
        icon={BellOffIcon}
        message={t('notifications.blocked')}
        onPress={() => void permissions.openSettings()}
      />
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={BellRingIcon} tone="accent" />
        <Column isFlexible>
          <Text variant="bodyStrong">{t('notifications.permissionTitle')}</Text>
          <Text variant="caption" color="textMuted">
            {t('notifications.permissionMessage')}
          </Text>
        </Column>
      </Row>
      <Button label={t('notifications.allow')} onPress={requestPermission} />
    </Card>
  );
}
