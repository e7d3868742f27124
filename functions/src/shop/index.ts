import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { deleteServiceAreas } from './deleteServiceAreas';
import { saveServiceAreas } from './saveServiceAreas';
import { updateShopSettings } from './updateShopSettings';

export function createShopFunctions(dependencies: Dependencies) {
  return {
    saveServiceAreas: createCallable(dependencies, 'saveServiceAreas', saveServiceAreas),
    deleteServiceAreas: createCallable(dependencies, 'deleteServiceAreas', deleteServiceAreas),
    updateShopSettings: createCallable(dependencies, 'updateShopSettings', updateShopSettings),
  };
}
