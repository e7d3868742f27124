import { type CartAdditionPlan, MAX_ORDER_LINE_COUNT, type Product } from '@petik/domain';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import { addToCart, selectCartLines, useAppDispatch, useAppSelector } from '../../store';
import { Button, ConfirmSheet, ListRow, playImpactHaptic, showToast } from '../ui';
import { describeStockLimit } from './describeStockLimit';

interface AddToCartButtonProps {
  plan: CartAdditionPlan<{ product: Product }>;
  /** The list lines that still need the buyer's choice. */
  unresolvedTexts?: string[];
  onAdded: () => void;
}

/** Adds the planned lines and opens the cart. It first lists anything that would be left out or reduced. */
export function AddToCartButton({ plan, unresolvedTexts = [], onAdded }: AddToCartButtonProps) {
  const translation = useTranslation();
  const { t, formatMoney, localizeText } = translation;
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const cartLines = useAppSelector(selectCartLines);
  const [isConfirming, setIsConfirming] = useState(false);

  const count = plan.lines.length;
  const omissions = [
    ...unresolvedTexts.map((text) => ({
      title: t('quickOrder.quoted', { text }),
      subtitle: t('quickOrder.add.notChosen'),
    })),
    ...plan.rows
      .filter((row) => row.plan.isLimitedByStock)
      .map((row) => ({
        title: localizeText(row.product.names),
        subtitle: describeStockLimit(row.product, row.plan, translation),
      })),
  ];

  function addLines() {
    setIsConfirming(false);
    const cartProductIds = new Set([...cartLines, ...plan.lines].map((line) => line.productId));
    if (cartProductIds.size > MAX_ORDER_LINE_COUNT) {
      showToast({ tone: 'error', message: t('cart.full', { limit: MAX_ORDER_LINE_COUNT }) });
      return;
    }
    dispatch(addToCart(plan.lines));
    playImpactHaptic();
    showToast({ tone: 'success', message: t('quickOrder.add.done', { count }) });
    onAdded();
    openTab('Cart');
  }

  return (
    <>
      <Button
        label={count === 0 ? t('quickOrder.add.nothing') : t('quickOrder.add.button', { count })}
        amount={count === 0 ? undefined : formatMoney(plan.totalSen)}
        isDisabled={count === 0}
        onPress={omissions.length === 0 ? addLines : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('quickOrder.add.omissionsTitle')}
        confirmLabel={t('quickOrder.add.confirm')}
        cancelLabel={t('quickOrder.add.goBack')}
        isConfirmDisabled={count === 0}
        onConfirm={addLines}
      >
        {omissions.map((omission, index) => (
          <ListRow key={index} {...omission} />
        ))}
      </ConfirmSheet>
    </>
  );
}
