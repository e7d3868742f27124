import { getStockLevel, type Product } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Badge, Column, Row, Text, Touchable } from '../ui';

const TONE_BY_STATUS = { archived: 'neutral', hidden: 'warning', out: 'danger', low: 'warning' } as const;

function getStatus(product: Product) {
  if (!product.active) return 'archived';
  return product.isVisible ? getStockLevel(product) : 'hidden';
}

export function StaffProductRow({ product, onPress }: { product: Product; onPress: () => void }) {
  const { t, localizeText, formatMoney, formatQty, formatNumber } = useTranslation();
  const status = getStatus(product);
  const stockTexts = [t('staffCatalog.list.stock', { qty: formatQty(product.stockQty, product.unit) })];
  if (product.reservedQty > 0)
    stockTexts.push(t('staffCatalog.list.held', { qty: formatNumber(product.reservedQty) }));

  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <ProductThumbnail imageUrl={product.imageUrls[0]} size="medium" isDimmed={!product.isVisible} />
        <Column isFlexible gap="xxs" align="flex-start">
          <Text variant="bodyBold" numberOfLines={2}>
            {localizeText(product.names)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {stockTexts.join(' · ')}
          </Text>
          {status !== 'inStock' && (
            <Badge label={t(`staffCatalog.status.${status}`)} tone={TONE_BY_STATUS[status]} />
          )}
        </Column>
        <Column gap="xxs" align="flex-end">
          <Text variant="price">{formatMoney(product.retailPriceSen)}</Text>
          {product.wholesalePriceSen !== null && (
            <Text variant="captionBold" color="accentText">
              {`${t('common.tier.wholesale')} ${formatMoney(product.wholesalePriceSen)}`}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
