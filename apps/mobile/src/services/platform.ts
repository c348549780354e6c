import type { ThemePreference } from '@phone-shop/domain';

export type PermissionKind = 'camera' | 'notifications';

/** `denied` can be requested again. `blocked` can change only in the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Network {
  /** The origin of the server, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** Reports each connection, disconnection and change of network type. Returns the unsubscriber. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}

export interface PlatformServices {
  network: Network;
  permissions: Permissions;
  /** Cryptographically secure. */
  random: { createId: () => string; getBytes: (byteCount: number) => Uint8Array };
  clipboard: { writeText(text: string): Promise<unknown> };
  playHaptic: (pattern: HapticPattern) => void;
  /** Rejects if no installed app handles the URL. */
  openUrl: (url: string) => Promise<unknown>;
  getSystemLanguageCode: () => string | null;
  /** Applies the theme to native alerts, pickers and the window behind the app. */
  applySystemTheme: (preference: ThemePreference, backgroundColor: string) => void;
}
