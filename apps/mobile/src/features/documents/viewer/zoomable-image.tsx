import type { StoreDocument } from '@phone-shop/domain';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useIsOffline } from '../../../data';
import { EmptyState, useTheme } from '../../../ui';
import { DocumentImage } from '../document-image';

const MAX_SCALE = 5;

export function ZoomableImage({ document }: { document: StoreDocument }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  if (status === 'failed') {
    return (
      <EmptyState
        icon={isOffline ? CloudOffIcon : ImageOffIcon}
        tone="neutral"
        title={t('common.loadFailedTitle')}
        message={t(isOffline ? 'documents.needsConnection' : 'documents.loadFailed')}
        action={{
          label: t('common.retry'),
          variant: 'secondary',
          onPress: () => setStatus('loading'),
        }}
      />
    );
  }
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textMuted}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ResumableZoom maxScale={MAX_SCALE}>
        <View style={{ width, height }}>
          <DocumentImage
            document={document}
            variant="file"
            accessibilityLabel={t(`documents.types.${document.type}`)}
            onLoad={handleLoad}
            onError={handleError}
          />
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
