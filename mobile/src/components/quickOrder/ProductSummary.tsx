import { getStockLevel, type Product, type Tier } from '@petik/domain';
import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Column, Row, Text } from '../ui';

interface ProductSummaryProps {
  product: Product;
  caption: string;
  price: { tier: Tier; unitPriceSen: number };
  /** Badges that follow the price. */
  children?: ReactNode;
}

export function ProductSummary({ product, caption, price, children }: ProductSummaryProps) {
  const { t, formatUnitPrice, localizeText } = useTranslation();
  const priceText = formatUnitPrice(price.unitPriceSen, product.unit);
  const isWholesale = price.tier === 'wholesale';

  return (
    <Row gap="md">
      <ProductThumbnail imageUrl={product.imageUrls[0]} isDimmed={getStockLevel(product) === 'out'} />
      <Column isFlexible>
        <Text variant="bodyBold">{localizeText(product.names)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {caption}
        </Text>
        <Text variant="captionBold" color={isWholesale ? 'accentText' : 'text'}>
          {isWholesale ? `${priceText} · ${t('common.tier.wholesale')}` : priceText}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
