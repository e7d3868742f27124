import {
  addDays,
  addQty,
  addressFieldsSchema,
  calculateLinePrice,
  DEFAULT_SHOP_SETTINGS,
  draftOrder,
  getMalaysiaDate,
  getMalaysiaTimeMs,
  getPriceTerms,
  holdsReservation,
  MAX_STOCK_QTY,
  MINUTE_MS,
  type Order,
  type Product,
  type ShopSettings,
} from '@petik/domain';

import type { Database } from '../../functions/src/core/database';
import type { Dependencies } from '../../functions/src/core/dependencies';
import { deriveOrderReference } from '../../functions/src/orders/placeOrder';
import { getPaymentRecordRef } from '../../functions/src/payments/paymentRecords';
import { SEED_ORDER_PLANS, type SeedOrderPlan } from './seedOrderPlans';
import { buildSeedPriceHistory } from './seedPriceHistory';
import { simulateSeedOrder } from './simulateSeedOrder';

async function readBuyer(database: Database, userId: string) {
  const user = (await database.users.doc(userId).get()).data();
  if (!user) throw new Error(`userId "${userId}" must be seeded before its orders`);
  const address = addressFieldsSchema.parse((await database.getAddresses(userId).doc('0').get()).data());
  const contractPrices = (await database.getContractPrices(userId).get()).docs.map((snapshot) =>
    snapshot.data(),
  );
  return {
    user,
    address,
    businessProfile: (await database.businessProfiles.doc(userId).get()).data(),
    serviceArea: (await database.serviceAreas.doc(address.postcode).get()).data(),
    contractPriceSenByProductId: new Map(
      contractPrices.map(({ productId, priceSen }) => [productId, priceSen]),
    ),
  };
}

/** An order for a later date is minutes old, so that its payment is still pending. Others are from the day before. */
function getPlacementTimeMs(plan: SeedOrderPlan, planIndex: number, nowMs: number): number {
  if (plan.dayOffset > 0) return nowMs - (3 + plan.steps.length * 2) * MINUTE_MS - planIndex;
  return (
    getMalaysiaTimeMs(addDays(getMalaysiaDate(nowMs), plan.dayOffset - 1), '20:00') + planIndex * MINUTE_MS
  );
}

/** Returns the product at its price on `date`, and with enough stock for any order. */
function getProductOnDate(product: Product, date: string, today: string): Product {
  const history = buildSeedPriceHistory(product, today);
  const terms = history.find((entry) => entry.date === date) ?? history.at(-1) ?? product;
  return { ...product, ...getPriceTerms(terms), stockQty: MAX_STOCK_QTY };
}

function placeSeedOrder(input: {
  plan: SeedOrderPlan;
  planIndex: number;
  buyer: Awaited<ReturnType<typeof readBuyer>>;
  products: Product[];
  settings: ShopSettings;
  nowMs: number;
}): Order {
  const { plan, planIndex, buyer, settings, nowMs } = input;
  const today = getMalaysiaDate(nowMs);
  const placedAt = getPlacementTimeMs(plan, planIndex, nowMs);
  const pricedLines = Object.entries(plan.qtyByProductId).flatMap(([productId, qty]) => {
    const product = input.products.find(({ id }) => id === productId);
    return product ? { product: getProductOnDate(product, getMalaysiaDate(placedAt), today), qty } : [];
  });
  const lines = pricedLines.map(({ product, qty }) => {
    const isApprovedBusiness = buyer.businessProfile?.status === 'approved';
    const contractPriceSen = buyer.contractPriceSenByProductId.get(product.id);
    const { unitPriceSen } = calculateLinePrice({ product, qty, isApprovedBusiness, contractPriceSen });
    return { productId: product.id, qty, acceptedPriceSen: unitPriceSen };
  });

  const requestId = `sample-${planIndex}`;
  const slotDate = addDays(today, plan.dayOffset);
  const draft = draftOrder({
    ...buyer,
    request: {
      requestId,
      lines,
      address: buyer.address,
      acceptedDeliveryFeeSen: buyer.serviceArea?.deliveryFeeSen ?? 0,
      slotDate,
      slotWindow: settings.deliveryWindows[plan.windowIndex] ?? '',
      scheduledFor: plan.isScheduled ? slotDate : null,
      note: plan.note ?? '',
      paymentMethod: plan.paymentMethod,
    },
    reference: deriveOrderReference(plan.userId, requestId, 0),
    productById: new Map(pricedLines.map(({ product }) => [product.id, product])),
    settings,
    openUnpaidOrderCount: 0,
    // The slot rules see the date that `dayOffset` counts from, also in the first minutes after midnight.
    nowMs: plan.dayOffset > 0 ? Math.max(placedAt, getMalaysiaTimeMs(today)) : placedAt,
  });
  if (draft.kind !== 'ok') throw new Error(`Seed order ${planIndex} was rejected: ${JSON.stringify(draft)}`);
  return { ...draft.order, createdAt: placedAt };
}

/** Writes sample orders through the real domain rules, in one batch. Run it after the catalog, shop and users. */
export async function seedOrders({ database, getNowMs }: Dependencies): Promise<void> {
  const nowMs = getNowMs();
  const products = (await database.products.get()).docs.map((snapshot) => snapshot.data());
  const settings = (await database.shopSettings.get()).data() ?? DEFAULT_SHOP_SETTINGS;
  const buyerById = {
    'seed-consumer': await readBuyer(database, 'seed-consumer'),
    'seed-business': await readBuyer(database, 'seed-business'),
    'seed-pending': await readBuyer(database, 'seed-pending'),
  };

  const batch = database.firestore.batch();
  const reservedQtyByProductId = new Map<string, number>();
  for (const [planIndex, plan] of SEED_ORDER_PLANS.entries()) {
    const placedOrder = placeSeedOrder({
      plan,
      planIndex,
      buyer: buyerById[plan.userId],
      products,
      settings,
      nowMs,
    });
    const { order, events, records } = simulateSeedOrder(placedOrder, plan.steps, nowMs);

    batch.set(database.orders.doc(order.id), order);
    for (const event of events) batch.set(database.getStatusEvents(order.id).doc(event.status), event);
    for (const record of records) {
      const recordRef = getPaymentRecordRef(database, record);
      batch.set(recordRef, { ...record, id: recordRef.id });
    }
    for (const { productId, qty } of order.lines) {
      const reservedQty = reservedQtyByProductId.get(productId) ?? 0;
      reservedQtyByProductId.set(
        productId,
        holdsReservation(order.status) ? addQty(reservedQty, qty) : reservedQty,
      );
    }
  }
  for (const [productId, reservedQty] of reservedQtyByProductId) {
    batch.update(database.products.doc(productId), { reservedQty, hasOrders: true });
  }
  await batch.commit();
}
