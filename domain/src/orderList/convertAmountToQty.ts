import type { Product, Unit } from '../catalog';
import { isStepMultiple, MAX_LINE_QTY } from '../common';
import type { ListAmount } from './extractAmount';
import type { ListUnit } from './unitWords';

/** How many of a written unit make one product unit. A missing entry has no certain conversion. */
const DIVISOR_BY_UNIT: Record<Unit, Partial<Record<ListUnit, number>>> = {
  kg: { kg: 1, g: 1000 },
  g500: { kg: 0.5, g: 500, pack: 1 },
  bunch: { bunch: 1 },
  piece: { piece: 1 },
  box: { box: 1, pack: 1 },
};

/** Returns null when the units do not convert or the result cannot be ordered. It never rounds. */
export function convertAmountToQty(amount: ListAmount | null, product: Product): number | null {
  if (amount === null) return null;
  const divisor = amount.unit === null ? 1 : DIVISOR_BY_UNIT[product.unit][amount.unit];
  if (divisor === undefined) return null;

  const qty = amount.value / divisor;
  return qty > 0 && qty <= MAX_LINE_QTY && isStepMultiple(qty, product.qtyStep) ? qty : null;
}
