import type { Language, ThemePreference, Timestamp } from '@phone-shop/domain';
import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage, Services } from '../services';
import { useRequiredContext } from './required-context';

export interface Credentials {
  token: string;
  userId: string;
  email: string;
  expiresAt: Timestamp;
}

export interface SessionState {
  credentials: Credentials | null;
  /** The address of a session that expired or was revoked, to prefill the sign-in form. */
  expiredEmail: string | null;
  /** Tokens of signed-out sessions that the server has not revoked yet. */
  unrevokedTokens: string[];
}

export interface Preferences {
  theme: ThemePreference;
  language: Language | 'system';
  /** What this phone last read from or wrote to the user's account. */
  syncedPreferences: { userId: string; theme: ThemePreference; language: Language } | null;
  selectedStoreId: string | null;
  /** Whether Home sums the owned stores. Every other screen shows the selected store. */
  showsAllStores: boolean;
}

export interface AppStores {
  session: StoreApi<SessionState>;
  preferences: StoreApi<Preferences>;
}

/** Creates a store that is read from `storage` synchronously and written on every change. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore(
    persist(() => initialState, { name, storage: createJSONStorage(() => storage) }),
  );
}

export function createAppStores({ secureStorage, preferenceStorage }: Services): AppStores {
  return {
    session: createPersistedStore<SessionState>(secureStorage, 'session', {
      credentials: null,
      expiredEmail: null,
      unrevokedTokens: [],
    }),
    preferences: createPersistedStore<Preferences>(preferenceStorage, 'preferences', {
      theme: 'system',
      language: 'system',
      syncedPreferences: null,
      selectedStoreId: null,
      showsAllStores: false,
    }),
  };
}

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

export function useCredentials(): Credentials | null {
  return useStore(useAppStores().session, (state) => state.credentials);
}

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useAppStores();
  const value = useStore(preferences, (state) => state[name]);
  return [value, (newValue) => preferences.setState({ [name]: newValue })];
}
