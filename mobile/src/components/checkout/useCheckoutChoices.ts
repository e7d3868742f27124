import { MINUTE_MS, validateSlot } from '@petik/domain';
import { useState } from 'react';

import { type RootState, useAppStore } from '../../store';
import { type CheckoutChoices, checkoutChoicesValue } from '../../store/checkoutChoices';
import { findDefaultSlot, type SlotContext } from './slotChoices';

/** Covers a visit to the cart, and keeps an abandoned date from applying to a later order. */
const CHOICE_LIFETIME_MS = 60 * MINUTE_MS;

function selectRecentChoices(state: RootState, context: SlotContext): CheckoutChoices {
  const stored = checkoutChoicesValue.select(state);
  if (!stored || context.nowMs - stored.chosenAt > CHOICE_LIFETIME_MS)
    return { slot: null, paymentMethod: null };

  const isSlotOpen = stored.slot !== null && validateSlot({ ...context, slot: stored.slot }) === null;
  return { slot: isSlotOpen ? stored.slot : null, paymentMethod: stored.paymentMethod };
}

/** Holds the slot and payment method. A buyer who leaves Checkout and soon returns finds the same ones. */
export function useCheckoutChoices(usualWindow: string | undefined, context: SlotContext) {
  const store = useAppStore();
  const [choices, setChoices] = useState(() => selectRecentChoices(store.getState(), context));

  // Stored once found: a slot that closes is reported, never replaced unseen.
  const defaultSlot = choices.slot ? null : findDefaultSlot(usualWindow, context);
  if (defaultSlot) setChoices({ ...choices, slot: defaultSlot });

  function changeChoices(change: Partial<CheckoutChoices>) {
    const newChoices = { ...choices, ...change };
    setChoices(newChoices);
    store.dispatch(checkoutChoicesValue.set({ ...newChoices, chosenAt: context.nowMs }));
  }

  return [choices, changeChoices] as const;
}
