import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, themes, type Appearance } from '@/design-system';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    // The root view shows through during screen transitions and keyboard animations.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
