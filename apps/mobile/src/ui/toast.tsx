import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { ANIMATION_DURATION_MS, radii, spacing } from './tokens';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

interface Toast {
  message: string;
  isError?: boolean;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** A native sheet covers the toast, so show a failure inside a sheet with `FieldMessage`. */
export function useShowToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
          <Animated.View
            role="alert"
            entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
            style={styles.toast}
          >
            <Icon
              icon={toast.isError ? CircleAlertIcon : CircleCheckIcon}
              size={20}
              color="background"
            />
            <Text variant="bodyMedium" color="background" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
