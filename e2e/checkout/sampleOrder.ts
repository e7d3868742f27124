import { calculateLinePrice, type OrderLine, type Product } from '@petik/domain';
import { buildOrderLine } from '@petik/domain/testing';

import type { TestData } from '../support';

type Sample = { product: Product; qty: number };

/** Three pictured products that come to RM 117.00 for an approved business. */
export function createSampleProducts(data: TestData): Promise<[Sample, Sample, Sample]> {
  async function createSample(
    productId: string,
    qty: number,
    retailPriceSen: number,
    wholesalePriceSen: number,
  ) {
    const terms = { retailPriceSen, wholesalePriceSen, wholesaleMinQty: 10, volumeBreaks: [] };
    return { product: await data.copyProduct(productId, { ...terms, qtyStep: 1, stockQty: 40 }), qty };
  }

  return Promise.all([
    createSample('tomato', 10, 580, 460),
    createSample('carrot', 9, 400, 320),
    createSample('red-chilli', 2, 1750, 1420),
  ]);
}

export function createSampleLines(samples: Sample[]): OrderLine[] {
  return samples.map(({ product, qty }) =>
    buildOrderLine({
      productId: product.id,
      nameSnapshot: product.names,
      imageUrl: product.imageUrls[0] ?? null,
      unit: product.unit,
      retailPriceSen: product.retailPriceSen,
      qty,
      ...calculateLinePrice({ product, qty, isApprovedBusiness: true }),
    }),
  );
}
