import {
  DELIVERY_PREFIX,
  formatCellValue,
  isDeliveryText,
  removeDeliveryPrefix,
  type Product,
} from '@petik/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { selectProductById, useAppDispatch, useAppSelector } from '../../store';
import { selectDraftRow, selectRowReview } from '../../store/priceSheet/draftSelectors';
import { setCellText } from '../../store/priceSheet/draftThunks';
import { sizes } from '../../theme';
import {
  Button,
  Column,
  IconButton,
  Row,
  SegmentedControl,
  Text,
  TextField,
  type TextInputHandle,
} from '../ui';
import type { CellPosition, MoveDirection } from './useCellNavigation';
import { useFieldFormatter } from './useFieldFormatter';

const MAX_CELL_TEXT_LENGTH = 12;
const STOCK_MODE_WIDTH = 144;

type StockMode = 'count' | 'delivery';

interface CellEditorProps {
  cell: CellPosition;
  onMove: (direction: MoveDirection) => void;
  onDone: () => void;
}

/**
 * The one input of the sheet, fixed above the keyboard. It stays mounted from cell to cell, so the keyboard
 * stays open while list rows are recycled, and it supplies the Next key that iOS number pads lack.
 */
export function CellEditor(props: CellEditorProps) {
  const product = useAppSelector((state) => selectProductById(state, props.cell.productId));

  return product ? <ProductCellEditor {...props} product={product} /> : null;
}

function ProductCellEditor({ cell, product, onMove, onDone }: CellEditorProps & { product: Product }) {
  const { productId, field } = cell;
  const { t, localizeText, formatNumber, formatQty } = useTranslation();
  const formatFieldValue = useFieldFormatter();
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInputHandle>(null);
  const draftText = useAppSelector((state) => selectDraftRow(state, productId)?.cells[field]?.text);
  const newStockQty = useAppSelector((state) => selectRowReview(state, productId)?.line.newValues.stockQty);
  const [preferredStockMode, setPreferredStockMode] = useState<StockMode>('count');
  const [lastDirection, setLastDirection] = useState<MoveDirection>('across');
  // The draft drops text equal to the current value, such as `3.5` on the way to `3.55`, so it is kept here.
  const [typed, setTyped] = useState<{ cell: CellPosition; text: string } | null>(null);

  useEffect(() => inputRef.current?.focus(), [cell]);

  const isStock = field === 'stockQty';
  const isDelivery =
    isStock && (draftText === undefined ? preferredStockMode === 'delivery' : isDeliveryText(draftText));
  const numberText = typed?.cell === cell ? typed.text : removeDeliveryPrefix(draftText ?? '');
  const name = localizeText(product.names);
  const fieldLabel = t(`priceSheet.fields.${field}`);

  function changeText(text: string, hasDeliveryPrefix = isDelivery) {
    inputRef.current?.focus();
    setTyped({ cell, text });
    if (isStock) setPreferredStockMode(hasDeliveryPrefix ? 'delivery' : 'count');
    dispatch(setCellText(productId, field, hasDeliveryPrefix ? DELIVERY_PREFIX + text : text));
  }

  function moveToNextCell(direction: MoveDirection) {
    setLastDirection(direction);
    onMove(direction);
  }

  return (
    <>
      <Row style={styles.heading}>
        <Column isFlexible>
          <Text variant="bodyBold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {isDelivery && draftText !== undefined && newStockQty !== undefined
              ? t('priceSheet.editor.stockAfterDelivery', {
                  oldValue: formatNumber(product.stockQty),
                  newValue: formatQty(newStockQty, product.unit),
                })
              : t('priceSheet.editor.current', {
                  field: fieldLabel,
                  value: formatFieldValue(field, product[field], product.unit),
                })}
          </Text>
        </Column>
        {isStock && (
          <View style={styles.stockMode}>
            <SegmentedControl<StockMode>
              options={[
                { value: 'count', label: t('priceSheet.editor.count') },
                { value: 'delivery', label: t('priceSheet.editor.delivery') },
              ]}
              value={isDelivery ? 'delivery' : 'count'}
              onChange={(stockMode) => changeText(numberText, stockMode === 'delivery')}
            />
          </View>
        )}
        <IconButton icon={Check} label={t('common.actions.done')} onPress={onDone} />
      </Row>
      <Row>
        <TextField
          ref={inputRef}
          isFlexible
          isLabelHidden
          label={t('priceSheet.editor.inputLabel', { field: fieldLabel, name })}
          prefix={isDelivery ? DELIVERY_PREFIX : undefined}
          placeholder={isDelivery ? '0' : formatCellValue(field, product[field])}
          value={numberText}
          onChangeText={(text) => changeText(text)}
          maxLength={MAX_CELL_TEXT_LENGTH}
          inputMode="decimal"
          // On iOS a return key type adds a second toolbar above a number pad.
          enterKeyHint={Platform.OS === 'ios' ? undefined : 'next'}
          submitBehavior="submit"
          onSubmitEditing={() => onMove(lastDirection)}
          trailing={
            numberText !== '' && (
              <IconButton
                variant="plain"
                color="textSecondary"
                icon={X}
                label={t('common.actions.clear')}
                onPress={() => changeText('')}
              />
            )
          }
        />
        <IconButton
          variant="field"
          icon={ArrowDown}
          label={t('priceSheet.editor.nextProduct')}
          onPress={() => moveToNextCell('down')}
        />
        <Button
          size="small"
          label={t('priceSheet.editor.next')}
          onPress={() => moveToNextCell('across')}
          style={styles.nextButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  stockMode: { width: STOCK_MODE_WIDTH },
  nextButton: { minHeight: sizes.field, minWidth: 2 * sizes.field },
});
