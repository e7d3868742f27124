import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { writeSupplier } from './writeSupplier';

export function setSupplierStatus({
  request: { supplierId, vettingStatus },
  dependencies: { database, getNowMs },
}: OperationContext<'setSupplierStatus'>): Promise<OperationResult<'setSupplierStatus'>> {
  return database.firestore.runTransaction(async (transaction) => {
    const currentSupplier = (await transaction.get(database.suppliers.doc(supplierId))).data();
    if (!currentSupplier) return { kind: 'supplierNotFound' };
    if (currentSupplier.vettingStatus === vettingStatus) return { kind: 'ok' };

    const nowMs = getNowMs();
    const supplier = {
      ...currentSupplier,
      vettingStatus,
      vettedAt: vettingStatus === 'pending' ? null : nowMs,
    };
    await writeSupplier(transaction, database, { supplier, nowMs });
    return { kind: 'ok' };
  });
}
