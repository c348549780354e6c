import { useEffect } from 'react';
import { useAccount, useConnection, useSyncState } from '../../data';
import { useFormat } from '../../i18n';
import { useServices, type PushToken } from '../../services';
import { usePermissionStatus } from '../scanner/use-permission-status';

// The in-app list does not depend on a token, and the next launch or reconnection tries again.
function ignoreFailure(): void {}

/** Keeps this installation's token and language on the server while the permission is granted. */
export function usePushRegistration(): void {
  const { api } = useConnection();
  const { push } = useServices();
  const { isPushConfigured } = useAccount();
  const { language } = useFormat();
  const permissionStatus = usePermissionStatus('notifications').status;
  const isOnline = useSyncState((state) => state.connectionStatus === 'online');

  useEffect(() => {
    if (!isPushConfigured || !isOnline || permissionStatus === null) {
      return;
    }
    if (permissionStatus !== 'granted') {
      api.notifications.unregisterPushToken.mutate().catch(ignoreFailure);
      return;
    }

    function registerToken(token: PushToken): void {
      api.notifications.registerPushToken.mutate({ ...token, language }).catch(ignoreFailure);
    }
    push.getToken().then(registerToken, ignoreFailure);
    return push.subscribeToTokenChanges(registerToken);
  }, [api, push, isPushConfigured, isOnline, permissionStatus, language]);
}
