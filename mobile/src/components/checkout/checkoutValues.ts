import {
  type AddressFields,
  calculateLineTotalSen,
  calculateOrderTotals,
  type CheckoutProblem,
  type DeliverySlot,
  noteSchema,
  type PaymentMethod,
  type PaymentOption,
  type PlaceOrderRequest,
  type ServiceArea,
  validateSlot,
} from '@petik/domain';

import type { SlotContext } from './slotChoices';

export interface CheckoutValues {
  lines: PlaceOrderRequest['lines'];
  address: AddressFields | null;
  /** Null without an address that is served. */
  acceptedDeliveryFeeSen: number | null;
  slot: DeliverySlot | null;
  note: string;
  paymentMethod: PaymentMethod | null;
}

export type FormProblem =
  CheckoutProblem | { kind: 'offline' | 'noAddress' | 'noSlot' | 'noPaymentMethod' | 'invalidNote' };

export interface CheckoutRejection {
  request: PlaceOrderRequest;
  checkoutProblems: CheckoutProblem[];
}

export function calculateAcceptedTotals(lines: PlaceOrderRequest['lines'], deliveryFeeSen: number) {
  const lineTotals = lines.map(({ qty, acceptedPriceSen }) => ({
    lineTotalSen: calculateLineTotalSen(qty, acceptedPriceSen),
  }));
  return calculateOrderTotals(lineTotals, deliveryFeeSen);
}

/** Finds the first problem that the app can see for itself. Prices and stock are left to the server. */
export function findFormProblem(
  values: CheckoutValues,
  context: SlotContext & {
    isOffline: boolean;
    serviceArea: ServiceArea | null | undefined;
    paymentOptions: PaymentOption[];
  },
): FormProblem | null {
  const { address, slot, note, paymentMethod } = values;
  if (context.isOffline) return { kind: 'offline' };
  if (!address) return { kind: 'noAddress' };
  if (context.serviceArea === null) return { kind: 'areaNotServed' };
  if (!slot) return { kind: 'noSlot' };
  const slotProblem = validateSlot({ ...context, slot });
  if (slotProblem) return { kind: 'slotUnavailable', slotProblem };
  if (!noteSchema.safeParse(note).success) return { kind: 'invalidNote' };
  if (paymentMethod || context.serviceArea === undefined) return null;
  const hasOtherMethod = context.paymentOptions.some(({ nextAvailableAt }) => nextAvailableAt === null);
  return { kind: hasOtherMethod ? 'paymentMethodUnavailable' : 'noPaymentMethod' };
}

/** Finds the first problem in the server's rejection that the buyer has not changed the form for. */
export function findRemainingProblem(
  { request, checkoutProblems }: CheckoutRejection,
  { address, acceptedDeliveryFeeSen, slot, paymentMethod }: CheckoutValues,
): CheckoutProblem | null {
  const isSameArea = address?.postcode === request.address.postcode;
  const remainsByKind: Record<CheckoutProblem['kind'], boolean> = {
    areaNotServed: isSameArea,
    deliveryFeeChanged: isSameArea && acceptedDeliveryFeeSen === request.acceptedDeliveryFeeSen,
    slotUnavailable: slot?.slotDate === request.slotDate && slot.slotWindow === request.slotWindow,
    paymentMethodUnavailable: paymentMethod === request.paymentMethod,
    tooManyUnpaidOrders: true,
  };
  return checkoutProblems.find(({ kind }) => remainsByKind[kind]) ?? null;
}

/** Returns null while a value is missing. */
export function buildOrderDraft(values: CheckoutValues): Omit<PlaceOrderRequest, 'requestId'> | null {
  const { lines, address, acceptedDeliveryFeeSen, slot, note, paymentMethod } = values;
  if (!address || acceptedDeliveryFeeSen === null || !slot || !paymentMethod) return null;
  const { label, line1, city, postcode, state } = address;
  return {
    lines,
    address: { label, line1, city, postcode, state },
    acceptedDeliveryFeeSen,
    slotDate: slot.slotDate,
    slotWindow: slot.slotWindow,
    scheduledFor: slot.scheduledFor,
    note: note.trim(),
    paymentMethod,
  };
}
