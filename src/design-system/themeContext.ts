import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';

import { themes, type ColorScheme, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the current theme's styles. `createStyles` runs once per colour scheme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (theme: Theme) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const cache: Partial<Record<ColorScheme, T>> = {};

  function getStyles(theme: Theme): T {
    return (cache[theme.colorScheme] ??= createStyles(theme));
  }

  return function useStyles(): T {
    return getStyles(useTheme());
  };
}
