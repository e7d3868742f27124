import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

export const fontSources = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

/** Android selects a bundled font's weight by family name and not by `fontWeight`. */
export const fontFamilyByWeight = {
  500: 'Manrope_500Medium',
  700: 'Manrope_700Bold',
  800: 'Manrope_800ExtraBold',
} as const satisfies Record<number, keyof typeof fontSources>;
