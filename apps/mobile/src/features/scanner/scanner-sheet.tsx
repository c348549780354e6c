import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices, type ScannerViewProps } from '../../services';
import {
  Column,
  createStyles,
  FieldMessage,
  Footer,
  IconButton,
  PageSheet,
  radii,
  Row,
  spacing,
  Text,
  ThemeContext,
  themes,
} from '../../ui';
import { CameraPreview } from './camera-preview';

export interface ScannerSheetProps<Value> {
  title: string;
  hint: string;
  codeKind?: ScannerViewProps['codeKind'];
  /** Returns null for a code that the caller cannot use, and scanning continues. */
  parseCode: (text: string) => Value | null;
  /** Shown after `parseCode` has returned null. */
  invalidCodeMessage: string;
  onScan: (value: Value) => void;
  onClose: () => void;
}

function Viewfinder(): ReactNode {
  const styles = useStyles();
  return <View style={styles.viewfinder} />;
}

/** Reads one code, and closes. */
export function ScannerSheet<Value>({
  title,
  hint,
  codeKind,
  parseCode,
  invalidCodeMessage,
  onScan,
  onClose,
}: ScannerSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isMagnified, setIsMagnified] = useState(false);
  const [hasInvalidCode, setHasInvalidCode] = useState(false);
  const hasResult = useRef(false);

  function handleScan(text: string): void {
    const value = parseCode(text);
    setHasInvalidCode(value === null);
    if (value !== null && !hasResult.current) {
      hasResult.current = true;
      playHaptic('success');
      onClose();
      onScan(value);
    }
  }

  const torchButton = (
    <IconButton
      icon={FlashlightIcon}
      variant={isTorchOn ? 'primary' : 'surface'}
      label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <ThemeContext value={themes.dark}>
      <PageSheet title={title} onClose={onClose} headerAction={torchButton}>
        <Column isFlexible justify="center">
          <CameraPreview
            codeKind={codeKind}
            onScan={handleScan}
            isTorchOn={isTorchOn}
            isMagnified={isMagnified}
          >
            <Viewfinder />
          </CameraPreview>
        </Column>
        <Footer>
          <FieldMessage message={hasInvalidCode ? invalidCodeMessage : null} color="caution" />
          <Row gap="md">
            <Column isFlexible>
              <Text color="textMuted">{hint}</Text>
            </Column>
            <IconButton
              icon={isMagnified ? ZoomOutIcon : ZoomInIcon}
              variant="subtle"
              label={t(isMagnified ? 'scanner.zoomOut' : 'scanner.zoomIn')}
              onPress={() => setIsMagnified(!isMagnified)}
            />
          </Row>
        </Footer>
      </PageSheet>
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: {
    height: 180,
    marginHorizontal: spacing.xxl,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.card * 1.5,
    pointerEvents: 'none',
  },
}));
