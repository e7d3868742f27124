import { findContractPriceIssue, type OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

export function setContractPrice({
  request: { userId, productId, priceSen },
  dependencies: { database },
}: OperationContext<'setContractPrice'>): Promise<OperationResult<'setContractPrice'>> {
  return database.firestore.runTransaction<OperationResult<'setContractPrice'>>(async (transaction) => {
    const profileSnapshot = await transaction.get(database.businessProfiles.doc(userId));
    if (!profileSnapshot.exists) return { kind: 'businessNotFound' };

    const contractPriceRef = database.getContractPrices(userId).doc(productId);
    if (priceSen === null) {
      transaction.delete(contractPriceRef);
      return { kind: 'ok' };
    }

    // Read outside the transaction, so that no order waits on this product's lock.
    const product = (await database.products.doc(productId).get()).data();
    if (!product) return { kind: 'productNotFound' };
    const issue = findContractPriceIssue(product, priceSen);
    if (issue) return { kind: issue };

    transaction.set(contractPriceRef, { productId, priceSen });
    return { kind: 'ok' };
  });
}
