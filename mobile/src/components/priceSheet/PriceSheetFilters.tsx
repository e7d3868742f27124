import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useTranslation } from '../../i18n';
import { selectCategories, useAppSelector } from '../../store';
import { selectChangedCount } from '../../store/priceSheet/draftSelectors';
import {
  selectLowStockCount,
  selectSheetProducts,
  selectSupplierNameById,
  type SheetFilters,
  type SheetView,
} from '../../store/priceSheet/sheetSelectors';
import { Chip, ChipRow, Column, IconButton, Row, SearchField, SelectSheet } from '../ui';

const ALL_SUPPLIERS = '';

interface PriceSheetFiltersProps {
  filters: SheetFilters;
  onChange: (filters: SheetFilters) => void;
  /** Frees the space while keeping the chips' scroll position. */
  isHidden: boolean;
}

export function PriceSheetFilters({ filters, onChange, isHidden }: PriceSheetFiltersProps) {
  const { t, locale, localizeText } = useTranslation();
  const [isSupplierSheetOpen, setIsSupplierSheetOpen] = useState(false);
  const categories = useAppSelector(selectCategories);
  const productCount = useAppSelector((state) => selectSheetProducts(state, locale).length);
  const changedCount = useAppSelector(selectChangedCount);
  const lowStockCount = useAppSelector((state) => selectLowStockCount(state, locale));
  const supplierNameById = useAppSelector((state) => selectSupplierNameById(state, locale), shallowEqual);

  const supplierName = filters.supplierId === null ? undefined : supplierNameById[filters.supplierId];
  const supplierOptions = Object.entries(supplierNameById)
    .map(([value, label]) => ({ value, label }))
    .sort((left, right) => left.label.localeCompare(right.label));
  const getViewProps = (view: SheetView) => ({
    isSelected: shallowEqual(view, filters.view),
    onPress: () => onChange({ ...filters, view }),
  });

  return (
    <Column gap="md" style={{ display: isHidden ? 'none' : 'flex' }}>
      <Row>
        <SearchField
          isFlexible
          value={filters.query}
          onChangeText={(query) => onChange({ ...filters, query })}
          placeholder={t('staffCatalog.list.search')}
        />
        <IconButton
          variant="field"
          icon={Truck}
          label={t('priceSheet.filters.supplier')}
          count={filters.supplierId === null ? 0 : 1}
          onPress={() => setIsSupplierSheetOpen(true)}
        />
      </Row>
      <ChipRow>
        {supplierName !== undefined && (
          <Chip
            isMultiSelect
            isSelected
            icon={X}
            label={supplierName}
            onPress={() => onChange({ ...filters, supplierId: null })}
          />
        )}
        <Chip label={t('common.all')} count={productCount} {...getViewProps({ kind: 'all' })} />
        <Chip
          label={t('priceSheet.filters.changed')}
          count={changedCount}
          {...getViewProps({ kind: 'changed' })}
        />
        <Chip
          label={t('staffCatalog.filters.low')}
          count={lowStockCount}
          {...getViewProps({ kind: 'lowStock' })}
        />
        {categories.map(({ id, names }) => (
          <Chip
            key={id}
            label={localizeText(names)}
            {...getViewProps({ kind: 'category', categoryId: id })}
          />
        ))}
      </ChipRow>
      <SelectSheet
        title={t('priceSheet.filters.supplier')}
        isOpen={isSupplierSheetOpen}
        onClose={() => setIsSupplierSheetOpen(false)}
        options={[{ value: ALL_SUPPLIERS, label: t('priceSheet.filters.allSuppliers') }, ...supplierOptions]}
        value={filters.supplierId ?? ALL_SUPPLIERS}
        onChange={(value) => onChange({ ...filters, supplierId: value === ALL_SUPPLIERS ? null : value })}
      />
    </Column>
  );
}
