import { MAX_SEARCH_QUERY_LENGTH, type ParsedListLine, searchProductIds } from '@petik/domain';
import { useState } from 'react';

import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useTranslation } from '../../i18n';
import { selectProductsById, useAppSelector } from '../../store';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { ListRow, SearchField, Sheet, Text } from '../ui';

const MAX_RESULT_COUNT = 8;

interface ProductPickerSheetProps {
  /** Null closes the sheet. */
  line: ParsedListLine | null;
  onChoose: (productId: string) => void;
  onClose: () => void;
}

function ProductPicker({ line, onChoose }: { line: ParsedListLine; onChoose: (productId: string) => void }) {
  const { t, localizeText, formatUnit } = useTranslation();
  const searchIndex = useSearchIndex();
  const productById = useAppSelector(selectProductsById);
  const [query, setQuery] = useState('');

  const hasQuery = query.trim() !== '';
  const productIds =
    hasQuery && searchIndex ? searchProductIds(searchIndex, query) : line.candidateProductIds;
  const products = productIds.slice(0, MAX_RESULT_COUNT).flatMap((productId) => productById[productId] ?? []);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('catalog.search.placeholder')}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoFocus
      />
      {products.map((product) => (
        <ListRow
          key={product.id}
          leading={<ProductThumbnail imageUrl={product.imageUrls[0]} />}
          title={localizeText(product.names)}
          value={formatUnit(product.unit)}
          onPress={() => onChoose(product.id)}
        />
      ))}
      {hasQuery && products.length === 0 && (
        <ListRow title={t('catalog.search.emptyTitle')} subtitle={t('catalog.search.emptyMessage')} />
      )}
      {line.nameKey !== null && (
        <Text variant="caption" color="textSecondary">
          {t('quickOrder.review.remembered')}
        </Text>
      )}
    </>
  );
}

export function ProductPickerSheet({ line, onChoose, onClose }: ProductPickerSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={line !== null}
      onClose={onClose}
      title={t('quickOrder.review.pickerTitle')}
      subtitle={line ? t('quickOrder.quoted', { text: line.sourceText }) : undefined}
    >
      {line && <ProductPicker line={line} onChoose={onChoose} />}
    </Sheet>
  );
}
