import type { Category } from '@petik/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import { selectIsApprovedBusiness, useAppSelector } from '../../../store';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { Badge, ChipRow, Icon, IconButton, Row, Text, Touchable } from '../../ui';
import { CategoryChips } from '../CategoryChips';
import { DeliverySummary } from './DeliverySummary';

interface HomeHeaderProps {
  categories: Category[];
  selectedCategoryId: string | null;
  onSelectCategory: (categoryId: string | null) => void;
}

export function HomeHeader({ categories, selectedCategoryId, onSelectCategory }: HomeHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isApprovedBusiness = useAppSelector(selectIsApprovedBusiness);

  return (
    <>
      <Row>
        <DeliverySummary />
        {isApprovedBusiness && <Badge label={t('common.tier.wholesale')} tone="accent" icon={BadgeCheck} />}
      </Row>
      <Row>
        <Touchable onPress={() => navigation.navigate('Search')} style={styles.searchButton}>
          <Icon icon={Search} color="textSecondary" />
          <Text variant="large" color="textSecondary" numberOfLines={1} style={styles.searchText}>
            {t('catalog.search.placeholder')}
          </Text>
        </Touchable>
        <IconButton
          icon={SlidersHorizontal}
          label={t('catalog.filter.title')}
          variant="field"
          onPress={() =>
            navigation.navigate('Search', {
              opensFilterSheet: true,
              categoryId: selectedCategoryId ?? undefined,
            })
          }
        />
      </Row>
      {categories.length > 0 && (
        <ChipRow>
          <CategoryChips
            categories={categories}
            selectedCategoryId={selectedCategoryId}
            onSelect={onSelectCategory}
          />
        </ChipRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  searchText: { flex: 1 },
}));
