import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { iconSizes, radii, sizes, tones, useTheme, type ColorName, type Tone } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 'md', color = 'text', isFilled }: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconCircle({ icon, tone = 'success', isLarge }: IconCircleProps) {
  const { colors } = useTheme();
  const diameter = isLarge ? sizes.button : sizes.control;

  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].background],
      }}
    >
      <Icon icon={icon} size={isLarge ? 'xl' : 'md'} color={tones[tone].text} />
    </View>
  );
}
