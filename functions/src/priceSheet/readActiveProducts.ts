import type { Product } from '@petik/domain';

import type { Database } from '../core/database';

/** The price sheet holds every product that is not archived, including those of suspended suppliers. */
export async function readActiveProducts(database: Database): Promise<Product[]> {
  const snapshot = await database.products.where('active', '==', true).get();
  return snapshot.docs.map((document) => document.data());
}
