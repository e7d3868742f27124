import type { Dependencies } from '../core/dependencies';

export function createAccountFunctions(dependencies: Dependencies) {
  return {};
}
