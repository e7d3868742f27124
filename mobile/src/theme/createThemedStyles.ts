import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { Colors } from '../constants/colors';
import { darkTheme, lightTheme, useTheme } from './ThemeProvider';

/** Builds the styles once per theme and returns the hook that selects the current set. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme.colors);
  const darkStyles = buildStyles(darkTheme.colors);

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
