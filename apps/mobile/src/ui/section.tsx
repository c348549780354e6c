import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { sizes } from './tokens';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted" isTabular>
          {detail}
        </Text>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyMedium" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column>
      <SectionHeader {...header} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
