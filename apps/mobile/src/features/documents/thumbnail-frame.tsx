import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, radii, sizes, type IconComponent } from '../../ui';

/** Shows `icon` until an image in `children` covers it. */
export function ThumbnailFrame({
  icon,
  children,
}: {
  icon: IconComponent;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon icon={icon} color="textMuted" />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
