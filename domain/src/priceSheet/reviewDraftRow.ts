import type { Product } from '../catalog/productSchema';
import { listLargePriceMoves, type PriceMove } from '../pricing/largePriceMoves';
import { mergeProductValues } from '../staffCatalog/productEdit';
import { type CellProblem, readCellText } from './draftCell';
import type { DraftRow } from './draftRow';
import {
  applyPriceSheetChange,
  createPriceSheetEdit,
  PRICE_SHEET_FIELDS,
  type PriceSheetChange,
  type PriceSheetChangeProblem,
  type PriceSheetField,
} from './priceSheetChange';
import { createPublicationLine, type PublicationLine } from './publicationSchema';

export interface InvalidCell {
  kind: 'invalidCell';
  field: PriceSheetField;
  problem: CellProblem;
  text: string;
}

export type DraftRowProblem = InvalidCell | PriceSheetChangeProblem;

export interface DraftRowReview {
  /** What publishing sends. */
  change: PriceSheetChange;
  /** The current values and the values after publishing. */
  line: PublicationLine;
  largeMoves: PriceMove[];
  /** The first reason why the row cannot be published. */
  problem: DraftRowProblem | null;
}

function readDraftRow(product: Product, row: DraftRow) {
  const change: PriceSheetChange = {
    productId: product.id,
    values: {},
    replacedValues: {},
    deliveredQty: null,
    isLargeMoveConfirmed: row.isLargeMoveConfirmed,
  };
  const invalidCells: InvalidCell[] = [];
  for (const field of PRICE_SHEET_FIELDS) {
    const cell = row.cells[field];
    if (!cell) continue;
    const reading = readCellText(field, cell.text);
    if (reading.kind === 'invalid') {
      invalidCells.push({ kind: 'invalidCell', field, problem: reading.problem, text: cell.text });
    } else if (reading.kind === 'delivery') {
      change.deliveredQty = reading.deliveredQty;
    } else if (reading.kind === 'value') {
      change.values[field] = reading.value;
      change.replacedValues[field] = cell.replacedValue;
    }
  }
  return { change, invalidCells };
}

/** Checks a row against the current product, by the rules that the server applies. */
export function reviewDraftRow(product: Product, row: DraftRow): DraftRowReview {
  const { change, invalidCells } = readDraftRow(product, row);
  const editedProduct = mergeProductValues(product, createPriceSheetEdit(product, change).values);
  // The edited product's timestamps are discarded, so any time serves.
  const result = applyPriceSheetChange(product, change, product.updatedAt);
  return {
    change,
    line: createPublicationLine({
      previousProduct: product,
      product: editedProduct,
      deliveredQty: change.deliveredQty,
    }),
    largeMoves: listLargePriceMoves(product, editedProduct),
    problem: invalidCells[0] ?? (result.kind === 'ok' ? null : result),
  };
}
