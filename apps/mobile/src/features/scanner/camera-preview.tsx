import { useIsFocused } from 'expo-router';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices, type ScannerViewProps } from '../../services';
import { useIsAppActive } from '../../state/use-is-app-active';
import { EmptyState } from '../../ui';
import { CameraPermissionPrompt } from './camera-permission-prompt';
import { usePermissionStatus } from './use-permission-status';

interface CameraPreviewProps extends Omit<ScannerViewProps, 'onError'> {
  /** Drawn over the live camera only, such as a viewfinder. */
  children?: ReactNode;
}

/** Fills its parent with the scanning camera, or with its permission or failure state. */
export const CameraPreview = memo(function CameraPreview({
  children,
  ...scannerProps
}: CameraPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { ScannerView } = useServices();
  const { status, requestPermission } = usePermissionStatus('camera');
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  if (status === null || !isFocused || !isAppActive) {
    return null;
  }
  if (status !== 'granted') {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <CameraPermissionPrompt status={status} onRequest={requestPermission} />
      </ScrollView>
    );
  }
  if (hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <EmptyState
          icon={CameraOffIcon}
          tone="danger"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
          action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <ScannerView onError={() => setHasFailed(true)} {...scannerProps} />
      {children}
    </>
  );
});

const styles = StyleSheet.create({ message: { flexGrow: 1 } });
