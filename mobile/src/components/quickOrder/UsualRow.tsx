import {
  addQty,
  calculatePriceChangeSen,
  findReachedTier,
  getInitialQty,
  getMaxOrderQty,
  getStockLevel,
  type OrderGuideEntry,
  type PlannedRow,
} from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useTranslation } from '../../i18n';
import { QuantityStepper } from '../catalog/QuantityStepper';
import { Button, Icon, Row, Text } from '../ui';
import { PlannedRowLayout } from './PlannedRowLayout';
import { ProductSummary } from './ProductSummary';

interface UsualRowProps {
  entry: OrderGuideEntry;
  plan: PlannedRow;
  onChangeQty: (qty: number) => void;
}

function PriceChange({ changeSen }: { changeSen: number }) {
  const { t, formatMoney } = useTranslation();
  const isIncrease = changeSen > 0;
  const color = isIncrease ? 'dangerText' : 'successText';

  return (
    <Row gap="xs">
      <Icon icon={isIncrease ? TrendingUp : TrendingDown} size="sm" color={color} />
      <Text variant="caption" color={color}>
        {t(isIncrease ? 'quickOrder.usuals.priceUp' : 'quickOrder.usuals.priceDown', {
          amount: formatMoney(Math.abs(changeSen)),
        })}
      </Text>
    </Row>
  );
}

export function UsualRow({ entry, plan, onChangeQty }: UsualRowProps) {
  const { product, usualQty, orderCount } = entry;
  const { t, formatQty, localizeText } = useTranslation();
  const buyerTerms = useBuyerTerms(product.id);
  const suggestedQty = usualQty ?? getInitialQty({ product, ...buyerTerms });
  const suggestedQtyText = formatQty(suggestedQty, product.unit);
  const suggestedTier = findReachedTier({ product, qty: addQty(suggestedQty, plan.otherQty), ...buyerTerms });
  const priceChangeSen = calculatePriceChangeSen(entry, buyerTerms);
  const stockLevel = getStockLevel(product);
  const isChosen = plan.qty > 0;

  const summary = (
    <ProductSummary
      product={product}
      caption={
        orderCount > 0
          ? t('quickOrder.usuals.orderCount', { count: orderCount })
          : t('quickOrder.usuals.favorite')
      }
      price={isChosen ? plan : { tierKind: suggestedTier.kind, unitPriceSen: suggestedTier.unitPriceSen }}
    >
      {priceChangeSen !== 0 && <PriceChange changeSen={priceChangeSen} />}
      {stockLevel !== 'inStock' && !plan.isLimitedByStock && (
        <Text variant="captionBold" color={stockLevel === 'out' ? 'dangerText' : 'warningText'}>
          {stockLevel === 'out'
            ? t('catalog.stock.out')
            : t('catalog.stock.low', { qty: formatQty(getMaxOrderQty(product), product.unit) })}
        </Text>
      )}
    </ProductSummary>
  );
  const control = isChosen ? (
    <QuantityStepper
      product={product}
      qty={plan.qty}
      otherQty={plan.otherQty}
      onChange={onChangeQty}
      canRemove
    />
  ) : (
    <Button
      variant="tonal"
      size="small"
      icon={Plus}
      label={suggestedQtyText}
      aria-label={t('quickOrder.usuals.addUsual', {
        qty: suggestedQtyText,
        name: localizeText(product.names),
      })}
      isDisabled={plan.maxQty === 0}
      onPress={() => onChangeQty(suggestedQty)}
    />
  );

  return (
    <PlannedRowLayout
      product={product}
      plan={plan}
      summary={summary}
      control={control}
      onChangeQty={onChangeQty}
    />
  );
}
