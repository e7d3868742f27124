import {
  cartLineSchema,
  categorySchema,
  productSchema,
  shopSettingsSchema,
  userSchema,
  type CartLine,
  type Category,
  type ShopSettings,
  type User,
} from '@petik/domain';
import { z } from 'zod';

import type { KeyValueStorage } from '../../services/types';
import { buyerStateSchema, type BuyerState } from '../buyerSlice';
import { selectProducts } from '../catalogSelectors';
import type { ProductSnapshot } from '../catalogSlice';
import type { RootState } from '../createStore';
import { PERSISTED_VALUE_PREFIX } from '../persistedValues';
import { getUserKey, readEntry } from './storageFormat';

/** Each part is stored and validated separately, so damage to one leaves the others usable. */
export type StoredUserData = {
  profile?: User;
  cartLines?: CartLine[];
  buyer?: BuyerState;
  productSnapshot?: ProductSnapshot;
  categories?: Category[];
  shopSettings?: ShopSettings;
  persistedValues?: Record<string, unknown>;
};

/** Android cannot read an entry above about 2 MB, and a product takes about 1 kB. */
const PRODUCTS_PER_CHUNK = 200;

const productManifestSchema = z.object({ chunkCount: z.int().min(0).max(1000), updatedAt: z.number() });

/** A damaged line is dropped without the rest of the cart. */
const storedCartSchema = z
  .array(cartLineSchema.nullable().catch(null))
  .transform((lines) => lines.filter((line) => line !== null));

export const isProductKey = (key: string) => /:products(:\d+)?$/.test(key);

function listProductEntries(state: RootState): [name: string, data: unknown][] {
  const { updatedAt } = state.catalog;
  if (updatedAt === null) return [];

  const products = selectProducts(state);
  const chunkCount = Math.ceil(products.length / PRODUCTS_PER_CHUNK);
  const chunkEntries = Array.from({ length: chunkCount }, (_, index): [string, unknown] => [
    `products:${index}`,
    products.slice(index * PRODUCTS_PER_CHUNK, (index + 1) * PRODUCTS_PER_CHUNK),
  ]);
  return [...chunkEntries, ['products', { chunkCount, updatedAt }]];
}

export function listUserEntries(state: RootState, userId: string): [key: string, data: unknown][] {
  const entries: [name: string, data: unknown][] = [
    ['profile', state.session.profile],
    ['cart', state.cart.lines],
    ...Object.entries(state.persistedValues).map(([key, value]): [string, unknown] => [
      PERSISTED_VALUE_PREFIX + key,
      value,
    ]),
    ['buyer', state.buyer],
    ['categories', state.catalog.categories],
    ['shopSettings', state.catalog.shopSettings],
    ...listProductEntries(state),
  ];
  return entries.map(([name, data]) => [getUserKey(userId, name), data]);
}

export async function readUserData(storage: KeyValueStorage, userId: string): Promise<StoredUserData> {
  const readUserEntry = <Data>(name: string, schema: z.ZodType<Data>) =>
    readEntry(storage, getUserKey(userId, name), schema);

  /** A partial catalog would report the missing products as hidden, so one damaged chunk discards them all. */
  async function readProductSnapshot(): Promise<ProductSnapshot | undefined> {
    const manifest = await readUserEntry('products', productManifestSchema);
    if (!manifest) return undefined;
    const chunkSchema = z.array(productSchema);
    const chunks = await Promise.all(
      Array.from({ length: manifest.chunkCount }, (_, index) =>
        readUserEntry(`products:${index}`, chunkSchema),
      ),
    );
    return chunks.every((chunk) => chunk !== undefined)
      ? { products: chunks.flat(), updatedAt: manifest.updatedAt }
      : undefined;
  }

  /** Each value is validated by its own definition when it is selected. */
  async function readPersistedValues(): Promise<Record<string, unknown>> {
    const keyPrefix = getUserKey(userId, PERSISTED_VALUE_PREFIX);
    const keys = (await storage.getAllKeys().catch(() => [])).filter((key) => key.startsWith(keyPrefix));
    const entries = keys.map(async (key) => [
      key.slice(keyPrefix.length),
      await readEntry(storage, key, z.unknown()),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  }

  const [profile, cartLines, buyer, productSnapshot, categories, shopSettings, persistedValues] =
    await Promise.all([
      readUserEntry('profile', userSchema),
      readUserEntry('cart', storedCartSchema),
      readUserEntry('buyer', buyerStateSchema),
      readProductSnapshot(),
      readUserEntry('categories', z.array(categorySchema)),
      readUserEntry('shopSettings', shopSettingsSchema),
      readPersistedValues(),
    ]);
  return { profile, cartLines, buyer, productSnapshot, categories, shopSettings, persistedValues };
}
