import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { spacing } from './tokens';

interface IdentityHeaderProps {
  /** An `Avatar` or an `IconCircle`. */
  image: ReactNode;
  title: string;
  subtitle?: string | null;
  children?: ReactNode;
}

/** The centred heading of a screen about one person, store or status. */
export function IdentityHeader({
  image,
  title,
  subtitle,
  children,
}: IdentityHeaderProps): ReactNode {
  return (
    <Column gap="md" align="center" style={styles.header}>
      {image}
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text color="textMuted" align="center">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  text: { alignSelf: 'stretch' },
});
