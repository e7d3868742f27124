import type { ThresholdHint, Unit } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { Banner, playImpactHaptic } from '../ui';

interface ThresholdHintBannerProps {
  hint: ThresholdHint;
  unit: Unit;
  /** The line's total at its current quantity. */
  lineTotalSen: number;
  onApply: () => void;
}

export function ThresholdHintBanner({ hint, unit, lineTotalSen, onApply }: ThresholdHintBannerProps) {
  const { t, formatMoney, formatNumber, formatQty, formatUnitPrice } = useTranslation();
  const qty = formatQty(hint.qty, unit);
  const message = hint.costsNoMore
    ? t(hint.lineTotalSen < lineTotalSen ? 'cart.hint.costsLess' : 'cart.hint.costsSame', {
        qty,
        total: formatMoney(hint.lineTotalSen),
      })
    : t('cart.hint.cheaperUnit', { qty, unitPrice: formatUnitPrice(hint.unitPriceSen, unit) });

  function applyHint() {
    playImpactHaptic();
    onApply();
  }

  return (
    <Banner
      tone="accent"
      message={message}
      action={{ label: t('cart.changeQty', { qty: formatNumber(hint.qty) }), onPress: applyHint }}
    />
  );
}
