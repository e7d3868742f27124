import type {
  Address,
  BusinessProfile,
  CartLine,
  Category,
  ContractPrice,
  Locale,
  Product,
  ServiceArea,
  ShopSettings,
  User,
} from '@petik/domain';
import { buildCategory, buildShopSettings, buildUser, TEST_NOW_MS } from '@petik/domain/testing';
import type { UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import {
  addressesReceived,
  businessProfileReceived,
  categoriesReceived,
  clockOffsetRestored,
  contractPricesReceived,
  createStore,
  favoritesReceived,
  localeChosen,
  networkChanged,
  productsReceived,
  profileReceived,
  serviceAreasReceived,
  shopSettingsReceived,
} from '../store';
import { sessionEnded, sessionStarted } from '../store/sessionEvents';

export type TestState = {
  /** Defaults to a consumer. Null is a signed-in user with no profile. */
  profile?: User | null;
  isSignedOut?: boolean;
  locale?: Locale;
  isOffline?: boolean;
  /** The server's time, TEST_NOW_MS by default. It runs on from there. */
  nowMs?: number;
  /** Null leaves the catalog loading. */
  products?: Product[] | null;
  categories?: Category[];
  shopSettings?: ShopSettings;
  businessProfile?: BusinessProfile;
  contractPrices?: ContractPrice[];
  favoriteProductIds?: string[];
  addresses?: Address[];
  serviceAreas?: ServiceArea[];
  cartLines?: CartLine[];
  /** Dispatched last, such as `draftValue.set(draft)`. */
  actions?: UnknownAction[];
};

function listSessionActions(state: TestState): UnknownAction[] {
  const {
    profile = buildUser(),
    products = [],
    addresses = [],
    serviceAreas = [],
    nowMs = TEST_NOW_MS,
  } = state;
  const user = { id: profile?.id ?? 'test-user', email: 'test@example.com', isEmailVerified: true };
  return [
    sessionStarted({ user, storedData: { cartLines: state.cartLines } }),
    profileReceived(profile),
    ...(products ? [productsReceived({ products, updatedAt: nowMs })] : []),
    categoriesReceived(state.categories ?? [buildCategory()]),
    shopSettingsReceived(state.shopSettings ?? buildShopSettings()),
    businessProfileReceived(state.businessProfile ?? null),
    contractPricesReceived(state.contractPrices ?? []),
    favoritesReceived((state.favoriteProductIds ?? []).map((productId) => ({ productId }))),
    addressesReceived(addresses),
    serviceAreasReceived({ postcodes: addresses.map(({ postcode }) => postcode), serviceAreas }),
  ];
}

/** Builds the state through the app's own actions. No listener or persistence runs. */
export function createTestStore(services: Services, state: TestState = {}) {
  const store = createStore(services);
  const actions = [
    localeChosen(state.locale ?? 'en'),
    networkChanged(!state.isOffline),
    clockOffsetRestored((state.nowMs ?? TEST_NOW_MS) - Date.now()),
    ...(state.isSignedOut ? [sessionEnded()] : listSessionActions(state)),
    ...(state.actions ?? []),
  ];
  for (const action of actions) store.dispatch(action);
  return store;
}
