import type { EvaluatedCartLine } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { TierPriceText } from '../catalog/TierPriceText';
import { Text } from '../ui';

/** Shows a line's tier and unit price, or the old and new price while a change awaits acceptance. */
export function CartUnitPrice({ evaluatedLine }: { evaluatedLine: EvaluatedCartLine }) {
  const { line, tierKind, unitPriceSen } = evaluatedLine;
  const { t, formatMoney, formatUnitPrice } = useTranslation();
  const unit = evaluatedLine.product?.unit ?? line.unit;

  if (unitPriceSen === line.priceSenAtAdd)
    return <TierPriceText tierKind={tierKind} unitPriceSen={unitPriceSen} unit={unit} />;

  const oldPrice = formatMoney(line.priceSenAtAdd);
  const newPrice = formatUnitPrice(unitPriceSen, unit);
  return (
    <Text variant="caption" role="note" aria-label={t('cart.price.changeLabel', { oldPrice, newPrice })}>
      <Text variant="caption" color="textSecondary" isStruckThrough>
        {oldPrice}
      </Text>{' '}
      <Text variant="captionBold" color={unitPriceSen > line.priceSenAtAdd ? 'dangerText' : 'successText'}>
        {newPrice}
      </Text>
    </Text>
  );
}
