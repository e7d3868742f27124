import type { Product } from '../catalog/productSchema';
import { MAX_BUSINESS_UNPAID_ORDER_COUNT, MAX_CONSUMER_UNPAID_ORDER_COUNT } from '../common/limits';
import { checkLine, mergeLinesByProduct } from '../pricing/lineCheck';
import { validateSlot } from '../shop/deliverySlots';
import type { ServiceArea, ShopSettings } from '../shop/shopSchemas';
import type { BusinessProfile } from '../users/businessSchemas';
import type { User } from '../users/userSchemas';
import type { Order, OrderLine } from './orderSchema';
import { getInitialStatus } from './orderStatus';
import { calculateOrderTotals } from './orderTotals';
import { listPaymentOptions } from './paymentOptions';
import { PAYMENT_TIMEOUT_MS } from './paymentState';
import type { ChangedLine, CheckoutProblem, OrderRejection, PlaceOrderRequest } from './placeOrderRequest';

/** A request, and the state of the shop that it is checked against. */
export interface OrderDraftInput {
  request: PlaceOrderRequest;
  reference: string;
  user: User;
  businessProfile: BusinessProfile | undefined;
  productById: ReadonlyMap<string, Product>;
  contractPriceSenByProductId: ReadonlyMap<string, number>;
  serviceArea: ServiceArea | undefined;
  settings: ShopSettings;
  openUnpaidOrderCount: number;
  nowMs: number;
}

function priceLines({ request, businessProfile, productById, contractPriceSenByProductId }: OrderDraftInput) {
  const lines: OrderLine[] = [];
  const changedLines: ChangedLine[] = [];
  for (const { productId, qty, acceptedPriceSen } of mergeLinesByProduct(request.lines)) {
    const product = productById.get(productId);
    const { price, problems } = checkLine({
      product,
      qty,
      acceptedPriceSen,
      isApprovedBusiness: businessProfile?.status === 'approved',
      contractPriceSen: contractPriceSenByProductId.get(productId),
    });
    if (!product || !price || problems.length > 0) {
      changedLines.push({ productId, problems });
      continue;
    }
    lines.push({
      productId,
      nameSnapshot: product.names,
      imageUrl: product.imageUrls[0] ?? null,
      unit: product.unit,
      qty,
      packedQty: null,
      retailPriceSen: product.retailPriceSen,
      ...price,
    });
  }
  return { lines, changedLines };
}

function listCheckoutProblems(input: OrderDraftInput): CheckoutProblem[] {
  const { request, businessProfile, serviceArea, settings, nowMs } = input;
  const problems: CheckoutProblem[] = [];

  if (!serviceArea?.active) {
    problems.push({ kind: 'areaNotServed' });
  } else if (serviceArea.deliveryFeeSen !== request.acceptedDeliveryFeeSen) {
    problems.push({ kind: 'deliveryFeeChanged', currentDeliveryFeeSen: serviceArea.deliveryFeeSen });
  }

  const slotProblem = validateSlot({ slot: request, settings, nowMs });
  if (slotProblem) problems.push({ kind: 'slotUnavailable', slotProblem });

  const paymentOption = listPaymentOptions(input).find(({ method }) => method === request.paymentMethod);
  if (!paymentOption || paymentOption.nextAvailableAt !== null) {
    problems.push({ kind: 'paymentMethodUnavailable' });
  }

  const maxOrderCount =
    businessProfile?.status === 'approved'
      ? MAX_BUSINESS_UNPAID_ORDER_COUNT
      : MAX_CONSUMER_UNPAID_ORDER_COUNT;
  if (input.openUnpaidOrderCount >= maxOrderCount)
    problems.push({ kind: 'tooManyUnpaidOrders', maxOrderCount });
  return problems;
}

/** Builds the order that a request asks for, or lists everything that stops it. */
export function draftOrder(input: OrderDraftInput): { kind: 'ok'; order: Order } | OrderRejection {
  const { request, reference, user, businessProfile, nowMs } = input;
  const { lines, changedLines } = priceLines(input);
  const checkoutProblems = listCheckoutProblems(input);
  if (changedLines.length > 0 || checkoutProblems.length > 0) {
    return { kind: 'rejected', changedLines, checkoutProblems };
  }

  const isCashOnDelivery = request.paymentMethod === 'cod';
  const company = businessProfile?.status === 'rejected' ? undefined : businessProfile;
  const order: Order = {
    id: reference,
    reference,
    requestId: request.requestId,
    userId: user.id,
    buyer: {
      name: user.name,
      phone: user.phone,
      companyName: company?.companyName ?? null,
      regNo: company?.regNo ?? null,
    },
    tier: lines.some(({ tier }) => tier === 'wholesale') ? 'wholesale' : 'retail',
    addressSnapshot: request.address,
    slotDate: request.slotDate,
    slotWindow: request.slotWindow,
    scheduledFor: request.scheduledFor,
    note: request.note,
    lines,
    status: getInitialStatus(request),
    cancellation: null,
    paymentMethod: request.paymentMethod,
    paymentStatus: isCashOnDelivery ? 'unpaid' : 'pending',
    paymentDueAt: isCashOnDelivery ? null : nowMs + PAYMENT_TIMEOUT_MS,
    paymentReportedAt: null,
    paymentIssue: null,
    ...calculateOrderTotals(lines, request.acceptedDeliveryFeeSen),
    paidSen: 0,
    refundedSen: 0,
    createdAt: nowMs,
  };
  return { kind: 'ok', order };
}
