import { applyProductEdit, deriveSupplierFields, type SaveProductResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { generateAliases } from '../search/generateAliases';
import { readProductReferences } from './readProductReferences';
import { writeProduct } from './writeProduct';

export function updateProduct({
  request: { productId, edit },
  dependencies: { database, getNowMs },
}: OperationContext<'updateProduct'>): Promise<SaveProductResult> {
  return database.firestore.runTransaction(async (transaction) => {
    const currentProduct = (await transaction.get(database.products.doc(productId))).data();
    if (!currentProduct) return { kind: 'productNotFound' };

    const editResult = applyProductEdit(currentProduct, edit, getNowMs());
    if (editResult.kind === 'conflict') return { kind: 'conflict', currentProduct };
    if (editResult.kind !== 'ok') return editResult;
    const { product } = editResult;

    const references = await readProductReferences(transaction, database, product);
    if (references.kind !== 'ok') return references;

    const isRenamed = 'names' in edit.values || 'aliases' in edit.values;
    writeProduct(transaction, database, {
      previousProduct: currentProduct,
      product: {
        ...product,
        ...deriveSupplierFields(product, references.supplier),
        generatedAliases: isRenamed ? await generateAliases(product) : product.generatedAliases,
      },
    });
    return { kind: 'ok' };
  });
}
