import {
  DEFAULT_SHOP_SETTINGS,
  getMalaysiaDate,
  isPackedStatus,
  type OperationResult,
  type Order,
} from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import type { Database } from '../core/database';

/** Returns the date of the move that fixed the quantities. Staff may skip `packed` for a later status. */
async function readInvoiceDate(database: Database, order: Order): Promise<string> {
  const { docs } = await database.getStatusEvents(order.id).orderBy('at').get();
  const packingEvent = docs.map((snapshot) => snapshot.data()).find(({ status }) => isPackedStatus(status));
  return packingEvent ? getMalaysiaDate(packingEvent.at) : order.slotDate;
}

export async function exportInvoice({
  request: { orderId, locale },
  caller,
  dependencies: { database },
}: OperationContext<'exportInvoice'>): Promise<OperationResult<'exportInvoice'>> {
  const order = (await database.orders.doc(orderId).get()).data();
  if (!order || (order.userId !== caller.uid && caller.user.role !== 'staff')) return { kind: 'notFound' };
  if (!isPackedStatus(order.status)) return { kind: 'notPacked' };

  const [{ renderInvoice }, settingsSnapshot, invoiceDate] = await Promise.all([
    import('./invoice/renderInvoice'),
    database.shopSettings.get(),
    readInvoiceDate(database, order),
  ]);
  const settings = settingsSnapshot.data() ?? DEFAULT_SHOP_SETTINGS;
  const bytes = await renderInvoice({ order, settings, invoiceDate, locale });
  return {
    kind: 'ok',
    fileName: `petik-invoice-${order.reference}.pdf`,
    mimeType: 'application/pdf',
    base64: bytes.toString('base64'),
  };
}
