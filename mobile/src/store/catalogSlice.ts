import { DEFAULT_SHOP_SETTINGS, type Category, type Product, type ShopSettings } from '@petik/domain';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { serverTimeReceived } from './clockSlice';
import { sessionStarted } from './sessionEvents';

type CatalogState = {
  productIds: string[];
  productById: Record<string, Product>;
  /** Server time of the last product snapshot. Null until products arrive from storage or the server. */
  updatedAt: number | null;
  /** False while the products are those restored from storage. */
  isFromServer: boolean;
  hasListenerFailed: boolean;
  /** Null until loaded. */
  categories: Category[] | null;
  shopSettings: ShopSettings | null;
};

const initialState: CatalogState = {
  productIds: [],
  productById: {},
  updatedAt: null,
  isFromServer: false,
  hasListenerFailed: false,
  categories: null,
  shopSettings: null,
};

const NO_CATEGORIES: Category[] = [];

export type ProductSnapshot = { products: Product[]; updatedAt: number };

function applySnapshot(state: CatalogState, { products, updatedAt }: ProductSnapshot) {
  const productIds = products.map(({ id }) => id);
  // Keeping the array's identity spares every list from rendering on a stock or price change.
  // Reading the IDs through the draft's proxy would double this reducer's time.
  if (!shallowEqual(productIds, original(state.productIds))) state.productIds = productIds;
  state.productById = Object.fromEntries(products.map((product) => [product.id, product]));
  state.updatedAt = updatedAt;
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    productsReceived(state, { payload: snapshot }: PayloadAction<ProductSnapshot>) {
      applySnapshot(state, snapshot);
      state.isFromServer = true;
    },
    categoriesReceived(state, { payload: categories }: PayloadAction<Category[]>) {
      state.categories = categories;
    },
    shopSettingsReceived(state, { payload: shopSettings }: PayloadAction<ShopSettings | null>) {
      state.shopSettings = shopSettings ?? DEFAULT_SHOP_SETTINGS;
    },
    listenerFailed(state) {
      state.hasListenerFailed = true;
    },
    listenerFailureCleared(state) {
      state.hasListenerFailed = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { storedData } }) => {
        if (storedData.productSnapshot) applySnapshot(state, storedData.productSnapshot);
        state.categories = storedData.categories ?? null;
        state.shopSettings = storedData.shopSettings ?? null;
      })
      .addCase(serverTimeReceived, (state, { payload }) => {
        // A snapshot that arrived before the offset was measured has the time of the device's clock.
        if (state.isFromServer && !state.hasListenerFailed) state.updatedAt = payload.serverNowMs;
      }),
  selectors: {
    selectProductIds: (state) => state.productIds,
    selectProductsById: (state) => state.productById,
    selectProductById: (state, productId: string) => state.productById[productId],
    selectCatalogUpdatedAt: (state) => state.updatedAt,
    selectIsCatalogFromServer: (state) => state.isFromServer,
    selectHasListenerFailed: (state) => state.hasListenerFailed,
    selectCategories: (state) => state.categories ?? NO_CATEGORIES,
    selectShopSettings: (state) => state.shopSettings ?? DEFAULT_SHOP_SETTINGS,
  },
});

export const {
  productsReceived,
  categoriesReceived,
  shopSettingsReceived,
  listenerFailed,
  listenerFailureCleared,
} = catalogSlice.actions;
export const {
  selectProductIds,
  selectProductsById,
  selectProductById,
  selectCatalogUpdatedAt,
  selectIsCatalogFromServer,
  selectHasListenerFailed,
  selectCategories,
  selectShopSettings,
} = catalogSlice.selectors;
