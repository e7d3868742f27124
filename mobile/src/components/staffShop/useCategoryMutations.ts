import { type Category, MAX_CATEGORY_COUNT } from '@petik/domain';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../ui';

export function useSaveCategory(onSaved?: () => void) {
  const { t } = useTranslation();
  const { callFunction } = useServices();

  return useMutation(
    ({ id, names, imageUrl }: Omit<Category, 'sortOrder'>) =>
      callFunction('saveCategory', { categoryId: id, fields: { names, imageUrl } }),
    (result) => {
      if (result.kind === 'ok') return onSaved?.();
      showToast({ tone: 'error', message: t('staffShop.categories.tooMany', { limit: MAX_CATEGORY_COUNT }) });
    },
  );
}

export function useDeleteCategory() {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const restoration = useSaveCategory();

  return useMutation(
    (category: Category) => callFunction('deleteCategory', { categoryId: category.id }),
    (result, category) => {
      if (result.kind !== 'ok') return showToast({ tone: 'error', message: t('staffShop.categories.inUse') });
      const action = { label: t('common.actions.undo'), onPress: () => void restoration.submit(category) };
      showToast({ message: t('staffShop.categories.deleted'), action });
    },
  );
}
