import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { opacities, sizes } from '../../theme';

/** Extends a 40-point control to the minimum touch target. */
export const CONTROL_HIT_SLOP = (sizes.touchTarget - sizes.control) / 2;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  onPress: () => void;
}

/** The base of every control: a button by default, with pressed feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
      {...pressableProps}
    />
  );
}
