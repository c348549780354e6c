import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidColorsNight, withAndroidStyles } from 'expo/config-plugins';
import englishText from './locales/en.json';

const APPLICATION_ID = 'com.phoneshop.inventory';
const ACCENT_COLOR = '#2450E6';
const DARK_ACCENT_COLOR = '#86A2FF';

// A release build crashes at launch without the URL, and both platforms block plain HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.EAS_BUILD_PROFILE === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must be an https:// URL in a production build`);
}

/** Replaces AppCompat's teal in alerts, the date picker and text selection. */
function withAndroidAccentColor(baseConfig: ExpoConfig): ExpoConfig {
  const styledConfig = withAndroidStyles(baseConfig, (styles) => ({
    ...styles,
    modResults: AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
  return withAndroidColorsNight(styledConfig, (colors) => ({
    ...colors,
    modResults: AndroidConfig.Colors.assignColorValue(colors.modResults, {
      name: 'colorPrimary',
      value: DARK_ACCENT_COLOR,
    }),
  }));
}

const config: ExpoConfig = {
  name: 'Phone Shop',
  slug: 'phone-shop-inventory',
  version: '1.0.0',
  scheme: 'phoneshop',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  locales: { en: './locales/en.json', tr: './locales/tr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishText.ios, NSBonjourServices: ['_pdl-datastream._tcp'] },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F4F5F7',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0C0E12' },
      },
    ],
  ],
};

export default withAndroidAccentColor(config);
