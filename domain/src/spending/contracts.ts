import type { CallableContracts } from '../common/contract';

export const spendingContracts = {} as const satisfies CallableContracts;

export interface SpendingResults {}
