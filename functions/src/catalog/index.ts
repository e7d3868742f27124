import type { Dependencies } from '../core/dependencies';

export function createStaffCatalogFunctions(dependencies: Dependencies) {
  return {};
}
