import { findReachedTier, getInitialQty, listPriceTiers, type Product } from '@petik/domain';
import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { Row, Text } from '../ui';
import { ChangeHighlight } from './ChangeHighlight';

const wrappingRowStyle = { columnGap: spacing.xs + spacing.xxs, rowGap: 0 };

/** Shows the price of the quantity in the cart, or else of the quantity that a first tap adds. */
export function ProductCardPrice({ product, cartQty }: { product: Product; cartQty: number }) {
  const { t, formatMoney, formatQty, formatUnit } = useTranslation();
  const pricing = { product, ...useBuyerTerms(product.id) };
  const tier = findReachedTier({ ...pricing, qty: cartQty > 0 ? cartQty : getInitialQty(pricing) });
  const firstWholesaleTier = listPriceTiers(pricing)[1];

  return (
    <>
      <Row align="baseline" isWrapping style={wrappingRowStyle}>
        <ChangeHighlight value={tier.unitPriceSen}>
          <Text variant="price">{formatMoney(tier.unitPriceSen)}</Text>
        </ChangeHighlight>
        <Text variant="caption" color="textSecondary">{`/ ${formatUnit(product.unit)}`}</Text>
      </Row>
      {tier.kind !== 'retail' && (
        <Row isWrapping style={wrappingRowStyle}>
          <Text variant="captionBold" color="accentText">
            {t(tier.kind === 'contract' ? 'catalog.card.yourPriceFromQty' : 'catalog.card.fromQty', {
              qty: formatQty(tier.minQty, product.unit),
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('catalog.card.retailPrice', { price: formatMoney(product.retailPriceSen) })}
          </Text>
        </Row>
      )}
      {tier.kind === 'retail' && firstWholesaleTier && (
        <Text variant="captionBold" color="accentText">
          {t('catalog.card.priceFromQty', {
            price: formatMoney(firstWholesaleTier.unitPriceSen),
            qty: formatQty(firstWholesaleTier.minQty, product.unit),
          })}
        </Text>
      )}
    </>
  );
}
