import type { Product } from '../catalog';
import { convertAmountToQty } from './convertAmountToQty';
import type { ParsedListLine } from './parseOrderList';

/** What the buyer changed on one line during the review. */
export interface ListLineEdit {
  productId?: string;
  qty?: number;
  isSkipped?: boolean;
}

export type ListLineReview =
  | { state: 'skipped' }
  | { state: 'needsProduct' }
  | { state: 'needsQty'; product: Product }
  | { state: 'ready'; product: Product; qty: number };

/** A product that has left `productById` since the list was parsed makes its line ask for a product again. */
export function reviewListLine(
  line: ParsedListLine,
  edit: ListLineEdit,
  productById: Record<string, Product | undefined>,
): ListLineReview {
  if (edit.isSkipped) return { state: 'skipped' };

  const productId = edit.productId ?? line.productId;
  const product = productId === undefined ? undefined : productById[productId];
  if (!product) return { state: 'needsProduct' };

  const qty = edit.qty ?? convertAmountToQty(line.amount, product);
  return qty === null ? { state: 'needsQty', product } : { state: 'ready', product, qty };
}
