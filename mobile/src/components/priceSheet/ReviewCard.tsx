import { EMPTY_DRAFT_ROW, PRICE_SHEET_FIELDS } from '@petik/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../../i18n';
import { selectProductById, useAppDispatch, useAppSelector } from '../../store';
import { selectDraftRow, selectRowReview } from '../../store/priceSheet/draftSelectors';
import { replaceDraftRow, resolveConflicts, setLargeMoveConfirmed } from '../../store/priceSheet/draftThunks';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Banner, Button, Checkbox, IconButton, PanelSlice, Row, showToast, Text, Column } from '../ui';
import type { CellPosition } from './useCellNavigation';
import { useRowNotice } from './useRowNotice';
import { ValueChanges } from './ValueChanges';

interface ReviewCardProps {
  productId: string;
  onEditCell: (cell: CellPosition) => void;
}

export function ReviewCard({ productId, onEditCell }: ReviewCardProps) {
  const { t, localizeText, formatQty } = useTranslation();
  const dispatch = useAppDispatch();
  const product = useAppSelector((state) => selectProductById(state, productId));
  const row = useAppSelector((state) => selectDraftRow(state, productId)) ?? EMPTY_DRAFT_ROW;
  const review = useAppSelector((state) => selectRowReview(state, productId));
  const notice = useRowNotice(review);
  if (!product) return null;

  const name = localizeText(product.names);
  const problemKind = review?.problem?.kind;
  const canConfirm =
    Boolean(review?.largeMoves.length) && (!problemKind || problemKind === 'unconfirmedLargeMove');
  const newStockQty = review?.change.values.stockQty;
  const fieldToEdit =
    (notice?.fields ?? PRICE_SHEET_FIELDS).find((field) => row.cells[field]) ?? 'retailPriceSen';

  function removeRow() {
    dispatch(replaceDraftRow(productId, EMPTY_DRAFT_ROW));
    showToast({
      message: t('priceSheet.review.removed', { name }),
      action: { label: t('common.actions.undo'), onPress: () => dispatch(replaceDraftRow(productId, row)) },
    });
  }

  return (
    <PanelSlice isFirst isLast gap="md">
      <Row>
        <ProductThumbnail imageUrl={product.imageUrls[0]} size="small" />
        <Column isFlexible>
          <Text variant="largeBold">{name}</Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={t('priceSheet.review.edit', { name })}
          onPress={() => onEditCell({ productId, field: fieldToEdit })}
        />
        <IconButton icon={X} label={t('priceSheet.review.remove', { name })} onPress={removeRow} />
      </Row>
      {review && <ValueChanges line={review.line} />}
      {notice && <Banner tone={notice.tone} icon={TriangleAlert} message={notice.message} />}
      {canConfirm && (
        <Checkbox
          label={t('priceSheet.review.confirmMove')}
          isChecked={row.isLargeMoveConfirmed}
          onChange={(isChecked) => dispatch(setLargeMoveConfirmed(productId, isChecked))}
        />
      )}
      {problemKind === 'conflict' && (
        <Row>
          <Button
            isFlexible
            size="small"
            variant="secondary"
            label={t('priceSheet.review.useCurrent')}
            onPress={() => dispatch(resolveConflicts([productId], 'keepCurrent'))}
          />
          <Button
            isFlexible
            size="small"
            variant="tonal"
            label={t('priceSheet.review.keepMine')}
            onPress={() => dispatch(resolveConflicts([productId], 'keepDraft'))}
          />
        </Row>
      )}
      {newStockQty !== undefined && newStockQty < product.reservedQty && (
        <Banner
          tone="warning"
          message={t('priceSheet.review.belowHeld', { qty: formatQty(product.reservedQty, product.unit) })}
        />
      )}
    </PanelSlice>
  );
}
