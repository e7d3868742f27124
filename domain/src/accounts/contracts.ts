import type { CallableContracts } from '../common/contract';

export const accountContracts = {} as const satisfies CallableContracts;

export interface AccountResults {}
