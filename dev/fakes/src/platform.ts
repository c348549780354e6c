import type {
  HapticPattern,
  Network,
  PermissionKind,
  PermissionStatus,
  PlatformServices,
  StorageServices,
} from '@phone-shop/mobile/services';

export interface FakePlatformOptions extends Pick<Network, 'apiUrl' | 'fetch'> {
  languageCode: string;
}

export interface FakePlatformServices extends PlatformServices {
  fakePlatform: {
    permissionStatuses: Record<PermissionKind, PermissionStatus>;
    clipboardText: string;
    openedUrls: string[];
    playedHaptics: HapticPattern[];
    /** While false, every new request fails as it does without a network. */
    setConnected(isConnected: boolean): void;
  };
}

export function createFakePlatformServices({
  apiUrl,
  fetch,
  languageCode,
}: FakePlatformOptions): FakePlatformServices {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  const fakePlatform: FakePlatformServices['fakePlatform'] = {
    permissionStatuses: { camera: 'granted', notifications: 'granted' },
    clipboardText: '',
    openedUrls: [],
    playedHaptics: [],
    setConnected(value) {
      isConnected = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
  };
  const { permissionStatuses } = fakePlatform;

  return {
    fakePlatform,
    network: {
      apiUrl,
      fetch: (url, init) =>
        isConnected ? fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
      subscribeToConnectivity(listener) {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
    permissions: {
      getStatus: async (kind) => permissionStatuses[kind],
      async requestPermission(kind) {
        permissionStatuses[kind] = permissionStatuses[kind] === 'blocked' ? 'blocked' : 'granted';
        return permissionStatuses[kind];
      },
      openSettings: async () => void fakePlatform.openedUrls.push('app-settings:'),
    },
    random: {
      createId: () => crypto.randomUUID(),
      getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    clipboard: {
      async writeText(text) {
        fakePlatform.clipboardText = text;
      },
    },
    playHaptic: (pattern) => fakePlatform.playedHaptics.push(pattern),
    openUrl: async (url) => fakePlatform.openedUrls.push(url),
    getSystemLanguageCode: () => languageCode,
    applySystemTheme: () => undefined,
  };
}

/** What a fake may build on: the storage that survives a restart, and the fake network. */
export type FakeDependencies = StorageServices & FakePlatformServices;
