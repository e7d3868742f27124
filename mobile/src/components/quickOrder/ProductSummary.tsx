import { getStockLevel, type PlannedRow, type Product } from '@petik/domain';
import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { TierPriceText } from '../catalog/TierPriceText';
import { Column, Row, Text } from '../ui';

interface ProductSummaryProps {
  product: Product;
  caption: string;
  price: Pick<PlannedRow, 'tierKind' | 'unitPriceSen'>;
  /** Badges that follow the price. */
  children?: ReactNode;
}

export function ProductSummary({ product, caption, price, children }: ProductSummaryProps) {
  const { localizeText } = useTranslation();

  return (
    <Row gap="md">
      <ProductThumbnail imageUrl={product.imageUrls[0]} isDimmed={getStockLevel(product) === 'out'} />
      <Column isFlexible>
        <Text variant="bodyBold">{localizeText(product.names)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {caption}
        </Text>
        <TierPriceText tierKind={price.tierKind} unitPriceSen={price.unitPriceSen} unit={product.unit} />
        {children}
      </Column>
    </Row>
  );
}
