export { tones, type ColorName, type Tone } from '../constants/colors';
export { durationsMs, iconSizes, opacities, radii, shadows, sizes, spacing } from '../constants/layout';
export { createThemedStyles } from './createThemedStyles';
export { appearancePreferences, ThemeProvider, useTheme } from './ThemeProvider';
export { useNavigationTheme } from './useNavigationTheme';
