import {
  EMPTY_DRAFT_ROW,
  isDraftRowEmpty,
  mergeImportedValues,
  setDraftCell,
  type DraftRow,
  type ImportedChange,
  type PriceSheetField,
  type Product,
} from '@petik/domain';

import { selectProductById } from '../catalogSlice';
import type { AppThunk } from '../createStore';
import { selectRowReview } from './draftSelectors';
import { priceDraftValue, publishRequestIdValue } from './draftValues';

/** Updates the row of each item's product in one action, and drops rows that become empty. */
export function updateDraftRows<Item extends { productId: string }>(
  items: Item[],
  updateRow: (row: DraftRow, product: Product, item: Item) => DraftRow,
): AppThunk {
  return (dispatch, getState) => {
    const draft = { ...priceDraftValue.select(getState()) };
    for (const item of items) {
      const product = selectProductById(getState(), item.productId);
      const row = product
        ? updateRow(draft[item.productId] ?? EMPTY_DRAFT_ROW, product, item)
        : EMPTY_DRAFT_ROW;
      if (isDraftRowEmpty(row)) delete draft[item.productId];
      else draft[item.productId] = row;
    }
    dispatch(priceDraftValue.set(draft));
  };
}

export function setCellText(productId: string, field: PriceSheetField, text: string): AppThunk {
  return updateDraftRows([{ productId }], (row, product) =>
    setDraftCell(row, { field, text, currentValue: product[field] }),
  );
}

export function replaceDraftRow(productId: string, row: DraftRow): AppThunk {
  return updateDraftRows([{ productId }], () => row);
}

export function setLargeMoveConfirmed(productId: string, isLargeMoveConfirmed: boolean): AppThunk {
  return updateDraftRows([{ productId }], (row) => ({ ...row, isLargeMoveConfirmed }));
}

/** `keepDraft` makes each conflicting cell replace the current value; `keepCurrent` clears the cell. */
export function resolveConflicts(productIds: string[], resolution: 'keepDraft' | 'keepCurrent'): AppThunk {
  return (dispatch, getState) => {
    const conflicts = productIds.flatMap((productId) => {
      const problem = selectRowReview(getState(), productId)?.problem;
      return problem?.kind === 'conflict' ? problem.fields.map((field) => ({ productId, field })) : [];
    });
    dispatch(
      updateDraftRows(conflicts, (row, product, { field }) => {
        const text = resolution === 'keepDraft' ? (row.cells[field]?.text ?? '') : '';
        return setDraftCell(row, { field, text, currentValue: product[field] });
      }),
    );
  };
}

/** Returns how many of the imported products are in the draft afterwards. */
export function mergeImportedChanges(changes: ImportedChange[]): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(updateDraftRows(changes, mergeImportedValues));
    const draft = priceDraftValue.select(getState());
    return changes.filter(({ productId }) => productId in draft).length;
  };
}

export function discardDraft(): AppThunk {
  return (dispatch) => {
    dispatch(priceDraftValue.set({}));
    dispatch(publishRequestIdValue.set(null));
  };
}
