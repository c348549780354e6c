import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyles } from './theme';
import { radii } from './tokens';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  const [first = '', ...others] = initials;
  return (first + (others.at(-1) ?? '')).toLocaleUpperCase('tr');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'title' : 'bodyStrong'} color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSubtle,
  },
}));
