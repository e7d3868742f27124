import type { Product, User } from '@petik/domain';
import { buildCategory, buildShopSettings } from '@petik/domain/testing';
import { buyerSlice } from '../../mobile/src/store/buyerSlice';
import { getUserKey, serializeEntry } from '../../mobile/src/store/persistence/storageFormat';

/** Returns the storage entries from which the app starts offline with `products`. */
export function createStoredCatalog(profile: User, products: Product[]): Record<string, string> {
  const categoryIds = [...new Set(products.map(({ categoryId }) => categoryId))];
  const dataByName = {
    profile,
    buyer: {
      ...buyerSlice.getInitialState(),
      isBusinessProfileLoaded: true,
      contractPriceSenByProductId: {},
      addresses: [],
    },
    categories: categoryIds.map((id, sortOrder) => buildCategory({ id, sortOrder, names: { en: id } })),
    shopSettings: buildShopSettings(),
    products: { chunkCount: 1, updatedAt: Date.now() },
    'products:0': products,
  };
  return Object.fromEntries(
    Object.entries(dataByName).map(([name, data]) => [getUserKey(profile.id, name), serializeEntry(data)]),
  );
}
