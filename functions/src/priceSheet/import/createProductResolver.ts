import { buildNameIndex, findProductIdsByName, type ImportRowErrorCode, type Product } from '@petik/domain';

export type ProductResolver = (productTexts: string[]) => Product | ImportRowErrorCode;

/**
 * Returns a function that finds the product for a row's ID and name cells. Only an exact ID, name or alias
 * matches, and all cells that match anything must agree.
 */
export function createProductResolver(products: Product[]): ProductResolver {
  const productById = new Map(products.map((product) => [product.id, product]));
  const nameIndex = buildNameIndex(products);

  return (productTexts) => {
    if (productTexts.length === 0) return 'missingProduct';
    const candidateIdLists = productTexts
      .map((text) => [...(productById.has(text) ? [text] : []), ...findProductIdsByName(nameIndex, text)])
      .filter((candidateIds) => candidateIds.length > 0);
    if (candidateIdLists.length === 0) return 'unknownProduct';

    const sharedIds = new Set(
      candidateIdLists.reduce((left, right) => left.filter((id) => right.includes(id))),
    );
    const namedId = productTexts.find((text) => sharedIds.has(text));
    if (!namedId && sharedIds.size > 1) return 'ambiguousProduct';
    const [productId = ''] = namedId ? [namedId] : sharedIds;
    return productById.get(productId) ?? 'productMismatch';
  };
}
