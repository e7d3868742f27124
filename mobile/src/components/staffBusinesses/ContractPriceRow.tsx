import { findContractPriceIssue, type Product } from '@petik/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Badge, Column, Row, Text, Touchable } from '../ui';

interface ContractPriceRowProps {
  product: Product;
  /** Undefined when the business has no contract price for the product. */
  priceSen: number | undefined;
  onPress: () => void;
}

export function ContractPriceRow({ product, priceSen, onPress }: ContractPriceRowProps) {
  const { t, localizeText, formatMoney, formatUnitPrice } = useTranslation();
  const issue = priceSen === undefined ? null : findContractPriceIssue(product, priceSen);

  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <ProductThumbnail imageUrl={product.imageUrls[0]} size="small" isDimmed={!product.isVisible} />
        <Column isFlexible gap="xxs" align="flex-start">
          <Text variant="bodyBold">{localizeText(product.names)}</Text>
          {product.wholesalePriceSen !== null && (
            <Text variant="caption" color="textSecondary">
              {t('staffBusinesses.contract.wholesale', {
                price: formatUnitPrice(product.wholesalePriceSen, product.unit),
              })}
            </Text>
          )}
          {issue && (
            <Badge tone="warning" icon={TriangleAlert} label={t(`staffBusinesses.contract.flag.${issue}`)} />
          )}
        </Column>
        {priceSen !== undefined && (
          <Text variant="price" color={issue ? 'textSecondary' : 'accentText'}>
            {formatMoney(priceSen)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
