import {
  formatSenAsDecimal,
  type Locale,
  type LocalizedText,
  type ProductFields,
  type Unit,
  type VolumeBreak,
} from '@petik/domain';

import type { Form } from '../ui';

/** The typed text of each field. Prices are in ringgit. */
export type ProductFormValues = {
  names: Record<Locale, string>;
  categoryId: string;
  supplierId: string;
  unit: Unit;
  retailPrice: string;
  stockQty: string;
  qtyStep: string;
  lowStockQty: string;
  wholesalePrice: string;
  wholesaleMinQty: string;
  volumeBreaks: { price: string; minQty: string }[];
  descriptions: Record<Locale, string>;
  aliases: string;
  imageUrls: string[];
};

export type ProductForm = Form<ProductFormValues>;

export function fillLocalizedText(text: LocalizedText = {}): Record<Locale, string> {
  return { en: '', zh: '', ms: '', ...text };
}

export function formatVolumeBreaks(volumeBreaks: VolumeBreak[]): ProductFormValues['volumeBreaks'] {
  return volumeBreaks.map(({ priceSen, minQty }) => ({
    price: formatSenAsDecimal(priceSen),
    minQty: String(minQty),
  }));
}

export function createProductFormValues(product: Partial<ProductFields>): ProductFormValues {
  const formatPrice = (priceSen?: number | null) => (priceSen ? formatSenAsDecimal(priceSen) : '');
  return {
    names: fillLocalizedText(product.names),
    categoryId: product.categoryId ?? '',
    supplierId: product.supplierId ?? '',
    unit: product.unit ?? 'kg',
    retailPrice: formatPrice(product.retailPriceSen),
    stockQty: String(product.stockQty ?? ''),
    qtyStep: String(product.qtyStep ?? 1),
    lowStockQty: String(product.lowStockQty ?? ''),
    wholesalePrice: formatPrice(product.wholesalePriceSen),
    wholesaleMinQty: String(product.wholesaleMinQty ?? ''),
    volumeBreaks: formatVolumeBreaks(product.volumeBreaks ?? []),
    descriptions: fillLocalizedText(product.descriptions),
    aliases: product.aliases?.join(', ') ?? '',
    imageUrls: product.imageUrls ?? [],
  };
}
