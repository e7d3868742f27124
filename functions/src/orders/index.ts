import {
  FUNCTIONS_REGION,
  MALAYSIA_TIME_ZONE,
  PAYMENT_SIGNATURE_HEADER,
  SCHEDULED_CONFIRMATION_HOUR,
  statusEventSchema,
} from '@petik/domain';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/v2/scheduler';

import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { dismissPaymentReport } from '../payments/dismissPaymentReport';
import { handlePaymentCallback } from '../payments/handlePaymentCallback';
import { recordPayment } from '../payments/recordPayment';
import { recordRefund } from '../payments/recordRefund';
import { reportPayment } from '../payments/reportPayment';
import { sendStatusPush } from '../push/sendStatusPush';
import { advanceOrders } from './advanceOrders';
import { cancelOrder } from './cancelOrder';
import { cancelOrderAsStaff } from './cancelOrderAsStaff';
import type { JobReport } from './changeMatchingOrders';
import { confirmScheduledOrders } from './confirmScheduledOrders';
import { deleteAccount } from './deleteAccount';
import { expireUnpaidOrders } from './expireUnpaidOrders';
import { placeOrder } from './placeOrder';

const LONG_TIMEOUT_SECONDS = 540;

export function createOrderJobs(dependencies: Dependencies) {
  return {
    confirmScheduledOrders: () => confirmScheduledOrders(dependencies),
    expireUnpaidOrders: () => expireUnpaidOrders(dependencies),
  };
}

/** A run that left an order behind fails, so that Cloud Scheduler reports it and applies `retryCount`. */
function scheduleJob(options: ScheduleOptions, runJob: () => Promise<JobReport>) {
  const commonOptions = {
    region: FUNCTIONS_REGION,
    timeZone: MALAYSIA_TIME_ZONE,
    timeoutSeconds: LONG_TIMEOUT_SECONDS,
  };
  return onSchedule({ ...commonOptions, ...options }, async () => {
    const { failedOrderIds } = await runJob();
    if (failedOrderIds.length > 0) throw new Error(`Job failed for orderIds ${failedOrderIds.join(', ')}`);
  });
}

export function createOrderFunctions(dependencies: Dependencies) {
  const jobs = createOrderJobs(dependencies);
  const pushOptions = { secrets: dependencies.secretBindings.push };
  const longRunningOptions = { timeoutSeconds: LONG_TIMEOUT_SECONDS };

  return {
    placeOrder: createCallable(dependencies, 'placeOrder', placeOrder),
    cancelOrder: createCallable(dependencies, 'cancelOrder', cancelOrder),
    cancelOrderAsStaff: createCallable(dependencies, 'cancelOrderAsStaff', cancelOrderAsStaff),
    advanceOrders: createCallable(dependencies, 'advanceOrders', advanceOrders, longRunningOptions),
    deleteAccount: createCallable(dependencies, 'deleteAccount', deleteAccount, longRunningOptions),
    reportPayment: createCallable(dependencies, 'reportPayment', reportPayment, pushOptions),
    dismissPaymentReport: createCallable(
      dependencies,
      'dismissPaymentReport',
      dismissPaymentReport,
      pushOptions,
    ),
    recordPayment: createCallable(dependencies, 'recordPayment', recordPayment, pushOptions),
    recordRefund: createCallable(dependencies, 'recordRefund', recordRefund, pushOptions),

    paymentCallback: onRequest(
      { region: FUNCTIONS_REGION, secrets: dependencies.secretBindings.payment },
      async (request, response) => {
        const { statusCode, body } = await handlePaymentCallback(dependencies, {
          method: request.method,
          // The runtime leaves `rawBody` unset for a request without a body.
          rawBody: request.rawBody ?? Buffer.alloc(0),
          signature: request.get(PAYMENT_SIGNATURE_HEADER) ?? '',
        });
        response.status(statusCode).json(body);
      },
    ),

    sendStatusPush: onDocumentCreated(
      { document: 'orders/{orderId}/statusEvents/{status}', region: FUNCTIONS_REGION, ...pushOptions },
      (event) => sendStatusPush(dependencies, statusEventSchema.parse(event.data?.data())),
    ),

    confirmScheduledOrders: scheduleJob(
      { schedule: `0 ${SCHEDULED_CONFIRMATION_HOUR} * * *`, retryCount: 3 },
      jobs.confirmScheduledOrders,
    ),
    expireUnpaidOrders: scheduleJob({ schedule: '* * * * *' }, jobs.expireUnpaidOrders),
  };
}
