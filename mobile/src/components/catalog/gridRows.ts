export interface GridSection {
  id: string;
  title: string;
  detail: string;
  productIds: string[];
  action?: { label: string; onPress: () => void };
}

export type GridRow = { key: string } & (
  | { type: 'heading'; title: string; detail: string }
  | { type: 'products'; leftProductId: string; rightProductId: string | undefined; isLast: boolean }
  | { type: 'action'; label: string; onPress: () => void }
);

export function splitIntoPairs(productIds: string[]): [left: string, right: string | undefined][] {
  return productIds.flatMap((productId, index) =>
    index % 2 === 0 ? [[productId, productIds[index + 1]]] : [],
  );
}

/** Flattens sections into the rows of one virtualized list, leaving out empty sections. */
export function buildGridRows(sections: GridSection[]): GridRow[] {
  return sections.flatMap(({ id, title, detail, productIds, action }): GridRow[] => {
    if (productIds.length === 0) return [];

    const productRows = splitIntoPairs(productIds).map(
      ([leftProductId, rightProductId], rowIndex, pairs): GridRow => ({
        type: 'products',
        key: `${id}/products/${leftProductId}`,
        leftProductId,
        rightProductId,
        isLast: !action && rowIndex === pairs.length - 1,
      }),
    );
    const actionRows: GridRow[] = action ? [{ type: 'action', key: `${id}/action`, ...action }] : [];
    return [{ type: 'heading', key: `${id}/heading`, title, detail }, ...productRows, ...actionRows];
  });
}
