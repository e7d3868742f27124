import { calculateLinePrice, findReachedTier, type Product } from '@petik/domain';
import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useTranslation } from '../../i18n';
import { Column, Row, Text } from '../ui';
import { TierPriceText } from './TierPriceText';

/** Shows the tier, unit price and total of `qty`, and a dash while `qty` is null. */
export function LinePriceRow({ product, qty }: { product: Product; qty: number | null }) {
  const { formatMoney } = useTranslation();
  const line = { product, qty: qty ?? 0, ...useBuyerTerms(product.id) };
  const tier = findReachedTier(line);

  return (
    <Row accessible>
      <Column isFlexible>
        {qty !== null && (
          <TierPriceText tierKind={tier.kind} unitPriceSen={tier.unitPriceSen} unit={product.unit} />
        )}
      </Column>
      <Text variant="price">{qty === null ? '–' : formatMoney(calculateLinePrice(line).lineTotalSen)}</Text>
    </Row>
  );
}
