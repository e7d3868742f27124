import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

/** Categories that `categoryIds` omits, such as one just added on another phone, follow in their current order. */
export function reorderCategories({
  request: { categoryIds },
  dependencies: { database },
}: OperationContext<'reorderCategories'>): Promise<OperationResult<'reorderCategories'>> {
  return database.firestore.runTransaction(async (transaction) => {
    const currentIds = (await transaction.get(database.categories.orderBy('sortOrder'))).docs.map(
      ({ id }) => id,
    );
    const orderedIds = [...new Set([...categoryIds, ...currentIds])].filter((id) => currentIds.includes(id));
    orderedIds.forEach((id, sortOrder) => transaction.update(database.categories.doc(id), { sortOrder }));
    return { kind: 'ok' };
  });
}
