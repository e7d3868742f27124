import { createSelector } from '@reduxjs/toolkit';

import { selectIsPricingLoaded } from './buyerSlice';
import { selectProductsById } from './catalogSlice';
import { selectIsOffline } from './connectivitySlice';
import type { RootState } from './createStore';
import { selectSessionStatus } from './sessionSlice';

/** Changes with every stock or price update. A list that must stay still selects IDs instead. */
export const selectProducts = createSelector([selectProductsById], (productById) =>
  Object.values(productById),
);

/** A buyer's catalog is ready only with their pricing, so that a business never sees retail prices first. */
export function selectCatalogStatus(state: RootState): 'ready' | 'loading' | 'offline' | 'error' {
  const { updatedAt, categories, shopSettings, hasListenerFailed } = state.catalog;
  const hasPricing = selectSessionStatus(state) === 'staff' || selectIsPricingLoaded(state);
  if (updatedAt !== null && categories && shopSettings && hasPricing) return 'ready';
  if (selectIsOffline(state)) return 'offline';
  return hasListenerFailed ? 'error' : 'loading';
}
