import type { OperationResult, Supplier } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { writeSupplier } from './writeSupplier';

/** Updates a supplier, or adds it as `pending`. */
export function saveSupplier({
  request: { supplierId, fields },
  dependencies: { database, getNowMs },
}: OperationContext<'saveSupplier'>): Promise<OperationResult<'saveSupplier'>> {
  return database.firestore.runTransaction(async (transaction) => {
    const currentSupplier = (await transaction.get(database.suppliers.doc(supplierId))).data();
    const supplier: Supplier = {
      id: supplierId,
      vettingStatus: 'pending',
      vettedAt: null,
      ...currentSupplier,
      ...fields,
    };
    await writeSupplier(transaction, database, { supplier, nowMs: getNowMs() });
    return { kind: 'ok' };
  });
}
