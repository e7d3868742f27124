import {
  type BusinessProfile,
  businessProfileSchema,
  type BusinessStatus,
  type ContractPrice,
  contractPriceSchema,
} from '@petik/domain';

import type { CollectionQuery, DocumentQuery } from '../services/types';

export function createBusinessesQuery(status: BusinessStatus): CollectionQuery<BusinessProfile> {
  return { path: 'businessProfiles', schema: businessProfileSchema, filters: [['status', '==', status]] };
}

export function createBusinessQuery(userId: string): DocumentQuery<BusinessProfile> {
  return { path: `businessProfiles/${userId}`, schema: businessProfileSchema };
}

export function createContractPricesQuery(userId: string): CollectionQuery<ContractPrice> {
  return { path: `businessProfiles/${userId}/contractPrices`, schema: contractPriceSchema };
}
