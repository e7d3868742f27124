import type { Locale } from '@petik/domain';

/** The export's header row. The import recognizes all of it. */
export const SHEET_HEADERS = {
  productId: { en: 'ID', zh: '编号', ms: 'ID' },
  productName: { en: 'Product', zh: '商品', ms: 'Produk' },
  unit: { en: 'Unit', zh: '单位', ms: 'Unit' },
  retailPriceSen: { en: 'Retail price (RM)', zh: '零售价 (RM)', ms: 'Harga runcit (RM)' },
  wholesalePriceSen: { en: 'Wholesale price (RM)', zh: '批发价 (RM)', ms: 'Harga borong (RM)' },
  currentStock: { en: 'Current stock', zh: '当前库存', ms: 'Stok semasa' },
  stockQty: { en: 'New stock', zh: '新库存', ms: 'Stok baharu' },
} satisfies Record<string, Record<Locale, string>>;

export type ColumnKind = keyof typeof SHEET_HEADERS;

/** Other headers that the import accepts, separated by `|`. */
export const HEADER_SYNONYMS: Record<ColumnKind, string> = {
  productId:
    'product id|item id|sku|code|product code|item code|slug|id produk|kod|kod produk|商品编号|产品编号|商品ID|产品ID|編號|代码',
  productName:
    'name|product name|item|item name|vegetable|english name|chinese name|malay name|nama|nama produk|barang|nama barang|sayur|nama sayur|产品|名称|品名|商品名称|产品名称|菜名|蔬菜|產品|名稱|商品名稱|產品名稱',
  unit: 'uom|單位',
  retailPriceSen:
    'retail|price|new price|new retail price|unit price|selling price|runcit|harga|harga baharu|harga baru|harga jual|零售|零售价格|价格|价钱|售价|单价|零售價|價格|售價|單價',
  wholesalePriceSen: 'wholesale|new wholesale price|borong|批发|批发价格|批發|批發價',
  currentStock: 'old stock|stok sekarang|stok lama|现有库存|目前库存|现库存|當前庫存|現有庫存',
  stockQty:
    'stock|stock qty|stock quantity|stock count|qty|quantity|stok|stok baru|kuantiti|kuantiti stok|库存|库存量|库存数量|存货|数量|庫存|新庫存|數量',
};
