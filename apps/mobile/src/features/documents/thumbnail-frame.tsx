import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, radii, type IconComponent } from '../../ui';

const THUMBNAIL_SIZE = 44;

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
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
