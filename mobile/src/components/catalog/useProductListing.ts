import { getMalaysiaDate } from '@petik/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import {
  selectCatalogUpdatedAt,
  selectIsCatalogFromServer,
  selectProductIds,
  selectProducts,
  selectProductsById,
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

/**
 * Takes the listing when the screen gains focus, and from the first snapshot after the app returns from the
 * background. In between, a live update can only append to it.
 */
export function useProductListing() {
  const store = useAppStore();
  const { onForeground } = useServices();
  const [listing, setListing] = useState(() => takeListing(store.getState()));

  const refreshListing = useCallback(() => {
    const freshListing = takeListing(store.getState());
    setListing((current) => (current.products === freshListing.products ? current : freshListing));
  }, [store]);

  useFocusEffect(
    useCallback(() => {
      let previousState = store.getState();
      let isAwaitingSnapshot = false;
      refreshListing();

      const unsubscribeFromForeground = onForeground(() => {
        isAwaitingSnapshot = true;
      });
      const unsubscribeFromStore = store.subscribe(() => {
        const state = store.getState();
        const hasSnapshotArrived = selectProductsById(previousState) !== selectProductsById(state);
        if ((isAwaitingSnapshot && hasSnapshotArrived) || hasCatalogCaughtUp(previousState, state)) {
          isAwaitingSnapshot = false;
          refreshListing();
        } else if (selectProductIds(previousState) !== selectProductIds(state)) {
          setListing((current) => appendNewProducts(current, selectProducts(state)));
        }
        previousState = state;
      });

      return () => {
        unsubscribeFromForeground();
        unsubscribeFromStore();
      };
    }, [store, onForeground, refreshListing]),
  );

  return { listing, refreshListing };
}
