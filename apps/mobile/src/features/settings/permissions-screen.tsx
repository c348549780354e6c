import BellIcon from 'lucide-react-native/icons/bell';
import CameraIcon from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { useRunAction } from '../../feedback';
import { useServices, type PermissionKind, type PermissionStatus } from '../../services';
import {
  Badge,
  Button,
  Card,
  IconCircle,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Text,
  type Tone,
} from '../../ui';
import { usePermissionStatus } from '../scanner/use-permission-status';

const PERMISSION_ICONS = { camera: CameraIcon, notifications: BellIcon };

const STATUS_TONES: Record<PermissionStatus, Tone> = {
  granted: 'success',
  undetermined: 'neutral',
  denied: 'caution',
  blocked: 'caution',
};

function PermissionCard({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermissionStatus(kind);
  const canRequest = status === 'undetermined' || status === 'denied';
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={PERMISSION_ICONS[kind]} tone="accent" />
        <Row isFlexible canWrap gap="xs" justify="space-between">
          <Text variant="headline">{t(`settings.permissionKinds.${kind}`)}</Text>
          {status && (
            <Badge label={t(`settings.permissionStatuses.${status}`)} tone={STATUS_TONES[status]} />
          )}
        </Row>
      </Row>
      <Text color="textMuted">{t(`settings.permissionPurposes.${kind}`)}</Text>
      {canRequest && (
        <Button
          variant="secondary"
          label={t(`settings.allowPermission.${kind}`)}
          onPress={requestPermission}
        />
      )}
    </Card>
  );
}

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { isPushConfigured } = useAccount();
  const runAction = useRunAction();
  return (
    <Screen title={t('settings.permissions')}>
      <ScrollBody
        footer={
          <Button
            label={t('common.openSettings')}
            onPress={() => runAction(() => permissions.openSettings())}
          />
        }
      >
        <PermissionCard kind="camera" />
        <PermissionCard kind="notifications" />
        {!isPushConfigured && <Notice tone="caution" message={t('settings.pushNotConfigured')} />}
      </ScrollBody>
    </Screen>
  );
}
