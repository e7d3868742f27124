import {
  createFieldEdit,
  deriveSupplierFields,
  listEditedFields,
  type Product,
  type SaveProductResult,
  validatePriceTerms,
} from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { generateAliases } from '../search/generateAliases';
import { readProductReferences } from './readProductReferences';
import { writeProduct } from './writeProduct';

export async function createProduct({
  request: { productId, fields },
  dependencies: { database, getNowMs },
}: OperationContext<'createProduct'>): Promise<SaveProductResult> {
  const problem = validatePriceTerms(fields);
  if (problem) return { kind: 'invalidTerms', problem };
  const generatedAliases = await generateAliases(fields);

  return database.firestore.runTransaction(async (transaction) => {
    const currentProduct = (await transaction.get(database.products.doc(productId))).data();
    if (currentProduct) {
      const isRepeatedRequest = listEditedFields(createFieldEdit(currentProduct, fields)).length === 0;
      return isRepeatedRequest ? { kind: 'ok' } : { kind: 'conflict', currentProduct };
    }
    const references = await readProductReferences(transaction, database, fields);
    if (references.kind !== 'ok') return references;

    const nowMs = getNowMs();
    const product: Product = {
      id: productId,
      ...fields,
      ...deriveSupplierFields({ active: true }, references.supplier),
      generatedAliases,
      reservedQty: 0,
      active: true,
      hasOrders: false,
      restockedAt: fields.stockQty > 0 ? nowMs : null,
      updatedAt: nowMs,
    };
    writeProduct(transaction, database, { previousProduct: null, product });
    return { kind: 'ok' };
  });
}
