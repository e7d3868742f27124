import {
  addDays,
  countDaysBetween,
  type DeliverySlot,
  getMalaysiaDate,
  listAvailableWindows,
  MAX_SCHEDULE_DAY_COUNT,
  type SlotSettings,
} from '@petik/domain';

export interface SlotContext {
  settings: SlotSettings;
  nowMs: number;
}

/** Keeps `preferredWindow` unless it is closed on `slotDate` and another window is open. */
export function createSlot(
  input: { slotDate: string; isScheduled: boolean; preferredWindow: string } & SlotContext,
): DeliverySlot {
  const { slotDate, isScheduled, preferredWindow } = input;
  const windows = listAvailableWindows(input);
  return {
    slotDate,
    slotWindow: windows.includes(preferredWindow) ? preferredWindow : (windows[0] ?? preferredWindow),
    scheduledFor: isScheduled ? slotDate : null,
  };
}

function listOpenSlots(context: SlotContext): DeliverySlot[] {
  const today = getMalaysiaDate(context.nowMs);
  const dates = Array.from({ length: MAX_SCHEDULE_DAY_COUNT + 1 }, (_, dayCount) => addDays(today, dayCount));
  return dates.flatMap((slotDate) =>
    listAvailableWindows({ ...context, slotDate }).map((slotWindow) => ({
      slotDate,
      slotWindow,
      scheduledFor: countDaysBetween(today, slotDate) > 1 ? slotDate : null,
    })),
  );
}

/** Returns the first open slot in the buyer's usual window, else the first of all. */
export function findDefaultSlot(usualWindow: string | undefined, context: SlotContext): DeliverySlot | null {
  const openSlots = listOpenSlots(context);
  return openSlots.find(({ slotWindow }) => slotWindow === usualWindow) ?? openSlots[0] ?? null;
}

/** Returns the first open slot after `closedSlot`, else the last one before it. */
export function findReplacementSlot(closedSlot: DeliverySlot, context: SlotContext): DeliverySlot | null {
  const openSlots = listOpenSlots(context);
  const getSortKey = ({ slotDate, slotWindow }: DeliverySlot) => `${slotDate} ${slotWindow}`;
  // After midnight, an order scheduled for tomorrow is an ordinary one in the same window.
  const ordinarySlot = openSlots.find(
    (slot) => getSortKey(slot) === getSortKey(closedSlot) && slot.scheduledFor !== closedSlot.scheduledFor,
  );
  if (ordinarySlot) return ordinarySlot;

  const earlierSlots = openSlots.filter((slot) => getSortKey(slot) < getSortKey(closedSlot));
  return openSlots.find((slot) => getSortKey(slot) > getSortKey(closedSlot)) ?? earlierSlots.at(-1) ?? null;
}
