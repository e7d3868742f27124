import type { z } from 'zod';

import { accountContracts, type AccountResults } from './accounts/contracts';
import type { CallableRefusal } from './common/contract';
import { systemContracts, type SystemResults } from './common/systemContracts';
import { orderContracts, type OrderResults } from './orders/contracts';
import { priceSheetContracts, type PriceSheetResults } from './priceSheet/contracts';
import { spendingContracts, type SpendingResults } from './spending/contracts';
import { staffCatalogContracts, type StaffCatalogResults } from './staffCatalog/contracts';

/** The access rule and request schema of every callable, by function name. */
export const callableContracts = {
  ...systemContracts,
  ...accountContracts,
  ...orderContracts,
  ...staffCatalogContracts,
  ...priceSheetContracts,
  ...spendingContracts,
};

type OperationResults = SystemResults &
  AccountResults &
  OrderResults &
  StaffCatalogResults &
  PriceSheetResults &
  SpendingResults;

export type CallableName = keyof typeof callableContracts;
type RequestSchema<Name extends CallableName> = (typeof callableContracts)[Name]['requestSchema'];

/** What the app sends. */
export type CallableRequest<Name extends CallableName> = z.input<RequestSchema<Name>>;
/** What the app receives. */
export type CallableResult<Name extends CallableName> = OperationResult<Name> | CallableRefusal;

/** What an operation receives, after validation. */
export type OperationRequest<Name extends CallableName> = z.output<RequestSchema<Name>>;
/** What an operation returns: its success or an expected failure, told apart by `kind`. */
export type OperationResult<Name extends CallableName> = OperationResults[Name];
