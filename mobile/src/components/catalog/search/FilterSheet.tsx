import Heart from 'lucide-react-native/icons/heart';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import { selectCategories, useAppSelector } from '../../../store';
import { Button, Chip, Column, Row, SelectField, Sheet, Text } from '../../ui';
import { CategoryChips } from '../CategoryChips';
import { countActiveFilters, NO_FILTERS, SORT_ORDERS, type SearchFilters } from './searchFilters';

/** Not a valid document ID, so it cannot collide with a supplier. */
const ALL_SUPPLIERS = '';

interface FilterProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function ToggleFilterChips({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();

  return (
    <>
      <Chip
        label={t('catalog.filter.inStock')}
        icon={PackageCheck}
        isMultiSelect
        isSelected={filters.isInStockOnly}
        onPress={() => onChange({ ...filters, isInStockOnly: !filters.isInStockOnly })}
      />
      <Chip
        label={t('catalog.filter.favorites')}
        icon={Heart}
        isMultiSelect
        isSelected={filters.isFavoritesOnly}
        onPress={() => onChange({ ...filters, isFavoritesOnly: !filters.isFavoritesOnly })}
      />
    </>
  );
}

function ChipGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <Row isWrapping>{children}</Row>
    </Column>
  );
}

interface FilterSheetProps extends FilterProps {
  isOpen: boolean;
  onClose: () => void;
  suppliers: { id: string; name: string }[];
  resultCount: number;
}

/** Applies each choice at once; the main button shows the resulting count and closes the sheet. */
export function FilterSheet({
  isOpen,
  onClose,
  filters,
  onChange,
  suppliers,
  resultCount,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategories);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('catalog.filter.title')}
      footer={
        <Row>
          <Button
            label={t('catalog.filter.reset')}
            variant="secondary"
            isDisabled={countActiveFilters(filters) === 0}
            onPress={() => onChange(NO_FILTERS)}
          />
          <Button
            label={t('catalog.filter.showResults', { count: resultCount })}
            isFlexible
            onPress={onClose}
          />
        </Row>
      }
    >
      <ChipGroup title={t('catalog.filter.sort')}>
        {SORT_ORDERS.map((sortOrder) => (
          <Chip
            key={sortOrder}
            label={t(`catalog.filter.sortOrder.${sortOrder}`)}
            isSelected={sortOrder === filters.sortOrder}
            onPress={() => onChange({ ...filters, sortOrder })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('catalog.filter.show')}>
        <ToggleFilterChips filters={filters} onChange={onChange} />
      </ChipGroup>
      <ChipGroup title={t('catalog.filter.category')}>
        <CategoryChips
          categories={categories}
          hasPictures={false}
          selectedCategoryId={filters.categoryId}
          onSelect={(categoryId) => onChange({ ...filters, categoryId })}
        />
      </ChipGroup>
      <SelectField
        label={t('catalog.filter.supplier')}
        options={[
          { value: ALL_SUPPLIERS, label: t('common.all') },
          ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.supplierId ?? ALL_SUPPLIERS}
        onChange={(supplierId) =>
          onChange({ ...filters, supplierId: supplierId === ALL_SUPPLIERS ? null : supplierId })
        }
      />
    </Sheet>
  );
}
