import { deriveSupplierFields, type OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

/** Archives or restores a product. */
export function setProductActive({
  request: { productId, active },
  dependencies: { database, getNowMs },
}: OperationContext<'setProductActive'>): Promise<OperationResult<'setProductActive'>> {
  const productRef = database.products.doc(productId);

  return database.firestore.runTransaction(async (transaction) => {
    const product = (await transaction.get(productRef)).data();
    if (!product) return { kind: 'productNotFound' };
    const supplier = (await transaction.get(database.suppliers.doc(product.supplierId))).data();
    if (!supplier) return { kind: 'supplierNotFound' };

    transaction.update(productRef, {
      active,
      ...deriveSupplierFields({ active }, supplier),
      updatedAt: getNowMs(),
    });
    return { kind: 'ok' };
  });
}
