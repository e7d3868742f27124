import type { Dependencies } from '../core/dependencies';
import { createImageFunctions } from '../images';

export function createStaffCatalogFunctions(dependencies: Dependencies) {
  return { ...createImageFunctions(dependencies) };
}
