import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { darkColors, lightColors, type Colors } from '../constants/colors';

export const appearancePreferences = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof appearancePreferences)[number];

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    // System surfaces, such as the date picker, the share sheet and the navigation bar, follow this.
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  useEffect(() => {
    // The root view shows during screen transitions and keyboard animations.
    void setBackgroundColorAsync(theme.colors.canvas);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
