import type { EvaluatedCartLine } from '@petik/domain';

import { useSetCartQty } from '../../hooks/useSetCartQty';
import { useTranslation } from '../../i18n';
import { Banner, playImpactHaptic } from '../ui';

export function CartThresholdHint({ evaluatedLine }: { evaluatedLine: EvaluatedCartLine }) {
  const { product, lineTotalSen, thresholdHint: hint } = evaluatedLine;
  const { t, formatMoney, formatNumber, formatQty, formatUnitPrice } = useTranslation();
  const setCartQty = useSetCartQty();
  if (!hint || !product) return null;

  const qty = formatQty(hint.qty, product.unit);
  const message = hint.costsNoMore
    ? t(hint.lineTotalSen < lineTotalSen ? 'cart.hint.costsLess' : 'cart.hint.costsSame', {
        qty,
        total: formatMoney(hint.lineTotalSen),
      })
    : t('cart.hint.cheaperUnit', { qty, unitPrice: formatUnitPrice(hint.unitPriceSen, product.unit) });
  const reachThreshold = () => {
    playImpactHaptic();
    setCartQty(product.id, hint.qty);
  };

  return (
    <Banner
      tone="accent"
      message={message}
      action={{ label: t('cart.changeQty', { qty: formatNumber(hint.qty) }), onPress: reachThreshold }}
    />
  );
}
