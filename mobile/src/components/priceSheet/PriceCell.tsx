import {
  formatCellValue,
  isDeliveryText,
  readCellText,
  DELIVERY_PREFIX,
  type PriceSheetField,
  type Product,
} from '@petik/domain';
import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing, tones, useTheme } from '../../theme';
import { Text, Touchable } from '../ui';
import type { RowNotice } from './useRowNotice';
import { useSheetLayout } from './useSheetLayout';

interface PriceCellProps {
  product: Product;
  field: PriceSheetField;
  draftText: string | undefined;
  problemTone: RowNotice['tone'] | undefined;
  isActive: boolean;
  onPress: () => void;
}

function formatDraftText(field: PriceSheetField, text: string): string {
  const reading = readCellText(field, text);
  if (reading.kind === 'value') return formatCellValue(field, reading.value);
  return reading.kind === 'delivery' ? DELIVERY_PREFIX + formatCellValue(field, reading.deliveredQty) : text;
}

export function PriceCell({ product, field, draftText, problemTone, isActive, onPress }: PriceCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, localizeText } = useTranslation();
  const { cellStyle } = useSheetLayout();
  const name = localizeText(product.names);

  if (product[field] === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('priceSheet.noWholesale', { name })}
        style={[styles.cell, cellStyle]}
      >
        <Text color="textSecondary">–</Text>
      </View>
    );
  }

  const isChanged = draftText !== undefined;
  const oldValue = formatCellValue(field, product[field]);
  const value = isChanged ? formatDraftText(field, draftText) : oldValue;
  const labelValues = { name, field: t(`priceSheet.fields.${field}`), value };
  const toneName = problemTone ?? (isChanged ? 'success' : null);
  const tone = toneName ? tones[toneName] : ({ background: 'field', text: 'text' } as const);

  return (
    <View style={cellStyle}>
      <Touchable
        aria-label={
          isChanged
            ? t('priceSheet.changedCellLabel', { ...labelValues, oldValue })
            : t('priceSheet.cellLabel', labelValues)
        }
        onPress={onPress}
        style={[
          styles.cell,
          { backgroundColor: colors[tone.background] },
          isChanged && styles.changed,
          isActive && styles.active,
        ]}
      >
        <Text variant="bodyBold" color={tone.text} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </Touchable>
      {isChanged && (
        <View aria-hidden style={styles.oldValue}>
          <Text
            variant="badge"
            color={tone.text}
            align="center"
            isStruckThrough={!isDeliveryText(value)}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {oldValue}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: spacing.xxs,
    borderColor: 'transparent',
    borderRadius: radii.thumbnail,
  },
  changed: { paddingBottom: spacing.md },
  active: { borderColor: colors.primary },
  oldValue: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs, pointerEvents: 'none' },
}));
