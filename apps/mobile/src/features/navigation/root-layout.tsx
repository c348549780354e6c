import { DefaultTheme, Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useCredentials } from '../../state/app-stores';
import { ToastProvider, useTheme, type Theme } from '../../ui';
import { useTokenRevocation } from '../auth/use-sign-out';
import { useStackOptions } from './use-stack-options';

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootLayout(): ReactNode {
  const theme = useTheme();
  const stackOptions = useStackOptions();
  const isSignedIn = useCredentials() !== null;
  useTokenRevocation();

  return (
    <ThemeProvider value={toNavigationTheme(theme)}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ToastProvider>
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" options={{ headerShown: false }} />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in/index" options={{ headerShown: false }} />
            <Stack.Screen name="sign-in/code" />
          </Stack.Protected>
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}
