import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { exportPriceSheet } from './exportPriceSheet';
import { importPriceSheet } from './importPriceSheet';
import { publishPriceSheet } from './publishPriceSheet';

/** Each of these can hold 5,000 products in memory. */
const CALLABLE_OPTIONS = { memory: '1GiB', concurrency: 4 } as const;

export function createPriceSheetFunctions(dependencies: Dependencies) {
  return {
    publishPriceSheet: createCallable(dependencies, 'publishPriceSheet', publishPriceSheet, CALLABLE_OPTIONS),
    importPriceSheet: createCallable(dependencies, 'importPriceSheet', importPriceSheet, CALLABLE_OPTIONS),
    exportPriceSheet: createCallable(dependencies, 'exportPriceSheet', exportPriceSheet, CALLABLE_OPTIONS),
  };
}
