import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;
const DIAMETER = 18;

export function CountBadge({ count, style }: { count: number; style?: ViewProps['style'] }) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: DIAMETER,
    height: DIAMETER,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
