import { PRICE_SHEET_FIELDS, type PriceSheetField } from '@petik/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import { selectProductById, useAppSelector } from '../../store';
import { selectDraftRow, selectRowReview } from '../../store/priceSheet/draftSelectors';
import { spacing } from '../../theme';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Banner, Column, Row, Text } from '../ui';
import { PriceCell } from './PriceCell';
import type { CellPosition } from './useCellNavigation';
import { useRowNotice } from './useRowNotice';
import { useSheetLayout } from './useSheetLayout';

interface PriceRowProps {
  productId: string;
  activeField: PriceSheetField | null;
  onEditCell: (cell: CellPosition) => void;
}

export const PriceRow = memo(function PriceRow({ productId, activeField, onEditCell }: PriceRowProps) {
  const { t, localizeText, formatUnit, formatNumber } = useTranslation();
  const { isNarrow, isStacked, hasThumbnails } = useSheetLayout();
  const product = useAppSelector((state) => selectProductById(state, productId));
  const row = useAppSelector((state) => selectDraftRow(state, productId));
  const rowNotice = useRowNotice(useAppSelector((state) => selectRowReview(state, productId)));
  if (!product) return null;

  // A half-typed number would raise a false warning, so the notice waits until its cells are left.
  const notice = activeField && rowNotice?.fields.includes(activeField) ? null : rowNotice;
  const captionParts = [formatUnit(product.unit)];
  if (product.reservedQty > 0)
    captionParts.push(t('staffCatalog.list.held', { qty: formatNumber(product.reservedQty) }));
  const Line = isStacked ? Column : Row;

  return (
    <Column gap="sm" style={styles.row}>
      <Line gap="xs">
        <Row isFlexible={!isStacked}>
          {hasThumbnails && <ProductThumbnail imageUrl={product.imageUrls[0]} size="small" />}
          <Column isFlexible>
            <Text variant="label" numberOfLines={3}>
              {localizeText(product.names)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {captionParts.join(isNarrow ? ', ' : ' · ')}
            </Text>
          </Column>
        </Row>
        <Row gap="xs">
          {PRICE_SHEET_FIELDS.map((field) => (
            <PriceCell
              key={field}
              product={product}
              field={field}
              draftText={row?.cells[field]?.text}
              problemTone={notice?.fields.includes(field) ? notice.tone : undefined}
              isActive={field === activeField}
              onPress={() => onEditCell({ productId, field })}
            />
          ))}
        </Row>
      </Line>
      {notice && <Banner tone={notice.tone} icon={TriangleAlert} message={notice.message} />}
    </Column>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
