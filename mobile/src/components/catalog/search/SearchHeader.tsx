import { MAX_SEARCH_QUERY_LENGTH } from '@petik/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import { selectCategories, useAppSelector } from '../../../store';
import { ChipRow, IconButton, Row, SearchField } from '../../ui';
import { CategoryChips } from '../CategoryChips';
import { countActiveFilters, type SearchFilters } from './searchFilters';

interface SearchHeaderProps {
  queryText: string;
  onChangeQueryText: (queryText: string) => void;
  onSubmit: () => void;
  autoFocus: boolean;
  filters: SearchFilters;
  onChangeFilters: (filters: SearchFilters) => void;
  onOpenFilterSheet: () => void;
}

export function SearchHeader({
  queryText,
  onChangeQueryText,
  onSubmit,
  autoFocus,
  filters,
  onChangeFilters,
  onOpenFilterSheet,
}: SearchHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categories = useAppSelector(selectCategories);

  return (
    <>
      <Row>
        <IconButton icon={ArrowLeft} label={t('common.actions.back')} onPress={navigation.goBack} />
        <SearchField
          value={queryText}
          onChangeText={onChangeQueryText}
          onSubmitEditing={onSubmit}
          placeholder={t('catalog.search.shortPlaceholder')}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          autoFocus={autoFocus}
          isFlexible
        />
        <IconButton
          icon={SlidersHorizontal}
          label={t('catalog.filter.title')}
          variant="field"
          count={countActiveFilters(filters)}
          onPress={onOpenFilterSheet}
        />
      </Row>
      <ChipRow>
        <CategoryChips
          categories={categories}
          selectedCategoryId={filters.categoryId}
          onSelect={(categoryId) => onChangeFilters({ ...filters, categoryId })}
        />
      </ChipRow>
    </>
  );
}
