import type { Product } from '../catalog/productSchema';
import { subtractQty, sumQty } from '../common/quantity';
import { sortByDelivery } from './orderQueue';
import type { Order, OrderLine } from './orderSchema';
import { holdsReservation } from './orderStatus';

type ProductById = Record<string, Product | undefined>;

export interface LineSupply {
  /** The part of the line that the stock does not cover. */
  shortQty: number;
  /** The product is archived, or its supplier is no longer approved. */
  isHidden: boolean;
}

/** By order ID, then product ID. Only lines that are short or hidden have an entry. */
export type SupplyProblems = Record<string, Record<string, LineSupply> | undefined>;

/** Shares each product's stock among the unpacked orders, earliest delivery first, and reports what is left short. */
export function findSupplyProblems(openOrders: Order[], productById: ProductById): SupplyProblems {
  const remainingQtyByProductId = new Map<string, number>();
  const problems: SupplyProblems = {};

  for (const order of sortByDelivery(openOrders.filter(({ status }) => holdsReservation(status)))) {
    for (const { productId, qty } of order.lines) {
      const product = productById[productId];
      if (!product) continue;
      const remainingQty = remainingQtyByProductId.get(productId) ?? product.stockQty;
      remainingQtyByProductId.set(productId, Math.max(0, subtractQty(remainingQty, qty)));

      const supply = { shortQty: Math.max(0, subtractQty(qty, remainingQty)), isHidden: !product.isVisible };
      if (supply.shortQty > 0 || supply.isHidden)
        problems[order.id] = { ...problems[order.id], [productId]: supply };
    }
  }
  return problems;
}

export interface PickListItem
  extends Pick<OrderLine, 'productId' | 'nameSnapshot' | 'imageUrl' | 'unit'>, LineSupply {
  totalQty: number;
  orders: { order: Order; qty: number; shortQty: number }[];
}

export interface PickList {
  /** `supplierName` is null for products that are not in the catalog. */
  suppliers: { supplierId: string; supplierName: string | null; items: PickListItem[] }[];
  orderCount: number;
  /** Orders for the date that are left out, because they cannot be packed before they are paid. */
  awaitingPaymentCount: number;
}

/** Returns the date on which an unpacked order is picked: its own, or today once that has passed. */
export function getPickDate(order: Pick<Order, 'slotDate'>, today: string): string {
  return order.slotDate < today ? today : order.slotDate;
}

function listPickItems(orders: Order[], problems: SupplyProblems): PickListItem[] {
  const itemByProductId = new Map<string, PickListItem>();
  for (const order of orders) {
    for (const { productId, nameSnapshot, imageUrl, unit, qty } of order.lines) {
      const { shortQty = 0, isHidden = false } = problems[order.id]?.[productId] ?? {};
      const item = itemByProductId.get(productId) ?? {
        productId,
        nameSnapshot,
        imageUrl,
        unit,
        isHidden,
        totalQty: 0,
        shortQty: 0,
        orders: [],
      };
      item.totalQty = sumQty([item.totalQty, qty]);
      item.shortQty = sumQty([item.shortQty, shortQty]);
      item.orders.push({ order, qty, shortQty });
      itemByProductId.set(productId, item);
    }
  }
  return [...itemByProductId.values()];
}

/** Totals what is still to pack for `date`, by supplier. `openOrders` holds every date, as they share the stock. */
export function buildPickList(input: {
  openOrders: Order[];
  productById: ProductById;
  date: string;
  today: string;
}): PickList {
  const { openOrders, productById, date, today } = input;
  const unpackedOrders = openOrders.filter(
    (order) => holdsReservation(order.status) && getPickDate(order, today) === date,
  );
  const orders = sortByDelivery(unpackedOrders.filter(({ paymentStatus }) => paymentStatus !== 'pending'));

  const supplierById = new Map<string, PickList['suppliers'][number]>();
  for (const item of listPickItems(orders, findSupplyProblems(openOrders, productById))) {
    const { supplierId = '', supplierName = null } = productById[item.productId] ?? {};
    const supplier = supplierById.get(supplierId) ?? { supplierId, supplierName, items: [] };
    supplier.items.push(item);
    supplierById.set(supplierId, supplier);
  }
  return {
    suppliers: [...supplierById.values()],
    orderCount: orders.length,
    awaitingPaymentCount: unpackedOrders.length - orders.length,
  };
}
