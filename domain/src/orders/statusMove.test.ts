import { describe, expect, it } from 'vitest';

import { buildOrder, buildOrderLine } from '../testing';
import { applyStatusMove, statusMoveSchema } from './statusMove';

const order = buildOrder({
  status: 'confirmed',
  lines: [
    buildOrderLine({ productId: 'bayam', qty: 10 }),
    buildOrderLine({ productId: 'corn', qty: 4, unit: 'piece' }),
  ],
});

function packOrder(packedQtyByProductId: Record<string, number>, startOrder = order) {
  const packedLines = Object.entries(packedQtyByProductId).map(([productId, packedQty]) => ({
    productId,
    packedQty,
  }));
  return applyStatusMove(
    startOrder,
    statusMoveSchema.parse({ orderId: 'a', fromStatus: 'confirmed', toStatus: 'packed', packedLines }),
  );
}

describe('applyStatusMove', () => {
  it('packs a line down to zero and leaves a full line unmarked', () => {
    expect(packOrder({ bayam: 10, corn: 0 })).toMatchObject({
      order: {
        lines: [{ packedQty: null }, { packedQty: 0, lineTotalSen: 0 }],
        subtotalSen: 3500,
        totalSen: 4300,
      },
    });
  });

  it.each([
    { description: 'more than was ordered', productId: 'bayam', packedQty: 10.5 },
    { description: 'part of a piece', productId: 'corn', packedQty: 1.5 },
    { description: 'a product that was not ordered', productId: 'leek', packedQty: 1 },
  ])('refuses $description', ({ productId, packedQty }) => {
    expect(packOrder({ [productId]: packedQty })).toEqual({ kind: 'invalidPackedQty', productId });
  });

  it('does not report a full packing as done when someone else packed the order short', () => {
    const lines = [buildOrderLine({ productId: 'bayam', qty: 10, packedQty: 6 })];

    expect(packOrder({}, buildOrder({ status: 'packed', lines }))).toEqual({
      kind: 'statusChanged',
      status: 'packed',
    });
  });

  it('refuses to pack nothing, which would charge only for delivery', () => {
    expect(packOrder({ bayam: 0, corn: 0 })).toEqual({ kind: 'nothingPacked' });
  });

  it('marks a part-paid cash order paid when the short supply cancels its balance', () => {
    expect(packOrder({ corn: 0 }, { ...order, paidSen: 4300 })).toMatchObject({
      order: { paymentStatus: 'paid', paymentIssue: null },
    });
  });
});

describe('statusMoveSchema', () => {
  it.each([
    { fromStatus: 'placed', toStatus: 'cancelled' },
    { fromStatus: 'delivered', toStatus: 'delivered' },
    { fromStatus: 'packed', toStatus: 'delivered', packedLines: [{ productId: 'bayam', packedQty: 1 }] },
    { fromStatus: 'confirmed', toStatus: 'packed', isCashCollected: true },
  ])('refuses %j', (move) => {
    expect(statusMoveSchema.safeParse({ orderId: 'a', ...move }).error?.issues).toMatchObject([
      { message: 'invalidMove' },
    ]);
  });
});
