import { StatusBar } from 'expo-status-bar';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { HeaderlessScreen } from './screen';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { sizes, spacing } from './tokens';

interface PageSheetProps {
  title: string;
  /** Called by the close button, the iOS swipe and the Android back button. */
  onClose: () => void;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A native full-height sheet for a picker or a short form. It is open while it is mounted. */
export function PageSheet({ title, onClose, headerAction, children }: PageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      backdropColor={colors.background}
      onRequestClose={() => onClose()}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android the sheet is behind the status bar, and its theme can differ from the app's. */}
      {Platform.OS === 'android' && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <SafeAreaProvider>
        <HeaderlessScreen>
          <Row gap="sm" style={styles.header}>
            <View style={styles.side}>
              <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
            </View>
            <Text role="heading" variant="headline" align="center" style={styles.title}>
              {title}
            </Text>
            <Row justify="flex-end" style={styles.side}>
              {headerAction}
            </Row>
          </Row>
          {children}
        </HeaderlessScreen>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(() => ({
  header: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
}));
