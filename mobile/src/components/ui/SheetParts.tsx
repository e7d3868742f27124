import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

// The library's default parts carry English accessibility labels; the sheet's Close button replaces them.

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** A press calls `onPress` and does not move the sheet, which may have a question to ask first. */
export function SheetBackdrop({ onPress, ...backdropProps }: SheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      pressBehavior="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={null}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: {
    width: sizes.control,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
