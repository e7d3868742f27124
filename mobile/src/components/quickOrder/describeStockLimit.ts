import { getStockLevel, type PlannedRow, type Product } from '@petik/domain';

import type { Translation } from '../../i18n';

export function describeStockLimit(
  product: Product,
  plan: PlannedRow,
  { t, formatQty }: Translation,
): string {
  if (getStockLevel(product) === 'out') return t('catalog.stock.out');
  if (plan.maxQty === 0) return t('quickOrder.add.noStock');
  return t('quickOrder.add.onlyQty', { qty: formatQty(plan.maxQty, product.unit) });
}
