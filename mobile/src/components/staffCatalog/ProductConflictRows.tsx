import type { ProductField, ProductFields } from '@petik/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '../../i18n';
import { ListRow } from '../ui';
import type { ProductConflict } from './useProductSave';

/** Names each conflicting field, with both values where they are numbers. */
export function ProductConflictRows({ conflict }: { conflict: ProductConflict }) {
  const { t, formatMoney, formatQty } = useTranslation();

  function formatValue(product: ProductFields, field: ProductField): string | null {
    const value = product[field];
    if (typeof value !== 'number') return null;
    const isPrice = field === 'retailPriceSen' || field === 'wholesalePriceSen';
    return isPrice ? formatMoney(value) : formatQty(value, product.unit);
  }

  return conflict.conflictingFields.map((field) => {
    const current = formatValue(conflict.currentProduct, field);
    const own = formatValue(conflict.ownFields, field);
    return (
      <ListRow
        key={field}
        icon={TriangleAlert}
        tone="warning"
        title={t(`staffCatalog.fields.${field}`)}
        subtitle={current && own ? t('staffCatalog.conflict.values', { current, own }) : undefined}
      />
    );
  });
}
