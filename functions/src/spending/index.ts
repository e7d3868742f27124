import type { Dependencies } from '../core/dependencies';

export function createSpendingFunctions(dependencies: Dependencies) {
  return {};
}
