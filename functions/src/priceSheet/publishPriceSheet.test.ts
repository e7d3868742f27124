import {
  MAX_PRICE_SHEET_ROW_COUNT,
  type PriceSheetChange,
  publicationPageSchema,
  publicationSchema,
} from '@petik/domain';
import { buildProduct, TEST_NOW_MS } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';
import { getPublicationPages, getPublicationRef } from './publications';

function buildChange(overrides: Partial<PriceSheetChange> = {}): PriceSheetChange {
  return {
    productId: 'bayam',
    values: { retailPriceSen: 400 },
    replacedValues: { retailPriceSen: 350 },
    deliveredQty: null,
    isLargeMoveConfirmed: false,
    ...overrides,
  };
}

const DELIVERY = buildChange({ values: {}, replacedValues: {}, deliveredQty: 20 });

async function setUpBackend() {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff', name: 'Test Staff' });
  await backend.addProduct({ id: 'bayam', retailPriceSen: 350, wholesalePriceSen: 280, stockQty: 40 });

  function publishChanges(changes: PriceSheetChange[], requestId = 'request-1') {
    return backend.callFunction('publishPriceSheet', { requestId, changes }, staff);
  }
  return { ...backend, staff, publishChanges };
}

describe('publishPriceSheet', () => {
  it('updates the product and its price history', async () => {
    const { publishChanges, getProduct, database } = await setUpBackend();

    expect(await publishChanges([buildChange()])).toEqual({ kind: 'ok' });

    expect(await getProduct()).toMatchObject({ retailPriceSen: 400, wholesalePriceSen: 280, stockQty: 40 });
    const historyEntry = await database.getPriceHistory('bayam').doc('2027-01-11').get();
    expect(historyEntry.data()).toMatchObject({ retailPriceSen: 400 });
  });

  it('leaves every other field of the product as it was', async () => {
    const { publishChanges, addProduct, getProduct } = await setUpBackend();
    const product = await addProduct({
      descriptions: { en: 'Tender' },
      aliases: ['yin choy'],
      restockedAt: 1,
      hasOrders: true,
    });

    await publishChanges([buildChange()]);

    expect(await getProduct()).toEqual({ ...product, retailPriceSen: 400 });
  });

  it('records who published, with the old and new values', async () => {
    const { publishChanges, database, staff } = await setUpBackend();

    await publishChanges([buildChange({ deliveredQty: 20 })]);

    const publication = await getPublicationRef(database, 'request-1').get();
    expect(publicationSchema.parse(publication.data())).toEqual({
      id: 'request-1',
      publishedAt: TEST_NOW_MS,
      publishedByUserId: staff.uid,
      publishedByName: 'Test Staff',
      productCount: 1,
      priceChangeCount: 1,
      stockChangeCount: 1,
    });
    const page = await getPublicationPages(database, 'request-1').doc('0').get();
    expect(publicationPageSchema.parse(page.data()).lines).toMatchObject([
      { oldValues: { retailPriceSen: 350, stockQty: 40 }, newValues: { retailPriceSen: 400, stockQty: 60 } },
    ]);
  });

  it('writes nothing when any change is rejected, and reports every rejected change', async () => {
    const { publishChanges, addProduct, getProduct, database } = await setUpBackend();
    await addProduct({ id: 'stale', retailPriceSen: 380 });
    await addProduct({ id: 'tiers' });

    const result = await publishChanges([
      buildChange(),
      buildChange({ productId: 'stale' }),
      buildChange({ productId: 'tiers', values: { retailPriceSen: 250 } }),
      buildChange({ productId: 'missing' }),
    ]);

    expect(result).toEqual({
      kind: 'changesRejected',
      rejectedChanges: [
        { productId: 'stale', problem: { kind: 'conflict', fields: ['retailPriceSen'] } },
        { productId: 'tiers', problem: { kind: 'invalidTerms', problem: 'wholesaleAboveRetail' } },
        { productId: 'missing', problem: { kind: 'productNotFound' } },
      ],
    });
    expect(await getProduct()).toMatchObject({ retailPriceSen: 350 });
    expect((await getPublicationRef(database, 'request-1').get()).exists).toBe(false);
  });

  it('publishes a move of more than 50% only when it is confirmed', async () => {
    const { publishChanges, getProduct } = await setUpBackend();
    const change = buildChange({ values: { retailPriceSen: 3500 } });

    expect(await publishChanges([change])).toMatchObject({
      rejectedChanges: [{ problem: { kind: 'unconfirmedLargeMove' } }],
    });
    expect(await publishChanges([{ ...change, isLargeMoveConfirmed: true }])).toEqual({ kind: 'ok' });
    expect(await getProduct()).toMatchObject({ retailPriceSen: 3500 });
  });

  it('keeps a stock and a reservation that changed after the price was typed', async () => {
    const { publishChanges, getProduct, database } = await setUpBackend();
    await database.products.doc('bayam').update({ stockQty: 30, reservedQty: 5 });

    await publishChanges([buildChange()]);

    expect(await getProduct()).toMatchObject({ retailPriceSen: 400, stockQty: 30, reservedQty: 5 });
  });

  it('adds a delivery once when the request is repeated', async () => {
    const { publishChanges, getProduct } = await setUpBackend();
    await publishChanges([DELIVERY]);

    const result = await publishChanges([DELIVERY]);

    expect(result).toMatchObject({
      kind: 'alreadyPublished',
      lines: [{ productId: 'bayam', deliveredQty: 20 }],
    });
    expect(await getProduct()).toMatchObject({ stockQty: 60, restockedAt: TEST_NOW_MS });
  });

  it('adds a delivery once when two copies of the request race', async () => {
    const { publishChanges, getProduct } = await setUpBackend();

    const results = await Promise.all([publishChanges([DELIVERY]), publishChanges([DELIVERY])]);

    expect(results.map(({ kind }) => kind).sort()).toEqual(['alreadyPublished', 'ok']);
    expect(await getProduct()).toMatchObject({ stockQty: 60 });
  });

  it.each([
    { description: 'two changes of one product', changes: [DELIVERY, DELIVERY] },
    { description: 'a value without its replaced value', changes: [buildChange({ replacedValues: {} })] },
    { description: 'a zero price', changes: [buildChange({ values: { retailPriceSen: 0 } })] },
    {
      description: 'a count together with a delivery',
      changes: [{ ...DELIVERY, values: { stockQty: 5 }, replacedValues: { stockQty: 40 } }],
    },
  ])('refuses $description', async ({ changes }) => {
    const { publishChanges } = await setUpBackend();

    expect(await publishChanges(changes)).toMatchObject({ kind: 'invalidRequest' });
  });

  it('publishes the maximum of 5,000 products', { timeout: 120_000 }, async () => {
    const { publishChanges, getProduct, database } = await setUpBackend();
    const productIds = Array.from({ length: MAX_PRICE_SHEET_ROW_COUNT }, (_, index) => `product-${index}`);
    const batch = database.firestore.batch();
    for (const id of productIds) batch.set(database.products.doc(id), buildProduct({ id }));
    await batch.commit();

    const result = await publishChanges(productIds.map((productId) => buildChange({ productId })));

    expect(result).toEqual({ kind: 'ok' });
    expect(await getProduct('product-4999')).toMatchObject({ retailPriceSen: 400 });
    const pages = await getPublicationPages(database, 'request-1').get();
    expect(pages.docs.flatMap((page) => page.data().lines)).toHaveLength(MAX_PRICE_SHEET_ROW_COUNT);
  });
});
