import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, durationsMs, spacing } from '../../theme';

const fadeOutAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: durationsMs.highlight,
  animationTimingFunction: 'ease-in',
} as const;

/** Briefly tints the background of its children each time that `value` changes. */
export function ChangeHighlight({ value, children }: { value: number; children: ReactNode }) {
  const styles = useStyles();
  const [latest, setLatest] = useState({ value, changeCount: 0 });
  if (latest.value !== value) setLatest({ value, changeCount: latest.changeCount + 1 });

  return (
    <View>
      {latest.changeCount > 0 && (
        <Animated.View key={latest.changeCount} style={[styles.highlight, fadeOutAnimation]} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    opacity: 0,
    borderRadius: spacing.sm,
    backgroundColor: colors.warningBackground,
  },
}));
