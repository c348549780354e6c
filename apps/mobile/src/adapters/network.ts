import Constants from 'expo-constants';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/shallow';
import type { Network } from '../services';

/** Without `EXPO_PUBLIC_API_URL`, the API is on the host that serves the bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!bundlerHost) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  }
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? '3000'}`;
}

function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  let previousState: NetworkState | null = null;
  const subscription = addNetworkStateListener((state) => {
    // Android also emits an unchanged state whenever the signal strength or the bandwidth changes.
    if (!shallow(state, previousState)) {
      previousState = state;
      listener(state.isConnected ?? false);
    }
  });
  return () => subscription.remove();
}

export const nativeNetwork: Network = {
  apiUrl: getApiUrl(),
  fetch: (url, init) => fetch(url, init),
  subscribeToConnectivity,
};
