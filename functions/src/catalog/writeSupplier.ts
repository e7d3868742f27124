import { createFieldEdit, deriveSupplierFields, type Supplier } from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';

/** Writes `supplier` and the fields that its products derive from it, so that all change in one commit. */
export async function writeSupplier(
  transaction: Transaction,
  database: Database,
  { supplier, nowMs }: { supplier: Supplier; nowMs: number },
): Promise<void> {
  const productSnapshots = await transaction.get(database.products.where('supplierId', '==', supplier.id));
  transaction.set(database.suppliers.doc(supplier.id), supplier);
  for (const snapshot of productSnapshots.docs) {
    const product = snapshot.data();
    const { values } = createFieldEdit(product, deriveSupplierFields(product, supplier));
    if (Object.keys(values).length > 0) transaction.update(snapshot.ref, { ...values, updatedAt: nowMs });
  }
}
