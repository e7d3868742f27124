import { createHash } from 'node:crypto';

import {
  addQty,
  DEFAULT_SHOP_SETTINGS,
  deriveSupplierFields,
  draftOrder,
  encodeOrderReference,
  OPEN_ORDER_STATUSES,
  type OperationResult,
  type Order,
  type Product,
} from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { OperationContext } from '../core/createCallable';
import type { Database } from '../core/database';
import { readDocuments, runOrderTransaction } from './orderTransaction';
import { createStatusEvent } from './saveOrderChanges';

type PlaceOrderContext = OperationContext<'placeOrder'>;
type PlaceOrderResult = OperationResult<'placeOrder'>;

/** The same request always yields the same candidates, so a retry finds the order that it already made. */
export function deriveOrderReference(userId: string, requestId: string, candidateIndex: number): string {
  return encodeOrderReference(
    createHash('sha256').update(`${userId}/${requestId}/${candidateIndex}`).digest(),
  );
}

async function countOpenUnpaidOrders(
  transaction: Transaction,
  database: Database,
  userId: string,
): Promise<number> {
  const query = database.orders
    .where('userId', '==', userId)
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .where('paymentStatus', 'in', ['unpaid', 'pending']);
  return (await transaction.get(query.count())).data().count;
}

/** Takes visibility from each supplier's own document, not from the copy on the product. */
async function readSellingTerms(
  transaction: Transaction,
  database: Database,
  { products, approvedBusinessId }: { products: Product[]; approvedBusinessId: string | null },
) {
  const supplierIds = [...new Set(products.map(({ supplierId }) => supplierId))];
  const contractPriceRefs = approvedBusinessId
    ? products.map(({ id }) => database.getContractPrices(approvedBusinessId).doc(id))
    : [];
  const getData = await readDocuments(transaction, [
    ...supplierIds.map((supplierId) => database.suppliers.doc(supplierId)),
    ...contractPriceRefs,
  ]);

  const productById = new Map<string, Product>();
  for (const product of products) {
    const supplier = getData(database.suppliers.doc(product.supplierId));
    if (supplier) productById.set(product.id, { ...product, ...deriveSupplierFields(product, supplier) });
  }
  const contractPrices = contractPriceRefs.flatMap((ref) => getData(ref) ?? []);
  const contractPriceSenByProductId = new Map(
    contractPrices.map(({ productId, priceSen }) => [productId, priceSen]),
  );
  return { productById, contractPriceSenByProductId };
}

function reserveStock(transaction: Transaction, database: Database, order: Order, products: Product[]): void {
  const qtyByProductId = new Map(order.lines.map(({ productId, qty }) => [productId, qty]));
  for (const product of products) {
    const reservedQty = addQty(product.reservedQty, qtyByProductId.get(product.id) ?? 0);
    transaction.update(database.products.doc(product.id), { reservedQty, hasOrders: true });
  }
}

/** Two read round trips and one commit, whatever the number of lines. */
async function placeOrderWithReference(
  transaction: Transaction,
  { request, caller, dependencies: { database, getNowMs } }: PlaceOrderContext,
  reference: string,
): Promise<PlaceOrderResult | { kind: 'referenceTaken' }> {
  const refs = {
    order: database.orders.doc(reference),
    user: database.users.doc(caller.uid),
    businessProfile: database.businessProfiles.doc(caller.uid),
    serviceArea: database.serviceAreas.doc(request.address.postcode),
    settings: database.shopSettings,
  };
  const productIds = [...new Set(request.lines.map(({ productId }) => productId))];
  const productRefs = productIds.map((productId) => database.products.doc(productId));
  const getData = await readDocuments(transaction, [...Object.values(refs), ...productRefs]);

  const existingOrder = getData(refs.order);
  if (existingOrder) {
    const isRetry = existingOrder.userId === caller.uid && existingOrder.requestId === request.requestId;
    return isRetry ? { kind: 'ok', orderId: existingOrder.id } : { kind: 'referenceTaken' };
  }
  // Read again inside the transaction, so that no order appears for an account that is being deleted.
  const user = getData(refs.user);
  if (!user) return { kind: 'forbidden' };

  const businessProfile = getData(refs.businessProfile);
  const products = productRefs.flatMap((ref) => getData(ref) ?? []);
  const approvedBusinessId = businessProfile?.status === 'approved' ? user.id : null;
  const [sellingTerms, openUnpaidOrderCount] = await Promise.all([
    readSellingTerms(transaction, database, { products, approvedBusinessId }),
    countOpenUnpaidOrders(transaction, database, user.id),
  ]);
  const draft = draftOrder({
    request,
    reference,
    user,
    businessProfile,
    ...sellingTerms,
    serviceArea: getData(refs.serviceArea),
    settings: getData(refs.settings) ?? DEFAULT_SHOP_SETTINGS,
    openUnpaidOrderCount,
    nowMs: getNowMs(),
  });
  if (draft.kind !== 'ok') return draft;

  const { order } = draft;
  transaction.create(refs.order, order);
  createStatusEvent(transaction, database, order, { at: order.createdAt, byUserId: user.id });
  reserveStock(transaction, database, order, products);
  return { kind: 'ok', orderId: order.id };
}

export async function placeOrder(context: PlaceOrderContext): Promise<PlaceOrderResult> {
  const { request, caller, dependencies } = context;
  for (let candidateIndex = 0; ; candidateIndex++) {
    const reference = deriveOrderReference(caller.uid, request.requestId, candidateIndex);
    const result = await runOrderTransaction(dependencies.database, (transaction) =>
      placeOrderWithReference(transaction, context, reference),
    );
    if (result.kind !== 'referenceTaken') return result;
  }
}
