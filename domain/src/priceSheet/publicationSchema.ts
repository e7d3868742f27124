import { z } from 'zod';

import { getPriceTerms, priceTermsSchema, type Product, unitSchema } from '../catalog/productSchema';
import { timestampSchema } from '../common/fieldSchemas';
import { localizedTextSchema } from '../common/locale';

export const PUBLICATIONS_PATH = 'priceSheetPublications';

/** A line takes at most about 1.3 kB, so a page stays far below Firestore's 1 MiB per document. */
export const PUBLICATION_PAGE_LINE_COUNT = 200;

const publicationValuesSchema = z.object({ ...priceTermsSchema.shape, stockQty: z.number() });

export const publicationLineSchema = z.object({
  productId: z.string(),
  names: localizedTextSchema,
  unit: unitSchema,
  oldValues: publicationValuesSchema,
  newValues: publicationValuesSchema,
  deliveredQty: z.number().nullable(),
});
export type PublicationLine = z.infer<typeof publicationLineSchema>;

/** `priceSheetPublications/{requestId}` */
export const publicationSchema = z.object({
  id: z.string(),
  publishedAt: timestampSchema,
  publishedByUserId: z.string(),
  publishedByName: z.string(),
  productCount: z.number(),
  priceChangeCount: z.number(),
  stockChangeCount: z.number(),
});
export type Publication = z.infer<typeof publicationSchema>;

/** `priceSheetPublications/{requestId}/pages/{pageIndex}` */
export const publicationPageSchema = z.object({
  id: z.string(),
  pageIndex: z.number(),
  lines: z.array(publicationLineSchema),
});
export type PublicationPage = z.infer<typeof publicationPageSchema>;

export function getPublicationPagesPath(publicationId: string): string {
  return `${PUBLICATIONS_PATH}/${publicationId}/pages`;
}

export function createPublicationLine(input: {
  previousProduct: Product;
  product: Product;
  deliveredQty: number | null;
}): PublicationLine {
  const { previousProduct, product, deliveredQty } = input;
  return {
    productId: product.id,
    names: product.names,
    unit: product.unit,
    oldValues: { ...getPriceTerms(previousProduct), stockQty: previousProduct.stockQty },
    newValues: { ...getPriceTerms(product), stockQty: product.stockQty },
    deliveredQty,
  };
}

export function countPublicationChanges(
  lines: PublicationLine[],
): Pick<Publication, 'productCount' | 'priceChangeCount' | 'stockChangeCount'> {
  const priceLines = lines.filter(
    ({ oldValues, newValues }) =>
      oldValues.retailPriceSen !== newValues.retailPriceSen ||
      oldValues.wholesalePriceSen !== newValues.wholesalePriceSen,
  );
  const stockLines = lines.filter(({ oldValues, newValues }) => oldValues.stockQty !== newValues.stockQty);
  return {
    productCount: lines.length,
    priceChangeCount: priceLines.length,
    stockChangeCount: stockLines.length,
  };
}
