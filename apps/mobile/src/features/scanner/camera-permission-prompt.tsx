import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, type PermissionStatus } from '../../services';
import { EmptyState } from '../../ui';

interface CameraPermissionPromptProps {
  status: Exclude<PermissionStatus, 'granted'>;
  onRequest: () => Promise<void>;
}

export function CameraPermissionPrompt({
  status,
  onRequest,
}: CameraPermissionPromptProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const requestAction = { label: t('scanner.allowCamera'), onPress: onRequest };

  if (status === 'undetermined') {
    return (
      <EmptyState
        icon={CameraIcon}
        title={t('scanner.requestTitle')}
        message={t('scanner.requestMessage')}
        action={requestAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CameraOffIcon}
      tone="warning"
      title={t('scanner.deniedTitle')}
      message={t('scanner.deniedMessage')}
      action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
      secondaryAction={status === 'denied' ? requestAction : undefined}
    />
  );
}
