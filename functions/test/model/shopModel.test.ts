import { expect, it } from 'vitest';

import { listMissingIndexes } from '../support/listMissingIndexes';
import { createOrderBackend } from '../support/orderFixtures';
import { runModel } from './runModel';

/** With this seed, the sequential batches alone reach every required outcome. Most seeds need a longer run. */
const seed = process.env.PETIK_MODEL_SEED ?? '2';
const operationCount = Number(process.env.PETIK_MODEL_OPERATION_COUNT ?? 280);
const TIMEOUT_PER_OPERATION_MS = 1_000;

/** A run that misses one of these has not tested the invariants against it. */
const REQUIRED_OUTCOMES = {
  placeOrder: ['ok', 'sameOrder', 'insufficientStock', 'priceChanged', 'unavailable'],
  cancelOrder: ['ok', 'statusChanged'],
  reportPayment: ['ok'],
  deleteAccount: ['ok', 'blocked'],
  advanceOrders: ['ok', 'packedShort', 'cashCollected', 'statusChanged', 'paymentPending'],
  cancelOrderAsStaff: ['released', 'restocked', 'writtenOff'],
  recordPayment: ['ok'],
  recordRefund: ['ok', 'aboveRefundDue'],
  publishPriceSheet: ['ok', 'alreadyPublished'],
  updateProduct: ['ok', 'belowReserved', 'conflict'],
  paymentCallback: ['exactAmount', 'wrongAmount', 'late', 'duplicate', 'cancelled', 'ignored'],
  expireUnpaidOrders: ['changed'],
  confirmScheduledOrders: ['changed'],
};

it(
  `keeps stock, totals, events and money consistent through ${operationCount} operations of seed "${seed}"`,
  { timeout: operationCount * TIMEOUT_PER_OPERATION_MS },
  async ({ annotate }) => {
    const backend = await createOrderBackend();

    const report = await runModel(backend, { seed, operationCount });

    await annotate(JSON.stringify(report, null, 2));
    const outcomes = Object.keys(report.countByOutcome);
    const requiredOutcomes = Object.entries(REQUIRED_OUTCOMES).flatMap(([name, kinds]) =>
      kinds.map((kind) => `${name} ${kind}`),
    );
    expect(requiredOutcomes.filter((outcome) => !outcomes.includes(outcome))).toEqual([]);
    expect(outcomes.filter((outcome) => /failed|invalidRequest|invalidBody/.test(outcome))).toEqual([]);
    expect(report.concurrentOperationCount).toBeGreaterThan(0);
    expect(await listMissingIndexes(backend.projectId)).toEqual([]);
  },
);
