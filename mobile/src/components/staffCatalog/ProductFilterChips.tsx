import type { Product } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { selectCategories, useAppSelector } from '../../store';
import { Chip, ChipRow } from '../ui';
import { matchesProductFilter, type ProductFilter, STATUS_FILTERS } from './productFilters';

interface ProductFilterChipsProps {
  products: Product[];
  filter: ProductFilter;
  onChange: (filter: ProductFilter) => void;
}

export function ProductFilterChips({ products, filter, onChange }: ProductFilterChipsProps) {
  const { t, localizeText } = useTranslation();
  const categories = useAppSelector(selectCategories);

  return (
    <ChipRow>
      {(['all', ...STATUS_FILTERS] as const).map((kind) => {
        const count = products.filter((product) => matchesProductFilter(product, { kind })).length;
        if (count === 0 && kind !== 'all' && kind !== filter.kind) return null;
        return (
          <Chip
            key={kind}
            label={t(kind === 'all' ? 'common.all' : `staffCatalog.filters.${kind}`)}
            count={count}
            isSelected={filter.kind === kind}
            onPress={() => onChange({ kind })}
          />
        );
      })}
      {categories.map(({ id, names }) => (
        <Chip
          key={id}
          label={localizeText(names)}
          isSelected={filter.kind === 'category' && filter.categoryId === id}
          onPress={() => onChange({ kind: 'category', categoryId: id })}
        />
      ))}
    </ChipRow>
  );
}
