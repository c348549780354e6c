import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { setLanguage, toLanguage } from './i18n';
import { ServicesContext, type Services } from './services';
import { AppStoresContext, createAppStores } from './state/app-stores';
import { ThemeContext, themes } from './ui';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services, the persisted state, the theme, the language and the fonts. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [stores] = useState(() => createAppStores(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  const themePreference = useStore(stores.preferences, (state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[themePreference === 'system' ? systemScheme : themePreference];
  useEffect(() => {
    services.applySystemTheme(themePreference, theme.colors.background);
  }, [services, themePreference, theme]);

  const languagePreference = useStore(stores.preferences, (state) => state.language);
  const language =
    languagePreference === 'system'
      ? toLanguage(services.getSystemLanguageCode())
      : languagePreference;
  useLayoutEffect(() => setLanguage(language), [language]);

  // The splash screen stays until the first view is rendered.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </AppStoresContext>
    </ServicesContext>
  );
}
