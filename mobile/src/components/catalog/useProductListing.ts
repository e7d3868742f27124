import { getMalaysiaDate } from '@petik/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  selectCatalogUpdatedAt,
  selectIsCatalogFromServer,
  selectProductIds,
  selectProducts,
  useAppStore,
  type RootState,
} from '../../store';
import { appendNewProducts, type ProductListing } from './productListing';

function takeListing(state: RootState): ProductListing {
  return { products: selectProducts(state), addedProducts: [] };
}

/** The stored catalog, or yesterday's, has been replaced. That is a new page and not a live update. */
function hasCatalogCaughtUp(previousState: RootState, state: RootState): boolean {
  const getUpdateDate = (fromState: RootState) => getMalaysiaDate(selectCatalogUpdatedAt(fromState) ?? 0);
  return (
    selectIsCatalogFromServer(previousState) !== selectIsCatalogFromServer(state) ||
    getUpdateDate(previousState) !== getUpdateDate(state)
  );
}

/** Takes the listing when the screen gains focus. After that a live update can only append to it. */
export function useProductListing() {
  const store = useAppStore();
  const [listing, setListing] = useState(() => takeListing(store.getState()));

  const refreshListing = useCallback(() => {
    const freshListing = takeListing(store.getState());
    setListing((current) => (current.products === freshListing.products ? current : freshListing));
  }, [store]);

  useFocusEffect(
    useCallback(() => {
      let previousState = store.getState();
      refreshListing();

      return store.subscribe(() => {
        const state = store.getState();
        if (hasCatalogCaughtUp(previousState, state)) {
          refreshListing();
        } else if (selectProductIds(previousState) !== selectProductIds(state)) {
          setListing((current) => appendNewProducts(current, selectProducts(state)));
        }
        previousState = state;
      });
    }, [store, refreshListing]),
  );

  return { listing, refreshListing };
}
