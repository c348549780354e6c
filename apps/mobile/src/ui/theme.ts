import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';
import { themes, type Theme } from './tokens';

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = { light: buildStyles(themes.light), dark: buildStyles(themes.dark) };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
