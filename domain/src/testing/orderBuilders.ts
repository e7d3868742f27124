import { calculateLineTotalSen, sumSen } from '../common/money';
import type { Order, OrderLine } from '../orders/orderSchema';
import { addressFieldsSchema } from '../users/addressSchema';
import { buildAddress, buildProduct, TEST_NOW_MS } from './builders';

export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  const { qty = 10, unitPriceSen = 350, packedQty = null } = overrides;
  return {
    productId: 'bayam',
    nameSnapshot: buildProduct().names,
    imageUrl: null,
    unit: 'kg',
    qty,
    packedQty,
    tier: 'retail',
    unitPriceSen,
    retailPriceSen: 350,
    lineTotalSen: calculateLineTotalSen(packedQty ?? qty, unitPriceSen),
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  const { lines = [buildOrderLine()], deliveryFeeSen = 800 } = overrides;
  const subtotalSen = sumSen(lines.map((line) => line.lineTotalSen));
  return {
    id: 'test-order',
    reference: 'PK7M4Q2X',
    requestId: 'test-request',
    userId: 'test-user',
    buyer: { name: 'Test User', phone: '+60123456789', companyName: null, regNo: null },
    tier: 'retail',
    addressSnapshot: addressFieldsSchema.parse(buildAddress()),
    slotDate: '2027-01-12',
    slotWindow: '07:00-10:00',
    scheduledFor: null,
    note: '',
    lines,
    status: 'placed',
    cancellation: null,
    paymentMethod: 'cod',
    paymentStatus: 'unpaid',
    paymentDueAt: null,
    paymentReportedAt: null,
    paymentIssue: null,
    subtotalSen,
    deliveryFeeSen,
    totalSen: subtotalSen + deliveryFeeSen,
    paidSen: 0,
    refundedSen: 0,
    createdAt: TEST_NOW_MS,
    ...overrides,
  };
}
