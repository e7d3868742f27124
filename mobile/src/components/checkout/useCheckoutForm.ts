import { type DeliverySlot, listPaymentOptions, type Order, type PaymentMethod } from '@petik/domain';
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
import { type CheckoutValues, findFormProblem } from './checkoutValues';
import { useCheckoutChoices } from './useCheckoutChoices';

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
  const [{ slot, paymentMethod: chosenMethod }, changeChoices] = useCheckoutChoices(
    lastOrder?.slotWindow,
    slotContext,
  );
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
    setSlot: (newSlot: DeliverySlot) => changeChoices({ slot: newSlot }),
    setPaymentMethod: (paymentMethod: PaymentMethod) => changeChoices({ paymentMethod }),
    setNote,
    acceptDeliveryFee,
  };
}

export type CheckoutForm = ReturnType<typeof useCheckoutForm>;
