import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { reportCrash } from './reportCrash';

export function createSystemFunctions(dependencies: Dependencies) {
  return {
    getServerTime: createCallable(dependencies, 'getServerTime', () =>
      Promise.resolve({ kind: 'ok', nowMs: dependencies.getNowMs() }),
    ),
    reportCrash: createCallable(dependencies, 'reportCrash', reportCrash),
  };
}
