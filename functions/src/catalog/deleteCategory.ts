import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

export function deleteCategory({
  request: { categoryId },
  dependencies: { database },
}: OperationContext<'deleteCategory'>): Promise<OperationResult<'deleteCategory'>> {
  return database.firestore.runTransaction(async (transaction) => {
    const products = await transaction.get(database.products.where('categoryId', '==', categoryId).limit(1));
    if (!products.empty) return { kind: 'categoryInUse' };
    transaction.delete(database.categories.doc(categoryId));
    return { kind: 'ok' };
  });
}
