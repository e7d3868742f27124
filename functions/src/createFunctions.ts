import { createAccountFunctions } from './accounts';
import { createStaffCatalogFunctions } from './catalog';
import type { Dependencies } from './core/dependencies';
import { createImageFunctions } from './images';
import { createOrderFunctions, createOrderJobs } from './orders';
import { createPriceSheetFunctions } from './priceSheet';
import { createShopFunctions } from './shop';
import { createSpendingFunctions } from './spending';
import { createSystemFunctions } from './system';

/** Returns the deployable functions by name, and the bodies of the scheduled ones as plain `jobs`. */
export function createFunctions(dependencies: Dependencies) {
  return {
    functions: {
      ...createSystemFunctions(dependencies),
      ...createAccountFunctions(dependencies),
      ...createOrderFunctions(dependencies),
      ...createStaffCatalogFunctions(dependencies),
      ...createImageFunctions(dependencies),
      ...createShopFunctions(dependencies),
      ...createPriceSheetFunctions(dependencies),
      ...createSpendingFunctions(dependencies),
    },
    jobs: createOrderJobs(dependencies),
  };
}
