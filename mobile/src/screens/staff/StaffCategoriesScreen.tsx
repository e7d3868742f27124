import type { Category } from '@petik/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { moveItem } from '../../components/staffCatalog/moveItem';
import { CategoryRow } from '../../components/staffShop/CategoryRow';
import { CategorySheet } from '../../components/staffShop/CategorySheet';
import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { useDeleteCategory } from '../../components/staffShop/useCategoryMutations';
import { useCatalogLoadState } from '../../components/staffShop/useShopData';
import { Button, EmptyState, IconButton, Panel, Row, Screen, useDiscardGuard } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectCategories, selectProducts, useAppSelector } from '../../store';

export function StaffCategoriesScreen({ navigation }: ScreenProps<'StaffCategories'>) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const loadState = useCatalogLoadState();
  const savedCategories = useAppSelector(selectCategories);
  const products = useAppSelector(selectProducts);
  const [editing, setEditing] = useState<{ category?: Category } | null>(null);
  const [reorderedCategories, setReorderedCategories] = useState<Category[] | null>(null);
  const categories = reorderedCategories ?? savedCategories;
  const { discardSheet } = useDiscardGuard(
    categories.some(({ id }, index) => id !== savedCategories[index]?.id),
  );
  const deletion = useDeleteCategory();
  const reordering = useMutation(
    () => callFunction('reorderCategories', { categoryIds: categories.map(({ id }) => id) }),
    () => setReorderedCategories(null),
  );

  const countProducts = ({ id }: Category) => products.filter(({ categoryId }) => categoryId === id).length;
  const addAction = { label: t('staffShop.categories.add'), icon: Plus, onPress: () => setEditing({}) };
  const deletableCategory =
    editing?.category && countProducts(editing.category) === 0 ? editing.category : undefined;

  function renderBody() {
    if (loadState.status !== 'ready') return <LoadPlaceholder loadState={loadState} />;
    if (categories.length === 0) {
      return (
        <EmptyState
          title={t('staffShop.categories.emptyTitle')}
          message={t('staffShop.categories.emptyMessage')}
          art={['broccoli', 'tomato']}
          action={addAction}
        />
      );
    }
    return (
      <Panel>
        {categories.map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            productCount={countProducts(category)}
            onPress={() => setEditing({ category })}
            reordering={
              reorderedCategories
                ? {
                    isFirst: index === 0,
                    isLast: index === categories.length - 1,
                    onMove: (offset) => setReorderedCategories(moveItem(categories, index, index + offset)),
                  }
                : undefined
            }
          />
        ))}
      </Panel>
    );
  }

  const reorderFooter = (
    <Row>
      <Button
        label={t('common.actions.cancel')}
        variant="secondary"
        onPress={() => setReorderedCategories(null)}
      />
      <Button
        label={t('staffShop.categories.saveOrder')}
        isFlexible
        isLoading={reordering.isSubmitting}
        onPress={() => void reordering.submit()}
      />
    </Row>
  );

  return (
    <Screen
      title={t('staffShop.categories.title')}
      onBack={navigation.goBack}
      actions={
        categories.length > 1 &&
        !reorderedCategories && (
          <IconButton
            icon={ArrowUpDown}
            label={t('staffShop.categories.reorder')}
            onPress={() => setReorderedCategories(categories)}
          />
        )
      }
      banner={<OfflineBanner />}
      footer={reorderedCategories ? reorderFooter : categories.length > 0 && <Button {...addAction} />}
    >
      {renderBody()}
      <CategorySheet
        isOpen={editing !== null}
        category={editing?.category}
        onClose={() => setEditing(null)}
        onDelete={
          deletableCategory &&
          (() => {
            setEditing(null);
            void deletion.submit(deletableCategory);
          })
        }
      />
      {discardSheet}
    </Screen>
  );
}
