import { getSetupProgress, SETUP_STEPS } from '@petik/domain';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { selectCategories, selectProducts, selectShopSettings, useAppSelector } from '../../store';
import { serviceAreasQuery, suppliersQuery } from '../../store/staffShopQueries';
import { useCatalogLoadState } from './useShopData';

export function useSetupProgress() {
  const suppliers = useLiveCollection(suppliersQuery);
  const serviceAreas = useLiveCollection(serviceAreasQuery);
  const isDoneByStep = getSetupProgress({
    settings: useAppSelector(selectShopSettings),
    categoryCount: useAppSelector(selectCategories).length,
    products: useAppSelector(selectProducts),
    suppliers: suppliers.data ?? [],
    serviceAreas: serviceAreas.data ?? [],
  });

  return {
    loadState: useCatalogLoadState(suppliers, serviceAreas),
    isDoneByStep,
    hasSuppliers: Boolean(suppliers.data?.length),
    hasServiceAreas: Boolean(serviceAreas.data?.length),
    nextStep: SETUP_STEPS.find((step) => !isDoneByStep[step]) ?? null,
    stepCounts: { done: SETUP_STEPS.filter((step) => isDoneByStep[step]).length, total: SETUP_STEPS.length },
  };
}
