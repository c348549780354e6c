import type { NativeStackNavigationOptions } from 'expo-router';
import { typography, useTheme } from '../../ui';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.headline;
  return {
    title: '',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize },
    headerTintColor: colors.text,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // The iOS back menu can pop several screens, which bypasses the unsaved-form confirmation.
    headerBackButtonMenuEnabled: false,
  };
}
