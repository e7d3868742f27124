import { PRICE_SHEET_FIELDS } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Row, Text } from '../ui';
import { PriceRow } from './PriceRow';
import type { useCellNavigation } from './useCellNavigation';
import { useSheetLayout } from './useSheetLayout';

type PriceTableProps = Pick<
  ReturnType<typeof useCellNavigation>,
  'listRef' | 'productIds' | 'activeCell' | 'editCell' | 'centerActiveRow'
>;

export function PriceTable({ listRef, productIds, activeCell, editCell, centerActiveRow }: PriceTableProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isStacked, cellStyle } = useSheetLayout();

  return (
    <View style={styles.panel} onLayout={centerActiveRow}>
      <Row gap="xs" aria-hidden style={styles.columnHeadings}>
        {!isStacked && (
          <Text variant="caption" color="textSecondary" style={styles.productHeading}>
            {t('priceSheet.product')}
          </Text>
        )}
        {PRICE_SHEET_FIELDS.map((field) => (
          <Text
            key={field}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={cellStyle}
          >
            {t(`priceSheet.fields.${field}`)}
          </Text>
        ))}
      </Row>
      <FlashList
        ref={listRef}
        data={productIds}
        keyExtractor={(productId) => productId}
        renderItem={({ item: productId }) => (
          <PriceRow
            productId={productId}
            activeField={activeCell?.productId === productId ? activeCell.field : null}
            onEditCell={editCell}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  columnHeadings: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  productHeading: { flex: 1 },
  content: { paddingBottom: spacing.md },
}));
