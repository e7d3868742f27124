import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Column } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Draws no label; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  style?: ViewProps['style'];
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <Column gap="xs" isFlexible={isFlexible} style={style}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="captionBold" color="dangerText">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.field,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.dangerText },
}));
