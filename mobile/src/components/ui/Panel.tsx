import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column } from './Stack';

type PanelProps = ComponentProps<typeof Column>;

export function Panel({ gap = 'md', style, ...columnProps }: PanelProps) {
  const styles = useStyles();

  return <Column gap={gap} style={[styles.slice, styles.first, styles.last, style]} {...columnProps} />;
}

/** One row of a panel that a virtualized list draws row by row. */
export function PanelSlice({
  isFirst,
  isLast,
  style,
  ...columnProps
}: PanelProps & { isFirst?: boolean; isLast?: boolean }) {
  const styles = useStyles();

  return (
    <View style={isLast && styles.gapAfter}>
      <Column
        style={[styles.slice, isFirst && styles.first, isLast && styles.last, style]}
        {...columnProps}
      />
    </View>
  );
}

export function Divider() {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  slice: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md / 2,
    paddingBottom: spacing.md / 2,
    backgroundColor: colors.panel,
  },
  first: { paddingTop: spacing.lg, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  gapAfter: { paddingBottom: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
}));
