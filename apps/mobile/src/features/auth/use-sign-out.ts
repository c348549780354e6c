import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createApiClient, getErrorCode } from '../../api';
import { useConnection } from '../../data';
import { useRunAction } from '../../feedback';
import { useServices, type Network } from '../../services';
import { useAppStores, type AppStores } from '../../state/app-stores';
import { useUnsentFileCount } from '../settings/use-unsent-file-count';

/** Returns an action that confirms, erases the stores' rows and ends the session, online or not. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { push } = useServices();
  const { session } = useAppStores();
  const { syncClient, token } = useConnection();
  const unsentFileCount = useUnsentFileCount();
  const runAction = useRunAction();

  async function endSession(): Promise<void> {
    await syncClient.eraseServerData();
    session.setState(({ unrevokedTokens }) => ({
      credentials: null,
      expiredEmail: null,
      unrevokedTokens: [...unrevokedTokens, token],
    }));
    // If this fails, pushes stop when `useTokenRevocation` reaches the server.
    push.unregisterInstallation().catch(() => undefined);
  }

  return () => {
    const { queuedCount, failedMutations } = syncClient.state.getState();
    const unsyncedCount = queuedCount + failedMutations.length + unsentFileCount;
    const message =
      unsyncedCount > 0
        ? t('auth.signOutUnsynced', { count: unsyncedCount })
        : t('auth.signOutMessage');
    return runAction(endSession, {
      confirmation: {
        title: t('auth.signOutTitle'),
        message,
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      },
    });
  };
}

async function revokeToken(
  network: Network,
  session: AppStores['session'],
  token: string,
): Promise<void> {
  try {
    await createApiClient(network, token).auth.signOut.mutate();
  } catch (error) {
    if (getErrorCode(error) !== 'UNAUTHORIZED') {
      return;
    }
  }
  session.setState(({ unrevokedTokens }) => ({
    unrevokedTokens: unrevokedTokens.filter((value) => value !== token),
  }));
}

/** Revokes signed-out sessions on the server, at once or when the connection returns. */
export function useTokenRevocation(): void {
  const { network } = useServices();
  const { session } = useAppStores();
  const token = useStore(session, (state) => state.unrevokedTokens[0]);

  useEffect(() => {
    if (token === undefined) {
      return;
    }
    void revokeToken(network, session, token);
    return network.subscribeToConnectivity(() => void revokeToken(network, session, token));
  }, [network, session, token]);
}
