import type { Product, Supplier } from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';

/** Reading in `transaction` keeps a concurrent suspension or category deletion from missing the product. */
export async function readProductReferences(
  transaction: Transaction,
  database: Database,
  { categoryId, supplierId }: Pick<Product, 'categoryId' | 'supplierId'>,
): Promise<{ kind: 'ok'; supplier: Supplier } | { kind: 'categoryNotFound' } | { kind: 'supplierNotFound' }> {
  const [categorySnapshot, supplierSnapshot] = await Promise.all([
    transaction.get(database.categories.doc(categoryId)),
    transaction.get(database.suppliers.doc(supplierId)),
  ]);
  if (!categorySnapshot.exists) return { kind: 'categoryNotFound' };
  const supplier = supplierSnapshot.data();
  return supplier ? { kind: 'ok', supplier } : { kind: 'supplierNotFound' };
}
