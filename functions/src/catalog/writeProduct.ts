import { isDeepStrictEqual } from 'node:util';

import { createFieldEdit, getMalaysiaDate, getPriceTerms, type Product } from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';

/**
 * Writes the changed fields of `product`, and its price history entry when the terms differ from those of `previousProduct`,
 * which is the document as `transaction` read it, or null for a new product.
 */
export function writeProduct(
  transaction: Transaction,
  database: Database,
  { previousProduct, product }: { previousProduct: Product | null; product: Product },
): void {
  const productRef = database.products.doc(product.id);
  if (previousProduct)
    transaction.update(productRef, {
      ...createFieldEdit(previousProduct, product).values,
      updatedAt: product.updatedAt,
    });
  else transaction.create(productRef, product);

  const priceTerms = getPriceTerms(product);
  if (previousProduct && isDeepStrictEqual(getPriceTerms(previousProduct), priceTerms)) return;
  const date = getMalaysiaDate(product.updatedAt);
  transaction.set(database.getPriceHistory(product.id).doc(date), { date, ...priceTerms });
}
