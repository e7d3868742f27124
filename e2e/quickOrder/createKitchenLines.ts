import { randomInt } from 'node:crypto';

import type { Product, Unit } from '@petik/domain';

import { readSeedProductRows } from '../../dev/seed/readSeedProducts';
import { database, type TestData } from '../support';

export interface KitchenLine {
  product: Product;
  qty: number;
  /** The line as a buyer would write it in a chat. */
  text: string;
}

const LINE_COUNT = 25;

const WRITTEN_AMOUNTS = [
  {
    locale: 'ms',
    qty: 10,
    textByUnit: { kg: '10kg', g500: 'lima kilo', bunch: '10 ikat', piece: '10 biji', box: '10 kotak' },
  },
  {
    locale: 'zh',
    qty: 2,
    textByUnit: { kg: '两公斤', g500: '一公斤', bunch: '两把', piece: '2条', box: '两盒' },
  },
  {
    locale: 'en',
    qty: 3,
    textByUnit: { kg: '3 kg', g500: '1500g', bunch: 'x3', piece: '3 pcs', box: '3 boxes' },
  },
] as const satisfies { locale: string; qty: number; textByUnit: Record<Unit, string> }[];

/** Creates 25 products named after the seed's. A brand word of letters only keeps the names unique and parseable. */
export async function createKitchenLines(data: TestData): Promise<KitchenLine[]> {
  const brand = String.fromCharCode(...Array.from({ length: 8 }, () => randomInt(97, 123)));
  const rows = readSeedProductRows()
    .filter((_, index) => index % 2 === 0)
    .slice(0, LINE_COUNT);

  const template = await data.createProduct();
  const lines = rows.map((row, index) => {
    const names = {
      en: `${row.names.en} ${brand}`,
      ms: `${row.names.ms} ${brand}`,
      zh: `${brand} ${row.names.zh}`,
    };
    const product = { ...template, id: `${template.id}-${row.slug}`, names, unit: row.unit };
    const { locale, qty, textByUnit } = WRITTEN_AMOUNTS[index % WRITTEN_AMOUNTS.length] ?? WRITTEN_AMOUNTS[0];
    return { product, qty, text: `${index + 1}. ${names[locale]} ${textByUnit[row.unit]}` };
  });

  // Batches, because the emulator updates every open catalog listener after each commit.
  const creation = database.firestore.batch();
  const deletion = database.firestore.batch();
  for (const { product } of lines) {
    creation.create(database.products.doc(product.id), product);
    deletion.delete(database.products.doc(product.id));
  }
  data.addCleanup(() => deletion.commit());
  await creation.commit();
  return lines;
}
