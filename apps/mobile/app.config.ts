import type { ExpoConfig } from 'expo/config';
import englishText from './locales/en.json';

const APPLICATION_ID = 'com.phoneshop.inventory';
const ACCENT_COLOR = '#2450E6';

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
    blockedPermissions: [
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

export default config;
