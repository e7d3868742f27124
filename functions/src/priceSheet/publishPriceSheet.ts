import {
  applyPriceSheetChange,
  countPublicationChanges,
  createPublicationLine,
  type OperationResult,
  type Product,
  type RejectedPriceSheetChange,
} from '@petik/domain';
import type { DocumentData } from 'firebase-admin/firestore';

import { writeProduct } from '../catalog/writeProduct';
import type { OperationContext } from '../core/createCallable';
import { getPublicationRef, readPublicationLines, writePublication } from './publications';

/**
 * The fields that a change checks, alters or records; `writeProduct` leaves all others as they are.
 * Decoding descriptions and aliases too would add about 50% to the read time.
 */
const READ_FIELDS: (keyof Product)[] = [
  'id',
  'names',
  'unit',
  'qtyStep',
  'retailPriceSen',
  'wholesalePriceSen',
  'wholesaleMinQty',
  'volumeBreaks',
  'stockQty',
  'restockedAt',
];

/** Applies every change or none. The publication's ID is `requestId`, so a repeated request writes nothing. */
export function publishPriceSheet({
  request: { requestId, changes },
  caller,
  dependencies: { database, getNowMs },
}: OperationContext<'publishPriceSheet'>): Promise<OperationResult<'publishPriceSheet'>> {
  return database.firestore.runTransaction(async (transaction) => {
    // One round trip reads the publication and all products.
    const [publicationSnapshot, ...productSnapshots] = await transaction.getAll<DocumentData, DocumentData>(
      getPublicationRef(database, requestId),
      ...changes.map(({ productId }) => database.products.doc(productId)),
      { fieldMask: READ_FIELDS },
    );
    if (publicationSnapshot?.exists) {
      return {
        kind: 'alreadyPublished',
        lines: await readPublicationLines(transaction, database, requestId),
      };
    }

    const nowMs = getNowMs();
    const updates: { previousProduct: Product; product: Product; deliveredQty: number | null }[] = [];
    const rejectedChanges: RejectedPriceSheetChange[] = [];
    for (const [index, change] of changes.entries()) {
      const { productId, deliveredQty } = change;
      const previousProduct = productSnapshots[index]?.data() as Product | undefined;
      if (!previousProduct) {
        rejectedChanges.push({ productId, problem: { kind: 'productNotFound' } });
        continue;
      }
      const result = applyPriceSheetChange(previousProduct, change, nowMs);
      if (result.kind === 'ok') updates.push({ previousProduct, product: result.product, deliveredQty });
      else rejectedChanges.push({ productId, problem: result });
    }
    if (rejectedChanges.length > 0) return { kind: 'changesRejected', rejectedChanges };

    for (const update of updates) writeProduct(transaction, database, update);
    const lines = updates.map(createPublicationLine);
    const publication = {
      id: requestId,
      publishedAt: nowMs,
      publishedByUserId: caller.uid,
      publishedByName: caller.user.name,
      ...countPublicationChanges(lines),
    };
    writePublication(transaction, database, { publication, lines });
    return { kind: 'ok' };
  });
}
