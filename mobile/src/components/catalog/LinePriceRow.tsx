import { addQty, calculateLineTotalSen, findReachedTier, type Product } from '@petik/domain';
import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useTranslation } from '../../i18n';
import { Column, Row, Text } from '../ui';
import { TierPriceText } from './TierPriceText';

interface LinePriceRowProps {
  product: Product;
  qty: number | null;
  /** The rest of the cart line that `qty` joins. It counts towards the tier and not the total. */
  otherQty?: number;
}

/** Shows the tier, unit price and total of `qty`, and a dash while `qty` is null. */
export function LinePriceRow({ product, qty, otherQty = 0 }: LinePriceRowProps) {
  const { t, formatMoney } = useTranslation();
  const tier = findReachedTier({ product, qty: addQty(qty ?? 0, otherQty), ...useBuyerTerms(product.id) });

  return (
    <Row accessible>
      <Column isFlexible>
        {qty === null ? (
          <Text variant="caption" color="textSecondary">
            {t('common.total')}
          </Text>
        ) : (
          <TierPriceText tierKind={tier.kind} unitPriceSen={tier.unitPriceSen} unit={product.unit} />
        )}
      </Column>
      <Text variant="price">
        {qty === null ? '–' : formatMoney(calculateLineTotalSen(qty, tier.unitPriceSen))}
      </Text>
    </Row>
  );
}
