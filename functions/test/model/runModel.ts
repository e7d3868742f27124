import { DAY_MS, MINUTE_MS } from '@petik/domain';
import { HttpsError } from 'firebase-functions/v2/https';

import type { OrderBackend } from '../support/orderFixtures';
import {
  planAccountDeletion,
  planBuyerCancellation,
  planPaymentReport,
  planPlacement,
} from './buyerOperations';
import { checkInvariants } from './invariants';
import { createLedger } from './ledger';
import type { Buyer, Operation, PlanContext, Planner } from './operation';
import { createRandom } from './random';
import { readShopState } from './shopState';
import { planPriceSheet, planStockCount, planVisibilityChange } from './staffCatalogOperations';
import { planRefund, planStaffCancellation, planStaffPayment, planStatusMove } from './staffOrderOperations';
import { planCallback, planConfirmationJob, planExpiryJob } from './systemOperations';

interface NamedOperation {
  name: string;
  operation: Operation;
}

const BATCH_SIZE = 8;
const BATCHES_PER_DAY = 7;
const MAX_DRAW_COUNT = 1_000;
const MAX_ATTEMPT_COUNT = 5;

/** The first batches run in sequence, so the outcomes that they reach depend only on the seed. */
const REPRODUCIBLE_BATCH_COUNT = 30;

const PLANNERS: [name: string, weight: number, planner: Planner][] = [
  ['placeOrder', 16, planPlacement],
  ['cancelOrder', 2, planBuyerCancellation],
  ['reportPayment', 1, planPaymentReport],
  ['deleteAccount', 1, planAccountDeletion],
  ['advanceOrders', 6, planStatusMove],
  ['cancelOrderAsStaff', 4, planStaffCancellation],
  ['recordPayment', 1, planStaffPayment],
  ['recordRefund', 3, planRefund],
  ['publishPriceSheet', 3, planPriceSheet],
  ['updateProduct', 2, planStockCount],
  ['setProductActive', 1, planVisibilityChange],
  ['paymentCallback', 5, planCallback],
  ['expireUnpaidOrders', 2, planExpiryJob],
  ['confirmScheduledOrders', 2, planConfirmationJob],
];
const WEIGHTED_PLANNERS = PLANNERS.flatMap(([name, weight, planner]) =>
  Array.from({ length: weight }, () => ({ name, planner })),
);

async function openShop(backend: OrderBackend): Promise<Buyer[]> {
  await backend.addProduct({ id: 'tomato', qtyStep: 0.1, retailPriceSen: 345, stockQty: 25.5 });
  await backend.addProduct({ id: 'corn', unit: 'piece', volumeBreaks: [{ minQty: 12, priceSen: 250 }] });
  await backend.addProduct({ id: 'leek', wholesalePriceSen: null, wholesaleMinQty: null });
  const businessStatuses = [undefined, undefined, 'pending', 'approved', 'approved'] as const;
  return Promise.all(
    businessStatuses.map(async (businessStatus, index) => ({
      ...(await backend.addUser({ id: `buyer-${index}`, businessStatus })),
      isApprovedBusiness: businessStatus === 'approved',
    })),
  );
}

/** Some operations appear twice, as after a double tap or a lost response. */
function planBatch(context: PlanContext): NamedOperation[] {
  const batch: NamedOperation[] = [];
  for (let drawCount = 0; batch.length < BATCH_SIZE && drawCount < MAX_DRAW_COUNT; drawCount++) {
    const entry = context.random.drawItem(WEIGHTED_PLANNERS);
    const operation = entry?.planner(context);
    if (entry && operation) batch.push({ name: entry.name, operation });
    const repeatedEntry = context.random.drawBoolean(12) && context.random.drawItem(batch);
    if (repeatedEntry) batch.push(repeatedEntry);
  }
  return batch.slice(0, BATCH_SIZE);
}

function isConcurrentBatch(batchIndex: number): boolean {
  return batchIndex >= REPRODUCIBLE_BATCH_COUNT && batchIndex % 2 === 0;
}

/** The SDK retries a transaction that has expired, but does not recognize the emulator's message for it. */
function isContentionError(error: unknown): boolean {
  return (
    (error instanceof HttpsError && error.code === 'aborted') ||
    String(error).includes('Transaction is invalid or closed')
  );
}

async function runWithRetries(operation: Operation, attemptCount = 1): Promise<string> {
  try {
    return await operation();
  } catch (error) {
    if (isContentionError(error) && attemptCount < MAX_ATTEMPT_COUNT)
      return runWithRetries(operation, attemptCount + 1);
    throw error;
  }
}

/** Runs random operations in batches, checks the invariants after each batch, and counts the outcomes. */
export async function runModel(
  backend: OrderBackend,
  { seed, operationCount }: { seed: string; operationCount: number },
) {
  const buyers = await openShop(backend);
  const random = createRandom(seed);
  const ledger = createLedger();
  const countByOutcome: Record<string, number> = {};
  let concurrentOperationCount = 0;
  let state = await readShopState(backend.database);

  async function runAndCount({ name, operation }: NamedOperation): Promise<void> {
    const outcome = `${name} ${await runWithRetries(operation)}`;
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }

  for (let batchIndex = 0; batchIndex * BATCH_SIZE < operationCount; batchIndex++) {
    backend.clock.nowMs +=
      batchIndex % BATCHES_PER_DAY === 0 ? DAY_MS : random.drawInteger(1, 12) * MINUTE_MS;
    ledger.stockEdits.clear();
    const batch = planBatch({ backend, buyers, ledger, random, state });

    if (isConcurrentBatch(batchIndex)) {
      await Promise.all(batch.map(runAndCount));
      concurrentOperationCount += batch.length;
    } else {
      for (const entry of batch) await runAndCount(entry);
    }

    const before = state;
    state = await readShopState(backend.database);
    try {
      checkInvariants({ before, after: state, ledger });
    } catch (cause) {
      throw new Error(
        `Batch ${batchIndex} of seed "${seed}" broke an invariant: ${batch.map(({ name }) => name).join(', ')}`,
        { cause },
      );
    }
  }
  return { countByOutcome, concurrentOperationCount, orderCount: state.orders.length };
}
