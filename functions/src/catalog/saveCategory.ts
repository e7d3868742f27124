import { MAX_CATEGORY_COUNT, type OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

/** Updates a category, or adds it after the others. */
export function saveCategory({
  request: { categoryId, fields },
  dependencies: { database },
}: OperationContext<'saveCategory'>): Promise<OperationResult<'saveCategory'>> {
  return database.firestore.runTransaction(async (transaction) => {
    const categories = (await transaction.get(database.categories)).docs.map((snapshot) => snapshot.data());
    const currentCategory = categories.find(({ id }) => id === categoryId);
    if (!currentCategory && categories.length >= MAX_CATEGORY_COUNT) return { kind: 'tooManyCategories' };

    const nextSortOrder = Math.max(-1, ...categories.map((category) => category.sortOrder)) + 1;
    const sortOrder = currentCategory?.sortOrder ?? nextSortOrder;
    transaction.set(database.categories.doc(categoryId), { id: categoryId, ...fields, sortOrder });
    return { kind: 'ok' };
  });
}
