import type { CallableContracts } from '../common/contract';

export const staffCatalogContracts = {} as const satisfies CallableContracts;

export interface StaffCatalogResults {}
