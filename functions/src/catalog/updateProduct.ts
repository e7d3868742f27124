import {
  applyProductEdit,
  deriveSupplierFields,
  omitAppliedValues,
  type ProductFields,
  type SaveProductResult,
} from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { readDocuments } from '../orders/orderTransaction';
import { generateAliases } from '../search/generateAliases';
import { buildEditReceipt, getEditReceiptRef } from './productEditReceipts';
import { readProductReferences } from './readProductReferences';
import { writeProduct } from './writeProduct';

export function updateProduct({
  request,
  dependencies: { database, getNowMs },
}: OperationContext<'updateProduct'>): Promise<SaveProductResult> {
  const productRef = database.products.doc(request.productId);
  const receiptRef = getEditReceiptRef(database, request.productId, request.requestId);

  return database.firestore.runTransaction(async (transaction) => {
    const getData = await readDocuments(transaction, [productRef, receiptRef]);
    const currentProduct = getData(productRef);
    if (!currentProduct) return { kind: 'productNotFound' };

    const appliedValues = getData(receiptRef)?.appliedValues ?? {};
    const edit = omitAppliedValues<ProductFields>(request.edit, appliedValues);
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
    transaction.set(receiptRef, buildEditReceipt({ ...appliedValues, ...edit.values }, product.updatedAt));
    return { kind: 'ok' };
  });
}
