import type { Dependencies } from '../core/dependencies';

export function createPriceSheetFunctions(dependencies: Dependencies) {
  return {};
}
