import type { Dependencies } from '../core/dependencies';

export function createOrderFunctions(dependencies: Dependencies) {
  return {};
}

export function createOrderJobs(dependencies: Dependencies): Record<string, () => Promise<unknown>> {
  return {};
}
