import type { PriceSheetField, Unit } from '@petik/domain';

import { useTranslation } from '../../i18n';

/** Returns a function that formats a price as money and a stock as a quantity. */
export function useFieldFormatter() {
  const { formatMoney, formatQty } = useTranslation();

  return function formatFieldValue(field: PriceSheetField, value: number | null, unit: Unit): string {
    if (value === null) return '–';
    return field === 'stockQty' ? formatQty(value, unit) : formatMoney(value);
  };
}
