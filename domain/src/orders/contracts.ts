import type { CallableContracts } from '../common/contract';

export const orderContracts = {} as const satisfies CallableContracts;

export interface OrderResults {}
