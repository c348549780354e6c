import { SyncClient } from '@phone-shop/sync';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { createApiClient, createSyncTransport } from '../../api';
import { ConnectionContext, createQueryClient, type Connection } from '../../data';
import { useServices, type Services } from '../../services';
import { useSessionExpiry } from '../auth/use-session-expiry';
import { CrashScreen } from '../navigation/fallback-screens';
import { useSyncLifecycle } from './use-sync-lifecycle';

export function getReplicaName(userId: string): string {
  return `replica-${userId}.db`;
}

async function openConnection(
  services: Services,
  token: string,
  userId: string,
): Promise<Connection> {
  const api = createApiClient(services.network, token);
  const syncClient = await SyncClient.open({
    sqlite: await services.sqlite.openDatabase(getReplicaName(userId)),
    transport: createSyncTransport(api),
    createId: services.random.createId,
    getNow: () => new Date(),
  });
  return { api, syncClient, token };
}

function OpenConnection({
  connection,
  children,
}: {
  connection: Connection;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(() => createQueryClient(connection.syncClient));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useSyncLifecycle(connection.syncClient);
  useSessionExpiry(connection.syncClient);
  return (
    <ConnectionContext value={connection}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ConnectionContext>
  );
}

interface ConnectionProviderProps {
  token: string;
  userId: string;
  children: ReactNode;
}

/** Opens the signed-in user's replica, and closes it at sign-out. */
export function ConnectionProvider({
  token,
  userId,
  children,
}: ConnectionProviderProps): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<{ connection?: Connection; error?: Error }>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openConnection(services, token, userId);
    opening.then(
      (connection) => setResult({ connection }),
      (error: Error) => setResult({ error }),
    );
    return () => {
      opening
        .then(
          ({ syncClient }) => syncClient.close(),
          () => undefined,
        )
        .catch(console.error);
    };
  }, [services, token, userId, attemptCount]);

  if (result.error) {
    return <CrashScreen error={result.error} retry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    result.connection && <OpenConnection connection={result.connection}>{children}</OpenConnection>
  );
}
