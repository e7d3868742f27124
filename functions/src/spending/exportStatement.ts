import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { queryMonthOrders } from './queryMonthOrders';

export async function exportStatement({
  request: { month, locale },
  caller,
  dependencies: { database },
}: OperationContext<'exportStatement'>): Promise<OperationResult<'exportStatement'>> {
  const { docs } = await queryMonthOrders(database, { userId: caller.uid, month }).get();
  if (docs.length === 0) return { kind: 'noOrders' };

  const { formatStatement } = await import('./formatStatement');
  const oldestFirstOrders = docs.map((snapshot) => snapshot.data()).reverse();
  return {
    kind: 'ok',
    fileName: `petik-statement-${month}.csv`,
    mimeType: 'text/csv',
    base64: Buffer.from(formatStatement(oldestFirstOrders, locale)).toString('base64'),
  };
}
