import { getMalaysiaDate, type Category } from '@petik/domain';
import { useState } from 'react';
import { useServerNow } from '../../../hooks/useServerNow';
import { useTranslation } from '../../../i18n';
import { selectCategories, useAppSelector } from '../../../store';
import type { GridSection } from '../gridRows';
import { groupByCategory, listRestockedProducts, type ProductListing } from '../productListing';

const RESTOCKED_PREVIEW_COUNT = 4;

/** Returns the categories that have products, and the grid's sections for one of them or for all. */
export function useHomeSections(
  listing: ProductListing,
  categoryId: string | null,
): { categories: Category[]; selectedCategoryId: string | null; sections: GridSection[] } {
  const { t, localizeText, formatTime } = useTranslation();
  const today = getMalaysiaDate(useServerNow());
  const [showsAllRestocked, setShowsAllRestocked] = useState(false);
  const groups = groupByCategory(listing, useAppSelector(selectCategories)).filter(
    ({ productIds }) => productIds.length > 0,
  );
  const categories = groups.flatMap(({ category }) => category ?? []);

  const categorySections = groups.map(({ category, productIds }) => ({
    id: category?.id ?? '/uncategorized',
    title: category ? localizeText(category.names) : t('catalog.home.otherCategory'),
    detail: t('catalog.home.productCount', { count: productIds.length }),
    productIds,
  }));
  const selectedSection = categorySections.find(({ id }) => id === categoryId);
  if (selectedSection) return { categories, selectedCategoryId: categoryId, sections: [selectedSection] };

  const restockedProducts = listRestockedProducts(listing.products, today);
  const isPreview = !showsAllRestocked && restockedProducts.length > RESTOCKED_PREVIEW_COUNT;
  const restockedSection = {
    id: '/restocked',
    title: t('catalog.home.restockedTitle'),
    detail: t('catalog.home.restockedAt', { time: formatTime(restockedProducts[0]?.restockedAt ?? 0) }),
    productIds: restockedProducts
      .slice(0, isPreview ? RESTOCKED_PREVIEW_COUNT : undefined)
      .map(({ id }) => id),
    action: isPreview
      ? {
          label: t('catalog.home.seeAll', { count: restockedProducts.length }),
          onPress: () => setShowsAllRestocked(true),
        }
      : undefined,
  };
  return { categories, selectedCategoryId: null, sections: [restockedSection, ...categorySections] };
}
