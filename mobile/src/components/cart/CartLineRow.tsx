import type { EvaluatedCartLine } from '@petik/domain';
import { useWindowDimensions } from 'react-native';

import { useRemoveCartLines } from '../../hooks/useRemoveCartLines';
import { useSetCartQty } from '../../hooks/useSetCartQty';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectRejectedProductIds, useAppSelector } from '../../store';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { QuantityStepper } from '../catalog/QuantityStepper';
import { Column, Divider, PanelSlice, Row, Text, Touchable } from '../ui';
import { CartUnitPrice } from './CartUnitPrice';
import { LineProblemBanner } from './LineProblemBanner';
import { ThresholdHintBanner } from './ThresholdHintBanner';

/** Below this width, in points at the standard text size, the stepper moves under the name. */
const MIN_SINGLE_ROW_WIDTH = 360;

type Props = { evaluatedLine: EvaluatedCartLine; isFirst: boolean; isLast: boolean; isSwiping: boolean };

export function CartLineRow({ evaluatedLine, isFirst, isLast, isSwiping }: Props) {
  const { line, product, problems, lineTotalSen, thresholdHint } = evaluatedLine;
  const { productId } = line;
  const styles = useStyles();
  const { t, localizeText, formatMoney, formatQty } = useTranslation();
  const navigation = useAppNavigation();
  const setCartQty = useSetCartQty();
  const removeCartLines = useRemoveCartLines();
  const isRejected = useAppSelector((state) => selectRejectedProductIds(state).includes(productId));
  const { width, fontScale } = useWindowDimensions();

  const name = localizeText(product?.names ?? line.names);
  const isOrderable = !problems.some(({ kind }) => kind === 'soldOut' || kind === 'unavailable');
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const isStacked = isNarrow && isOrderable;
  const changeQty = (qty: number) => (qty === 0 ? removeCartLines([productId]) : setCartQty(productId, qty));

  const lineTotal = isOrderable && <Text variant="largeBold">{formatMoney(lineTotalSen)}</Text>;
  const quantity =
    product && isOrderable ? (
      <QuantityStepper
        product={product}
        qty={line.qty}
        onChange={changeQty}
        canRemove
        style={styles.stepper}
      />
    ) : (
      <Text variant="bodyBold" color="textSecondary" isStruckThrough={!isOrderable}>
        {formatQty(line.qty, line.unit)}
      </Text>
    );

  return (
    <PanelSlice isFirst={isFirst} isLast={isLast} gap="md">
      <Column
        role="group"
        aria-label={name}
        gap="md"
        style={[isRejected && styles.rejected, isSwiping && styles.inert]}
      >
        <Row>
          <Touchable
            onPress={() => navigation.navigate('ProductDetail', { productId })}
            accessibilityActions={[{ name: 'remove', label: t('common.actions.remove') }]}
            onAccessibilityAction={() => removeCartLines([productId])}
            style={styles.details}
          >
            <ProductThumbnail
              imageUrl={product?.imageUrls[0]}
              size={isNarrow ? 'small' : 'medium'}
              isDimmed={!isOrderable}
            />
            <Column isFlexible>
              <Text variant="bodyBold" numberOfLines={2}>
                {name}
              </Text>
              {isOrderable && <CartUnitPrice evaluatedLine={evaluatedLine} />}
              {!isStacked && lineTotal}
            </Column>
          </Touchable>
          {!isStacked && quantity}
        </Row>
        {isStacked && (
          <Row justify="space-between" isWrapping>
            {lineTotal}
            {quantity}
          </Row>
        )}
        {problems
          .filter(({ kind }) => isOrderable || kind !== 'priceChanged')
          .map((problem) => (
            <LineProblemBanner key={problem.kind} evaluatedLine={evaluatedLine} problem={problem} />
          ))}
        {thresholdHint && product && (
          <ThresholdHintBanner
            hint={thresholdHint}
            unit={product.unit}
            lineTotalSen={lineTotalSen}
            onApply={() => changeQty(thresholdHint.qty)}
          />
        )}
      </Column>
      {!isLast && <Divider />}
    </PanelSlice>
  );
}

const REJECTED_BORDER_WIDTH = 2;

const useStyles = createThemedStyles((colors) => ({
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inert: { pointerEvents: 'none' },
  stepper: { minWidth: 120 },
  rejected: {
    marginHorizontal: -spacing.sm,
    padding: spacing.sm - REJECTED_BORDER_WIDTH,
    borderWidth: REJECTED_BORDER_WIDTH,
    borderColor: colors.dangerText,
    borderRadius: radii.field + spacing.sm,
  },
}));
