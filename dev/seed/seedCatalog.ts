import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getMalaysiaDate } from '@petik/domain';

import type { Dependencies } from '../../functions/src/core/dependencies';
import { storeImage } from '../../functions/src/images/storeImage';
import { readSeedCategoryRows, SEED_DATA_DIRECTORY } from './readSeedProducts';
import { buildSeedPriceHistory } from './seedPriceHistory';
import { buildSeedProducts } from './seedProducts';
import { SEED_SUPPLIERS } from './seedSuppliers';

export async function seedCatalog({ database, getNowMs }: Dependencies): Promise<void> {
  async function storeSeedImage(relativePath: string): Promise<string> {
    return storeImage(database, await readFile(path.join(SEED_DATA_DIRECTORY, relativePath)));
  }

  const batch = database.firestore.batch();
  for (const supplier of SEED_SUPPLIERS) batch.set(database.suppliers.doc(supplier.id), supplier);

  const categoryTasks = readSeedCategoryRows().map(async ({ id, names, cutout }, sortOrder) => {
    const imageUrl = await storeSeedImage(`cutouts/${cutout}.webp`);
    batch.set(database.categories.doc(id), { id, names, sortOrder, imageUrl });
  });
  const productTasks = (await buildSeedProducts(getNowMs())).map(async (product) => {
    const imageUrls = await Promise.all(
      [1, 2].map((imageNumber) => storeSeedImage(`images/${product.id}-${imageNumber}.webp`)),
    );
    batch.set(database.products.doc(product.id), { ...product, imageUrls });
    for (const entry of buildSeedPriceHistory(product, getMalaysiaDate(getNowMs()))) {
      batch.set(database.getPriceHistory(product.id).doc(entry.date), entry);
    }
  });

  await Promise.all([...categoryTasks, ...productTasks]);
  await batch.commit();
}
