import {
  getMalaysiaDate,
  getStockLevel,
  type Category,
  type Locale,
  type Product,
  getLocalizedText,
} from '@petik/domain';

/** What a grid is arranged from. The products are as they were on arrival; cards select the live values. */
export interface ProductListing {
  products: Product[];
  /** Products that arrived after the listing was taken, in order of arrival. */
  addedProducts: Product[];
}

export function appendNewProducts(listing: ProductListing, currentProducts: Product[]): ProductListing {
  const listedIds = new Set([...listing.products, ...listing.addedProducts].map(({ id }) => id));
  const newProducts = currentProducts.filter(({ id }) => !listedIds.has(id));
  return newProducts.length === 0
    ? listing
    : { ...listing, addedProducts: [...listing.addedProducts, ...newProducts] };
}

export function isSoldOut(product: Product): boolean {
  return getStockLevel(product) === 'out';
}

export function moveSoldOutLast(products: Product[]): Product[] {
  return [...products.filter((product) => !isSoldOut(product)), ...products.filter(isSoldOut)];
}

export function sortByName(products: Product[], locale: Locale): Product[] {
  const collator = new Intl.Collator(locale);
  return [...products].sort((left, right) =>
    collator.compare(getLocalizedText(left.names, locale), getLocalizedText(right.names, locale)),
  );
}

/** Lists the products in stock that were restocked on `date`, latest first. */
export function listRestockedProducts(products: Product[], date: string): Product[] {
  return products
    .filter(
      (product) =>
        product.restockedAt !== null && getMalaysiaDate(product.restockedAt) === date && !isSoldOut(product),
    )
    .sort((left, right) => (right.restockedAt ?? 0) - (left.restockedAt ?? 0));
}

/** Groups in the order of `categories`. A last group, with a null category, holds products of no known category. */
export function groupByCategory(
  listing: ProductListing,
  categories: Category[],
): { category: Category | null; productIds: string[] }[] {
  const productIdsByCategoryId = new Map(categories.map(({ id }): [string, string[]] => [id, []]));
  const uncategorizedIds: string[] = [];
  for (const product of [...moveSoldOutLast(listing.products), ...listing.addedProducts]) {
    (productIdsByCategoryId.get(product.categoryId) ?? uncategorizedIds).push(product.id);
  }
  return [
    ...categories.map((category) => ({
      category,
      productIds: productIdsByCategoryId.get(category.id) ?? [],
    })),
    { category: null, productIds: uncategorizedIds },
  ];
}
