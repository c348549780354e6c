import { useEffect } from 'react';
import { useAccount, useConnection, useSyncState } from '../../data';
import { useFormat } from '../../i18n';
import { useAppStores, usePreference } from '../../state/app-stores';

/**
 * Adopts the account's theme when a user first signs in on this phone, and afterwards uploads the
 * phone's own changes. Comparing with the account instead would make two phones overwrite each
 * other indefinitely.
 */
export function PreferenceSync(): null {
  const { api } = useConnection();
  const { user } = useAccount();
  const { preferences } = useAppStores();
  const { language } = useFormat();
  const [theme] = usePreference('theme');
  const [syncedPreferences] = usePreference('syncedPreferences');
  const isOnline = useSyncState((state) => state.connectionStatus === 'online');

  const userId = user.id;
  const isNewUser = syncedPreferences?.userId !== userId;
  const isChanged =
    !isNewUser && (syncedPreferences.theme !== theme || syncedPreferences.language !== language);

  useEffect(() => {
    if (isNewUser) {
      preferences.setState({
        theme: user.themePreference,
        syncedPreferences: {
          userId: user.id,
          theme: user.themePreference,
          language: user.language,
        },
      });
    }
  }, [preferences, isNewUser, user]);

  useEffect(() => {
    if (isChanged && isOnline) {
      // After a failure the values still differ, so the next reconnection or start sends them.
      api.account.updatePreferences.mutate({ themePreference: theme, language }).then(
        () => preferences.setState({ syncedPreferences: { userId, theme, language } }),
        () => undefined,
      );
    }
  }, [api, preferences, isChanged, isOnline, userId, theme, language]);

  return null;
}
