import { type DeliverySlot, listPaymentOptions, type Order, validateSlot } from '@petik/domain';
import { useState } from 'react';

import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServerNow } from '../../hooks/useServerNow';
import {
  checkoutNoteValue,
  selectCartLines,
  selectChosenAddress,
  selectChosenServiceArea,
  selectIsOffline,
  selectShopSettings,
  useAppSelector,
} from '../../store';
import { type OrderAttempt, orderAttemptValue } from '../../store/orderRequest';
import { type CheckoutValues, findFormProblem } from './checkoutValues';
import { findDefaultSlot, type SlotContext } from './slotChoices';

/** A buyer who returns from a rejected order finds the same choices, unless their slot has since closed. */
function findRequestToResume(attempt: OrderAttempt | null, context: SlotContext) {
  if (!attempt || attempt.outcome === 'placed') return null;
  const isSlotOpen = validateSlot({ ...context, slot: attempt.request }) === null;
  return attempt.outcome === 'unknown' || isSlotOpen ? attempt.request : null;
}

/** Holds the fee first shown for each postcode, so that a new fee is never accepted without a tap. */
function useAcceptedDeliveryFee() {
  const serviceArea = useAppSelector(selectChosenServiceArea);
  const [feeSenByPostcode, setFeeSenByPostcode] = useState<Record<string, number>>({});

  function acceptDeliveryFee(feeSen: number) {
    if (serviceArea) setFeeSenByPostcode({ ...feeSenByPostcode, [serviceArea.postcode]: feeSen });
  }

  const acceptedDeliveryFeeSen = serviceArea ? (feeSenByPostcode[serviceArea.postcode] ?? null) : null;
  if (serviceArea && acceptedDeliveryFeeSen === null) acceptDeliveryFee(serviceArea.deliveryFeeSen);
  return { acceptedDeliveryFeeSen, acceptDeliveryFee };
}

export function useCheckoutForm(lastOrder: Order | undefined) {
  const nowMs = useServerNow();
  const settings = useAppSelector(selectShopSettings);
  const cartLines = useAppSelector(selectCartLines);
  const address = useAppSelector(selectChosenAddress);
  const serviceArea = useAppSelector(selectChosenServiceArea);
  const isOffline = useAppSelector(selectIsOffline);
  const slotContext = { settings, nowMs };
  const resumedRequest = findRequestToResume(useAppSelector(orderAttemptValue.select), slotContext);

  // Stored once found: a slot that closes is reported, never replaced unseen.
  const [slot, setSlot] = useState<DeliverySlot | null>(resumedRequest);
  const defaultSlot = slot ? null : findDefaultSlot(lastOrder?.slotWindow, slotContext);
  if (defaultSlot) setSlot(defaultSlot);
  const [chosenMethod, setPaymentMethod] = useState(resumedRequest?.paymentMethod);
  const [note, setNote] = usePersistedValue(checkoutNoteValue);
  const { acceptedDeliveryFeeSen, acceptDeliveryFee } = useAcceptedDeliveryFee();

  const paymentOptions = listPaymentOptions({ settings, serviceArea, nowMs });
  const openMethods = paymentOptions
    .filter(({ nextAvailableAt }) => nextAvailableAt === null)
    .map(({ method }) => method);
  const preferredMethod = openMethods.find((method) => method === (chosenMethod ?? lastOrder?.paymentMethod));
  const fallbackMethod = chosenMethod ? undefined : openMethods[0];

  const values: CheckoutValues = {
    lines: cartLines.map(({ productId, qty, priceSenAtAdd }) => ({
      productId,
      qty,
      acceptedPriceSen: priceSenAtAdd,
    })),
    address,
    acceptedDeliveryFeeSen,
    slot,
    note,
    paymentMethod: preferredMethod ?? fallbackMethod ?? null,
  };

  return {
    values,
    problem: findFormProblem(values, { ...slotContext, isOffline, serviceArea, paymentOptions }),
    slotContext,
    paymentOptions,
    setSlot,
    setPaymentMethod,
    setNote,
    acceptDeliveryFee,
  };
}

export type CheckoutForm = ReturnType<typeof useCheckoutForm>;
