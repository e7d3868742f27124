import {
  getAvailableQty,
  getMaxOrderQty,
  MAX_LINE_QTY,
  multiplyQty,
  roundUpToStep,
  validateQty,
  type Product,
} from '@petik/domain';
import type { Translation } from '../../i18n';

/** Says why the quantity cannot rise above `getMaxOrderQty`. */
export function describeQtyLimit(product: Product, { t, formatQty }: Translation): string {
  const maxQty = getMaxOrderQty(product);
  if (maxQty === 0) return t('catalog.qty.soldOut');
  const key =
    getAvailableQty(product) > MAX_LINE_QTY ? 'catalog.qty.lineLimit' : 'catalog.qty.insufficientStock';
  return t(key, { max: formatQty(maxQty, product.unit) });
}

/** Returns null for a valid quantity. A null `qty` is text that is not a number. */
export function describeQtyProblem(
  product: Product,
  qty: number | null,
  translation: Translation,
): string | null {
  const { t, formatNumber, formatQty } = translation;
  const step = formatQty(product.qtyStep, product.unit);
  if (qty === null)
    return t('catalog.qty.invalid', { example: formatNumber(multiplyQty(product.qtyStep, 5)) });
  if (qty > getMaxOrderQty(product)) return describeQtyLimit(product, translation);

  const problem = validateQty(product, qty);
  if (problem === 'notPositive') return t('catalog.qty.notPositive', { step });
  if (problem === 'notStepMultiple') {
    return t('catalog.qty.notStepMultiple', {
      step,
      suggestion: formatNumber(roundUpToStep(qty, product.qtyStep)),
    });
  }
  return null;
}
