import * as Clipboard from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';
import type { HapticPattern, PlatformServices } from '../services';
import { nativeNetwork } from './network';
import { nativePermissions } from './permissions';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const nativePlatformServices: PlatformServices = {
  network: nativeNetwork,
  permissions: nativePermissions,
  random: {
    createId: Crypto.randomUUID,
    getBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
  },
  clipboard: { writeText: Clipboard.setStringAsync },
  playHaptic: (pattern) => void HAPTIC_PLAYERS[pattern](),
  openUrl: (url) => Linking.openURL(url),
  getSystemLanguageCode: () => getLocales()[0].languageCode,
  applySystemTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
};
