import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceIllustration, Row, spacing } from '../../ui';

export function SignInIllustration(): ReactNode {
  return (
    <Row justify="center" gap="sm" style={styles.row}>
      <View style={styles.left}>
        <DeviceIllustration type="tablet" colour="green" size={76} background="surface" />
      </View>
      <DeviceIllustration type="phone" colour="white" size={108} background="accent" />
      <View style={styles.right}>
        <DeviceIllustration type="smart" colour="orange" size={76} background="surface" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  left: { transform: [{ translateY: spacing.md }, { rotate: '-8deg' }] },
  right: { transform: [{ translateY: spacing.md }, { rotate: '8deg' }] },
});
