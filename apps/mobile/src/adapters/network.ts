import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../services';

/** Without `EXPO_PUBLIC_API_URL`, the API is on the host that serves the bundle. */
function getApiUrl(): string {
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

export const nativeNetwork: Network = {
  apiUrl: getApiUrl(),
  fetch: (url, init) => fetch(url, init),
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ?? false),
    );
    return () => subscription.remove();
  },
};
