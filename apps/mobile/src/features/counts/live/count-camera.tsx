import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../../data';
import { Badge, Column, createStyles, IconButton, radii, Row, spacing, Text } from '../../../ui';
import { CameraPreview } from '../../scanner/camera-preview';
import { PANEL_RADIUS } from './count-panel';
import { ScanBanner } from './scan-banner';
import type { ScanSession } from './scan-session';
import { Viewfinder } from './viewfinder';

interface CountCameraProps {
  session: ScanSession;
  /** Turns the camera off while a sheet hides its results. */
  isCovered: boolean;
  onTypeCode: () => void;
}

/** The camera and the controls over it. Its props do not change during scanning. */
export const CountCamera = memo(function CountCamera({
  session,
  isCovered,
  onTypeCode,
}: CountCameraProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isMagnified, setIsMagnified] = useState(false);

  return (
    <Column isFlexible justify="space-between" style={styles.camera}>
      <Column gap="sm" style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}>
        <Row gap="sm" justify="space-between">
          <IconButton icon={KeyboardIcon} label={t('counts.typeCode')} onPress={onTypeCode} />
          <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4} style={styles.title}>
            {t('counts.title')}
          </Text>
          <IconButton
            icon={FlashlightIcon}
            variant={isTorchOn ? 'primary' : 'surface'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        {isOffline && (
          <Row justify="center">
            <Badge tone="accent" icon={CloudOffIcon} label={t('counts.offline')} />
          </Row>
        )}
      </Column>
      {!isCovered && (
        <CameraPreview onScan={session.handleFrame} isTorchOn={isTorchOn} isMagnified={isMagnified}>
          <Column isFlexible style={styles.aimingArea}>
            <Viewfinder session={session} />
            <View style={styles.zoomButton}>
              <IconButton
                icon={isMagnified ? ZoomOutIcon : ZoomInIcon}
                label={t(isMagnified ? 'scanner.zoomOut' : 'scanner.zoomIn')}
                onPress={() => setIsMagnified(!isMagnified)}
              />
            </View>
          </Column>
        </CameraPreview>
      )}
      <View style={[styles.overlay, styles.banner]}>
        <ScanBanner session={session} />
      </View>
    </Column>
  );
});

const useStyles = createStyles(({ colors }) => ({
  // The picture continues behind the panel's rounded corners.
  camera: { marginBottom: -PANEL_RADIUS },
  overlay: { zIndex: 1, paddingHorizontal: spacing.lg },
  title: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  aimingArea: { pointerEvents: 'box-none' },
  zoomButton: { position: 'absolute', bottom: spacing.md, right: spacing.lg },
  banner: { paddingBottom: PANEL_RADIUS + spacing.lg },
}));
