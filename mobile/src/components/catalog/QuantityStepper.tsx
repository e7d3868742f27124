import {
  addQty,
  findReachedTier,
  getMaxOrderQty,
  getNextQty,
  getPreviousQty,
  type Product,
} from '@petik/domain';
import { useState } from 'react';
import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useTranslation } from '../../i18n';
import { playImpactHaptic, playSelectionHaptic, showToast, Stepper, type StepperProps } from '../ui';
import { describeQtyLimit } from './qtyMessages';
import { QuantitySheet } from './QuantitySheet';

interface QuantityStepperProps extends Pick<StepperProps, 'variant' | 'size' | 'style'> {
  product: Product;
  qty: number;
  /** The rest of the cart line that `qty` joins, which counts towards its tier. */
  otherQty?: number;
  onChange: (qty: number) => void;
  /** Allows a quantity of 0. */
  canRemove?: boolean;
}

export function QuantityStepper({
  product,
  qty,
  otherQty = 0,
  onChange,
  canRemove = false,
  ...stepperProps
}: QuantityStepperProps) {
  const translation = useTranslation();
  const { t, formatQty, localizeText } = translation;
  const buyerTerms = useBuyerTerms(product.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previousQty = getPreviousQty(product, qty);
  const isAtMinimum = previousQty === 0 && (!canRemove || qty === 0);
  const isAtMaximum = qty >= getMaxOrderQty(product);

  function changeQty(newQty: number) {
    const getUnitPriceSen = (ownQty: number) =>
      findReachedTier({ product, qty: addQty(ownQty, otherQty), ...buyerTerms }).unitPriceSen;
    if (getUnitPriceSen(newQty) < getUnitPriceSen(qty)) playImpactHaptic();
    else playSelectionHaptic();
    onChange(newQty);
  }

  function decreaseQty() {
    if (!isAtMinimum) changeQty(previousQty);
    else
      showToast({
        message: t('catalog.qty.notPositive', { step: formatQty(product.qtyStep, product.unit) }),
      });
  }

  function increaseQty() {
    if (!isAtMaximum) changeQty(getNextQty(product, qty));
    else showToast({ message: describeQtyLimit(product, translation) });
  }

  return (
    <>
      <Stepper
        name={localizeText(product.names)}
        valueText={formatQty(qty, product.unit)}
        isAtMinimum={isAtMinimum}
        isAtMaximum={isAtMaximum}
        onDecrease={decreaseQty}
        onIncrease={increaseQty}
        onPressValue={() => setIsSheetOpen(true)}
        {...stepperProps}
      />
      <QuantitySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        product={product}
        qty={qty}
        otherQty={otherQty}
        canRemove={canRemove}
        onSubmit={(typedQty) => {
          setIsSheetOpen(false);
          changeQty(typedQty);
        }}
      />
    </>
  );
}
