import { Image } from 'expo-image';
import Leaf from 'lucide-react-native/icons/leaf';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles, durationsMs, opacities, radii } from '../../theme';
import { Icon } from './Icon';

const edgeLengthBySize = { small: 44, medium: 60, large: 88, fill: '100%' } as const;

export interface ThumbnailProps {
  uri: string | null;
  /** `fill` is a square as wide as its parent. */
  size?: keyof typeof edgeLengthBySize;
  isDimmed?: boolean;
  style?: ViewProps['style'];
}

/** A decorative square picture. A leaf shows while there is no picture, or it has not loaded. */
export function Thumbnail({ uri, size = 'small', isDimmed, style }: ThumbnailProps) {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: edgeLengthBySize[size], borderRadius: size === 'fill' ? radii.picture : radii.thumbnail },
        style,
      ]}
    >
      <Icon icon={Leaf} size={size === 'small' ? 'md' : 'xl'} color="controlBorder" />
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={uri}
          cachePolicy="memory-disk"
          transition={durationsMs.transition}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isDimmed && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  scrim: { backgroundColor: colors.field, opacity: 1 - opacities.disabled },
}));
