import type { BottomSheetProps } from '@phone-shop/mobile/services';
import { createStyles, radii, spacing } from '@phone-shop/mobile/ui';
import { useImperativeHandle, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';

export function FakeBottomSheet({
  ref,
  backgroundColor,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  useImperativeHandle(ref, () => ({ close: onClose }));
  return (
    <Modal transparent onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          aria-label="Close sheet"
          tabIndex={-1}
          style={styles.outside}
          onPress={onClose}
        />
        <View style={[styles.sheet, { backgroundColor }]}>
          <View style={styles.handle} />
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: { borderTopLeftRadius: spacing.xl, borderTopRightRadius: spacing.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    margin: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.chartNeutral,
  },
}));
