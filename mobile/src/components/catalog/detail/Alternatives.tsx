import type { Product } from '@petik/domain';
import { useTranslation } from '../../../i18n';
import { Panel, SectionHeading } from '../../ui';
import { splitIntoPairs } from '../gridRows';
import { ProductPair } from '../ProductGrid';
import { isSoldOut } from '../productListing';
import { useProductListing } from '../useProductListing';

const MAX_ALTERNATIVE_COUNT = 4;

/** Offers the products in stock of the same category that are nearest in price. */
export function Alternatives({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { listing } = useProductListing();
  const getPriceGapSen = (other: Product) => Math.abs(other.retailPriceSen - product.retailPriceSen);
  const productIds = listing.products
    .filter(
      (other) => other.categoryId === product.categoryId && other.id !== product.id && !isSoldOut(other),
    )
    .sort((left, right) => getPriceGapSen(left) - getPriceGapSen(right))
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ id }) => id);
  if (productIds.length === 0) return null;

  return (
    <Panel>
      <SectionHeading title={t('catalog.detail.alternatives')} />
      {splitIntoPairs(productIds).map(([leftProductId, rightProductId]) => (
        <ProductPair key={leftProductId} leftProductId={leftProductId} rightProductId={rightProductId} />
      ))}
    </Panel>
  );
}
