import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { spacing } from './tokens';

interface FieldMessageProps {
  message: string | null | undefined;
  color?: 'danger' | 'caution';
}

/** An error or a warning beside its field. Renders nothing without a message. */
export function FieldMessage({ message, color = 'danger' }: FieldMessageProps): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row role="alert" gap="sm" align="flex-start" style={styles.message}>
      <Icon icon={CircleAlertIcon} size={17} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
