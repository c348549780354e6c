import type { Confirmation } from '@phone-shop/mobile/services';
import { Button, Card, Column, createStyles, spacing, Text } from '@phone-shop/mobile/ui';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { createStore, useStore } from 'zustand';

type OpenAlert = Confirmation & { resolve: (isConfirmed: boolean) => void };

function FakeAlert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: OpenAlert): ReactNode {
  const styles = useStyles();
  return (
    <Modal transparent onRequestClose={() => resolve(false)}>
      <View style={styles.scrim}>
        <Card role="alertdialog">
          <Text variant="headline" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolve(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => resolve(false)} />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

export interface FakeAlerts {
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Draws the open alert. The entry point renders it as a child of `App`. */
  FakeAlertHost: () => ReactNode;
}

export function createFakeAlerts(): FakeAlerts {
  const store = createStore<{ alert: OpenAlert | null }>(() => ({ alert: null }));
  return {
    async requestConfirmation(confirmation) {
      const isConfirmed = await new Promise<boolean>((resolve) =>
        store.setState({ alert: { ...confirmation, resolve } }),
      );
      store.setState({ alert: null });
      return isConfirmed;
    },
    FakeAlertHost() {
      const { alert } = useStore(store);
      return alert && <FakeAlert {...alert} />;
    },
  };
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.scrim },
}));
