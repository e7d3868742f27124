import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { fontFamilyByWeight } from '../../constants/fonts';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../constants/typography';
import { useTheme, type ColorName } from '../../theme';

const HAN_CHARACTER = /[\u3400-\u9fff]/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  isStruckThrough?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isStruckThrough,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  // Manrope has no Han glyphs and its fallback ignores the family's weight, so bold Chinese uses the system font.
  const isBoldChinese = fontWeight >= 700 && typeof children === 'string' && HAN_CHARACTER.test(children);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { fontSize, lineHeight, color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] },
        // Without this, a phone lets text in a row push past the row's edge instead of wrapping.
        { flexShrink: 1 },
        isBoldChinese ? { fontWeight: '700' } : { fontFamily: fontFamilyByWeight[fontWeight] },
        isStruckThrough && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}
