import type { PriceSheetValues } from './priceSheetChange';

/** The readable cells of one row, whether or not they differ from the product. */
export type ImportedChange = { productId: string } & PriceSheetValues;

export type ImportRowErrorCode =
  | 'missingProduct'
  | 'unknownProduct'
  | 'ambiguousProduct'
  | 'productMismatch'
  | 'duplicateProduct'
  | 'zeroPrice'
  | 'unreadableNumber'
  | 'ambiguousNumber'
  | 'tooManyDecimals'
  | 'numberTooLarge'
  | 'unitMismatch'
  | 'noWholesaleTerms'
  | 'extraCells';

export interface ImportRowError {
  /** As a spreadsheet numbers it, counting titles and empty rows. */
  rowNumber: number;
  errorCode: ImportRowErrorCode;
  productText: string;
  /** The cell at fault. */
  cellText: string;
}

export type ImportFileErrorCode =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'undecodableFile'
  | 'headerNotFound'
  | 'duplicateColumn'
  | 'multipleSheets'
  | 'malformedQuotes';

export interface ImportFileError {
  kind: 'fileRejected';
  errorCode: ImportFileErrorCode;
  rowNumber: number | null;
}

export interface ImportedPriceSheet {
  kind: 'ok';
  changes: ImportedChange[];
  errors: ImportRowError[];
  /** Unrecognized headers, so that staff notice a misspelled column. */
  ignoredHeaders: string[];
}

export type ImportResult = ImportedPriceSheet | ImportFileError;
