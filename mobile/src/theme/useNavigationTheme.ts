import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useTheme } from './ThemeProvider';

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();

  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.canvas,
      card: colors.panel,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
