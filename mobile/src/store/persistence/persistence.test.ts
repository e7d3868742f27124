import type { Product } from '@petik/domain';
import { buildProduct } from '@petik/domain/testing';
import { z } from 'zod';

import { buildServerData, flushPendingWork, launchApp } from '../../testing/launchApp';
import {
  definePersistedValue,
  localeChosen,
  selectCartLines,
  selectCartSummary,
  selectCatalogStatus,
  selectLocale,
  selectProductIds,
  selectSessionStatus,
  setCartQty,
} from '..';
import { getUserKey, serializeEntry } from './storageFormat';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const buildProducts = (count: number) =>
  Array.from({ length: count }, (_, index) => buildProduct({ id: `product-${index}` }));

/** Signs in online and puts 2 of the first product in the cart. */
async function launchWithCart(products: Product[] = buildProducts(1)) {
  const app = await launchApp({ dataByPath: { ...buildServerData(), products } });
  await app.signIn();
  app.store.dispatch(setCartQty('product-0', 2));
  await flushPendingWork();
  return { ...app, storage: app.services.storage };
}

/** Launches again on the same storage, with neither Auth nor the server answering. */
async function relaunchOffline({ storage, stopApp }: Awaited<ReturnType<typeof launchWithCart>>) {
  await flushPendingWork();
  stopApp();
  const { store, services } = await launchApp({ storage });
  services.emitConnectivity(false);
  return store.getState();
}

it('restores the language, user, catalog and cart without the network', async () => {
  const app = await launchWithCart(buildProducts(450));
  app.store.dispatch(localeChosen('ms'));

  const state = await relaunchOffline(app);

  expect(selectLocale(state)).toBe('ms');
  expect(selectSessionStatus(state)).toBe('buyer');
  expect(selectCatalogStatus(state)).toBe('ready');
  expect(selectProductIds(state)).toHaveLength(450);
  expect(selectCartSummary(state).subtotalSen).toBe(700);
});

it.each([
  ['truncated JSON', '{"version":1,"data":[{"id"'],
  ['an empty entry', ''],
  ['another shape', serializeEntry([{ id: 7 }])],
  ['another version', JSON.stringify({ version: 99, data: [] })],
])('keeps the cart, unflagged, when a catalog chunk holds %s', async (_, damagedText) => {
  const app = await launchWithCart();
  await app.storage.setItem(getUserKey('test-user', 'products:0'), damagedText);

  const state = await relaunchOffline(app);

  expect(selectCatalogStatus(state)).toBe('offline');
  expect(selectCartSummary(state)).toMatchObject({ subtotalSen: 700, blockedLines: [] });
});

it('drops only the damaged line of a stored cart', async () => {
  const app = await launchWithCart();
  const lines = selectCartLines(app.store.getState());
  await app.storage.setItem(
    getUserKey('test-user', 'cart'),
    serializeEntry([{ productId: 'tomato', qty: -1 }, ...lines]),
  );

  expect(selectCartLines(await relaunchOffline(app))).toEqual(lines);
});

it('starts afresh when every entry is damaged', async () => {
  const app = await launchWithCart();
  await app.storage.multiSet((await app.storage.getAllKeys()).map((key) => [key, 'null']));
  app.stopApp();

  const { store, signIn } = await launchApp({ storage: app.storage, dataByPath: buildServerData() });
  await signIn();

  expect(selectCatalogStatus(store.getState())).toBe('ready');
});

it('rewrites only the chunk of a changed product', async () => {
  const products = buildProducts(450);
  const { services, storage } = await launchWithCart(products);
  const multiSet = jest.spyOn(storage, 'multiSet');

  services.database.setData('products', products.with(449, buildProduct({ id: 'product-449', stockQty: 1 })));
  await flushPendingWork();

  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).toEqual([getUserKey('test-user', 'products:2'), getUserKey('test-user', 'products')]);
});

it('reports a failed write, and repeats it with the next change', async () => {
  const app = await launchWithCart();
  jest.spyOn(app.storage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
  app.store.dispatch(setCartQty('product-0', 5));
  await flushPendingWork();
  expect(app.services.crashReporter.record).toHaveBeenCalledTimes(1);

  app.store.dispatch(localeChosen('zh'));

  expect(selectCartLines(await relaunchOffline(app))).toMatchObject([{ qty: 5 }]);
});

describe('definePersistedValue', () => {
  const searchesValue = definePersistedValue({
    key: 'searches',
    schema: z.array(z.string()),
    defaultValue: [],
  });

  it('restores a value', async () => {
    const app = await launchWithCart();
    app.store.dispatch(searchesValue.set(['sawi']));

    expect(searchesValue.select(await relaunchOffline(app))).toEqual(['sawi']);
  });

  it('has stored a value by the time that save resolves', async () => {
    const { store, storage } = await launchWithCart();

    await store.dispatch(searchesValue.save(['sawi']));

    expect(await storage.getItem(getUserKey('test-user', 'value:searches'))).toBe(serializeEntry(['sawi']));
  });

  it('gives defaultValue for a stored value that the schema rejects', async () => {
    const app = await launchWithCart();
    await app.storage.setItem(getUserKey('test-user', 'value:searches'), serializeEntry([42]));

    expect(searchesValue.select(await relaunchOffline(app))).toEqual([]);
  });
});
