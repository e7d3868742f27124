import type { CallableContracts } from '../common/contract';

export const priceSheetContracts = {} as const satisfies CallableContracts;

export interface PriceSheetResults {}
