import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useCredentials } from '../../state/app-stores';
import { UploadQueueProvider } from '../documents/upload-queue-provider';
import { PushHandler } from '../notifications/push-handler';
import { PreferenceSync } from '../settings/preference-sync';
import { ConnectionProvider } from '../sync/connection-provider';
import { StoreProvider } from '../sync/store-provider';
import { useStackOptions } from './use-stack-options';

export function AccountLayout(): ReactNode {
  const credentials = useCredentials();
  const stackOptions = useStackOptions();
  if (!credentials) {
    return null;
  }
  return (
    <ConnectionProvider
      key={credentials.token}
      token={credentials.token}
      userId={credentials.userId}
    >
      <UploadQueueProvider>
        <StoreProvider>
          <Stack screenOptions={stackOptions}>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack>
          <PushHandler />
          <PreferenceSync />
        </StoreProvider>
      </UploadQueueProvider>
    </ConnectionProvider>
  );
}
