import { DAY_MS } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';
import { readPdfPages } from '../../test/support/readPdfPages';
import type { TestCaller } from '../../test/support/testBackend';

async function createBackendWithOrder() {
  const backend = await createOrderBackend();
  const orderId = await backend.placeOrder();
  return {
    ...backend,
    orderId,
    packOrder: () => backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'packed' }),
    exportInvoice: (caller: TestCaller) =>
      backend.callFunction('exportInvoice', { orderId, locale: 'en' }, caller),
  };
}

describe('exportInvoice', () => {
  it.each(['buyer', 'staff'] as const)('returns the PDF of a packed order to its %s', async (callerName) => {
    const backend = await createBackendWithOrder();
    await backend.packOrder();

    expect(await backend.exportInvoice(backend[callerName])).toMatchObject({
      kind: 'ok',
      fileName: `petik-invoice-${backend.orderId}.pdf`,
      mimeType: 'application/pdf',
    });
  });

  it('returns notFound to another buyer', async () => {
    const { packOrder, exportInvoice, addUser } = await createBackendWithOrder();
    await packOrder();

    expect(await exportInvoice(await addUser())).toEqual({ kind: 'notFound' });
  });

  it('returns notPacked before packing', async () => {
    const { exportInvoice, buyer } = await createBackendWithOrder();

    expect(await exportInvoice(buyer)).toEqual({ kind: 'notPacked' });
  });

  it('dates the invoice by the first move to packed or later', async () => {
    const { orderId, clock, advanceOrder, exportInvoice, buyer } = await createBackendWithOrder();
    clock.nowMs += 2 * DAY_MS;
    await advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'out_for_delivery' });
    clock.nowMs += DAY_MS;
    await advanceOrder({
      orderId,
      fromStatus: 'out_for_delivery',
      toStatus: 'delivered',
      isCashCollected: true,
    });

    const result = await exportInvoice(buyer);

    const [pageText] = await readPdfPages(Buffer.from(result.kind === 'ok' ? result.base64 : '', 'base64'));
    expect(pageText).toContain(
      'Invoice date 13 January 2027 Order date 11 January 2027 Delivery date 12 January 2027',
    );
  });
});
