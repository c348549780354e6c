import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <Icon icon={icon} color="accent" />
      <Text variant="captionMedium" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" align="stretch">
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
