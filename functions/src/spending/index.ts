import { FUNCTIONS_REGION } from '@petik/domain';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { exportInvoice } from './exportInvoice';
import { exportStatement } from './exportStatement';
import { updateMonthlySpending } from './updateMonthlySpending';

/** Each of these holds a month of orders, or fonts of up to 10 MB each, in memory. */
const RUNTIME_OPTIONS = { memory: '1GiB', concurrency: 8 } as const;

export function createSpendingFunctions(dependencies: Dependencies) {
  return {
    exportStatement: createCallable(dependencies, 'exportStatement', exportStatement, RUNTIME_OPTIONS),
    exportInvoice: createCallable(dependencies, 'exportInvoice', exportInvoice, RUNTIME_OPTIONS),

    updateMonthlySpending: onDocumentWritten(
      { document: 'orders/{orderId}', region: FUNCTIONS_REGION, retry: true, ...RUNTIME_OPTIONS },
      async ({ data: orderWrite }) => {
        if (orderWrite) await updateMonthlySpending(dependencies.database, orderWrite);
      },
    ),
  };
}
