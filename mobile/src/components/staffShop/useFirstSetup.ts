import { useEffect, useRef } from 'react';

import { useAppNavigation } from '../../navigation/hooks';
import { selectCatalogStatus, selectProductIds, useAppSelector } from '../../store';

/** Opens the set-up guide over the staff tabs, once per launch, while the shop has no product. */
export function useFirstSetup() {
  const navigation = useAppNavigation();
  const hasOpenedRef = useRef(false);
  const isShopEmpty = useAppSelector(
    (state) => selectCatalogStatus(state) === 'ready' && selectProductIds(state).length === 0,
  );

  useEffect(() => {
    if (!isShopEmpty || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    if (navigation.isFocused()) navigation.navigate('StaffSetup');
  }, [isShopEmpty, navigation]);
}
