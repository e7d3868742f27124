import {
  addressSchema,
  businessProfileSchema,
  contractPriceSchema,
  favoriteSchema,
  serviceAreaSchema,
  type Address,
  type ServiceArea,
} from '@petik/domain';

import type { Unsubscribe } from '../../services/types';
import {
  addressesReceived,
  businessProfileReceived,
  contractPricesReceived,
  favoritesReceived,
  serviceAreasReceived,
} from '../buyerSlice';
import type { AppThunk } from '../createStore';
import { createObserver } from './createObserver';

/** Watches the buyer's addresses, and the service areas of their postcodes. */
const watchAddresses =
  (userId: string): AppThunk<Unsubscribe> =>
  (dispatch, _, { database }) => {
    let unsubscribeFromAreas: Unsubscribe | undefined;

    function watchServiceAreas(addresses: Address[]) {
      const postcodes = [...new Set(addresses.map(({ postcode }) => postcode))];
      unsubscribeFromAreas?.();
      if (postcodes.length === 0) return;
      unsubscribeFromAreas = database.watchCollection(
        { path: 'serviceAreas', schema: serviceAreaSchema, filters: [['postcode', 'in', postcodes]] },
        createObserver(dispatch, (serviceAreas: ServiceArea[]) =>
          serviceAreasReceived({ postcodes, serviceAreas }),
        ),
      );
    }

    const unsubscribeFromAddresses = database.watchCollection(
      { path: `users/${userId}/addresses`, schema: addressSchema },
      createObserver(dispatch, (addresses: Address[]) => {
        watchServiceAreas(addresses);
        return addressesReceived(addresses);
      }),
    );

    return () => {
      unsubscribeFromAddresses();
      unsubscribeFromAreas?.();
    };
  };

export const watchBuyerData =
  (userId: string): AppThunk<Unsubscribe[]> =>
  (dispatch, _, { database }) => [
    database.watchDocument(
      { path: `businessProfiles/${userId}`, schema: businessProfileSchema },
      createObserver(dispatch, businessProfileReceived),
    ),
    database.watchCollection(
      { path: `businessProfiles/${userId}/contractPrices`, schema: contractPriceSchema },
      createObserver(dispatch, contractPricesReceived),
    ),
    database.watchCollection(
      { path: `users/${userId}/favorites`, schema: favoriteSchema },
      createObserver(dispatch, favoritesReceived),
    ),
    dispatch(watchAddresses(userId)),
  ];
