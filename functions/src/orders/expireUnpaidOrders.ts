import { applyPaymentExpiry } from '@petik/domain';

import type { Dependencies } from '../core/dependencies';
import { changeMatchingOrders, type JobReport } from './changeMatchingOrders';

export function expireUnpaidOrders(dependencies: Dependencies): Promise<JobReport> {
  const overdueOrders = dependencies.database.orders
    .where('paymentStatus', '==', 'pending')
    .where('paymentDueAt', '<', dependencies.getNowMs())
    .orderBy('paymentDueAt');
  return changeMatchingOrders(dependencies, overdueOrders, applyPaymentExpiry);
}
