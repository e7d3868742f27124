import type { EvaluatedCartLine } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { selectIsApprovedBusiness, useAppSelector } from '../../store';
import { Text } from '../ui';

/** Shows a line's tier and unit price, or the old and new price while a change awaits acceptance. */
export function CartUnitPrice({ evaluatedLine }: { evaluatedLine: EvaluatedCartLine }) {
  const { line, tierKind, unitPriceSen } = evaluatedLine;
  const { t, formatMoney, formatUnitPrice } = useTranslation();
  const isApprovedBusiness = useAppSelector(selectIsApprovedBusiness);
  const unitPrice = formatUnitPrice(unitPriceSen, evaluatedLine.product?.unit ?? line.unit);

  if (unitPriceSen !== line.priceSenAtAdd) {
    const oldPrice = formatMoney(line.priceSenAtAdd);
    return (
      <Text
        variant="caption"
        role="note"
        aria-label={t('cart.price.changeLabel', { oldPrice, newPrice: unitPrice })}
      >
        <Text variant="caption" color="textSecondary" isStruckThrough>
          {oldPrice}
        </Text>{' '}
        <Text variant="captionBold" color={unitPriceSen > line.priceSenAtAdd ? 'dangerText' : 'successText'}>
          {unitPrice}
        </Text>
      </Text>
    );
  }

  // Other buyers have only one tier, so naming it would tell them nothing.
  if (!isApprovedBusiness || !tierKind) {
    return (
      <Text variant="caption" color="textSecondary">
        {unitPrice}
      </Text>
    );
  }

  const isRetail = tierKind === 'retail';
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant={isRetail ? 'caption' : 'captionBold'} color={isRetail ? 'textSecondary' : 'accentText'}>
        {t(`common.tier.${tierKind}`)}
      </Text>
      {` · ${unitPrice}`}
    </Text>
  );
}
