import { PRICE_SHEET_FIELDS, type PriceSheetField } from '@petik/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import { selectProductById, useAppStore } from '../../store';

export interface CellPosition {
  productId: string;
  field: PriceSheetField;
}

export type MoveDirection = 'across' | 'down';

function centerRow(list: FlashListRef<string> | null, rowIndex: number): void {
  if (rowIndex >= 0) void list?.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: true });
}

/**
 * Tracks the cell being edited in a list of product IDs and keeps it in view. The list is frozen meanwhile,
 * so that neither typing nor a live update moves a row.
 */
export function useCellNavigation(liveProductIds: string[]) {
  const store = useAppStore();
  const listRef = useRef<FlashListRef<string>>(null);
  const [editing, setEditing] = useState<{ cell: CellPosition; productIds: string[] } | null>(null);
  const productIds = editing?.productIds ?? liveProductIds;
  const activeRowIndex = editing ? productIds.indexOf(editing.cell.productId) : -1;

  useEffect(() => centerRow(listRef.current, activeRowIndex), [activeRowIndex]);

  /** Skips the wholesale cell of a product that has no wholesale terms. */
  function findNextCell(
    { field: activeField }: CellPosition,
    direction: MoveDirection,
  ): CellPosition | undefined {
    const laterFields = PRICE_SHEET_FIELDS.slice(PRICE_SHEET_FIELDS.indexOf(activeField) + 1);
    const firstRowFields = direction === 'across' ? laterFields : [];
    const otherRowFields = direction === 'across' ? PRICE_SHEET_FIELDS : [activeField];
    for (const [rowOffset, productId] of productIds.slice(activeRowIndex).entries()) {
      const product = selectProductById(store.getState(), productId);
      const fields = rowOffset === 0 ? firstRowFields : otherRowFields;
      const field = fields.find((candidate) => product && product[candidate] !== null);
      if (field) return { productId, field };
    }
    return undefined;
  }

  return {
    listRef,
    productIds,
    activeCell: editing?.cell ?? null,
    editCell: (cell: CellPosition) =>
      setEditing((previous) => ({ cell, productIds: previous?.productIds ?? liveProductIds })),
    /** Stops editing after the last cell. */
    moveToNextCell(direction: MoveDirection) {
      const cell = editing && findNextCell(editing.cell, direction);
      setEditing(cell ? { cell, productIds } : null);
    },
    stopEditing: () => setEditing(null),
    /** For `onLayout` of the list's container, which shrinks when the keyboard opens. */
    centerActiveRow: () => centerRow(listRef.current, activeRowIndex),
  };
}
