import { router } from 'expo-router';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import FileXIcon from 'lucide-react-native/icons/file-x';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api';
import { EmptyState, type ButtonProps } from '../ui';

function useHomeAction(): ButtonProps {
  const { t } = useTranslation();
  return {
    label: t('common.goHome'),
    variant: 'secondary',
    onPress: () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/')),
  };
}

export function NoPermissionState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={LockIcon}
      tone="neutral"
      title={t('errors.FORBIDDEN')}
      message={t('common.noPermissionMessage')}
      action={useHomeAction()}
    />
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FileXIcon}
      tone="neutral"
      title={t('common.notFoundTitle')}
      message={t('errors.NOT_FOUND')}
      action={useHomeAction()}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  if (code === 'FORBIDDEN') {
    return <NoPermissionState />;
  }
  // A screen's input is invalid only if a deep link holds a malformed id.
  if (code === 'NOT_FOUND' || code === 'INVALID_INPUT') {
    return <NotFoundState />;
  }
  const isOffline = code === 'SERVICE_UNAVAILABLE';
  return (
    <EmptyState
      icon={isOffline ? CloudOffIcon : CircleAlertIcon}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t('common.loadFailedTitle')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
