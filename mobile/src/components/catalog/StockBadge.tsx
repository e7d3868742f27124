import { getAvailableQty, getStockLevel, type Product } from '@petik/domain';
import { useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import { Badge } from '../ui';

/** `isOnPicture` is the card's short form, which names the quantity only when it is low. */
export function StockBadge({ product, isOnPicture }: { product: Product; isOnPicture?: boolean }) {
  const { t, formatQty } = useTranslation();
  const { colors } = useTheme();
  const stockLevel = getStockLevel(product);
  const qty = formatQty(getAvailableQty(product), product.unit);
  const pictureStyle = isOnPicture && { backgroundColor: colors.panel };

  if (stockLevel === 'out')
    return (
      <Badge label={t('catalog.stock.out')} tone={isOnPicture ? 'neutral' : 'danger'} style={pictureStyle} />
    );
  if (stockLevel === 'low') return <Badge label={t('catalog.stock.low', { qty })} tone="warning" />;
  return (
    <Badge
      label={isOnPicture ? t('catalog.stock.inStock') : t('catalog.stock.available', { qty })}
      tone="success"
      style={pictureStyle}
    />
  );
}
