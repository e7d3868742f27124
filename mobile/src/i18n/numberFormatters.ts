import type { Locale, Unit } from '@petik/domain';
import type { Translate } from './messageTypes';

export function createNumberFormatters(locale: Locale, t: Translate) {
  const languageTag = `${locale}-MY`;
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 3 });
  const ringgitFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  /** Adds the symbol itself, because the currency style prints `MYR` for `zh-MY`. */
  function formatMoney(amountSen: number): string {
    return `${amountSen < 0 ? '−' : ''}RM\u00a0${ringgitFormat.format(Math.abs(amountSen) / 100)}`;
  }

  const formatNumber = (value: number) => decimalFormat.format(value);
  const formatUnit = (unit: Unit) => t(`common.unit.${unit}`);

  return {
    formatMoney,
    formatFee: (feeSen: number) => (feeSen === 0 ? t('common.free') : formatMoney(feeSen)),
    formatNumber,
    formatUnit,
    formatUnitPrice: (priceSen: number, unit: Unit) => `${formatMoney(priceSen)} / ${formatUnit(unit)}`,
    formatQty: (qty: number, unit: Unit) => t(`common.qty.${unit}`, { count: qty, qty: formatNumber(qty) }),
    /** `ratio` 0.07 is `7%`. */
    formatPercent: (ratio: number) => `${formatNumber(Math.round(ratio * 100))}%`,
  };
}
