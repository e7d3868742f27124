import {
  categorySchema,
  productSchema,
  SHOP_SETTINGS_PATH,
  shopSettingsSchema,
  type Product,
} from '@petik/domain';

import type { Unsubscribe } from '../../services/types';
import { categoriesReceived, productsReceived, shopSettingsReceived } from '../catalogSlice';
import { getServerNowMs } from '../clockSlice';
import type { AppThunk } from '../createStore';
import { createObserver } from './createObserver';

/** Staff watch every product; buyers, only the visible ones. */
export const watchCatalog =
  (isStaff: boolean): AppThunk<Unsubscribe[]> =>
  (dispatch, _, { database }) => [
    database.watchCollection(
      { path: 'products', schema: productSchema, filters: isStaff ? [] : [['isVisible', '==', true]] },
      createObserver(dispatch, (products: Product[]) =>
        productsReceived({ products, updatedAt: dispatch(getServerNowMs()) }),
      ),
    ),
    database.watchCollection(
      { path: 'categories', schema: categorySchema, orderBy: [['sortOrder', 'asc']] },
      createObserver(dispatch, categoriesReceived),
    ),
    database.watchDocument(
      { path: SHOP_SETTINGS_PATH, schema: shopSettingsSchema },
      createObserver(dispatch, shopSettingsReceived),
    ),
  ];
