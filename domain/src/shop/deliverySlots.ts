import {
  addDays,
  countDaysBetween,
  getMalaysiaDate,
  getMalaysiaTimeMs,
  MINUTE_MS,
  splitTimeRange,
} from '../common/malaysiaTime';
import type { ShopSettings } from './shopSchemas';

export const SAME_DAY_CUTOFF_TIME = '18:00';
export const MAX_SCHEDULE_DAY_COUNT = 14;
const WINDOW_LEAD_TIME_MS = 60 * MINUTE_MS;

export type SlotSettings = Pick<ShopSettings, 'deliveryWindows' | 'closedDates'>;

export interface DeliverySlot {
  slotDate: string;
  slotWindow: string;
  /** Equal to `slotDate` for a scheduled order; null for an ordinary one. */
  scheduledFor: string | null;
}

export type SlotProblem = 'dateOutOfRange' | 'pastCutoff' | 'closedDate' | 'windowUnavailable';

/** Returns today up to and including 18:00:00 in Malaysia, and tomorrow after that. */
export function getEarliestSlotDate(nowMs: number): string {
  const today = getMalaysiaDate(nowMs);
  return nowMs <= getMalaysiaTimeMs(today, SAME_DAY_CUTOFF_TIME) ? today : addDays(today, 1);
}

function getWindowDeadlineMs(slotDate: string, slotWindow: string): number {
  const startMs = getMalaysiaTimeMs(slotDate, splitTimeRange(slotWindow).startTime);
  return Math.min(startMs - WINDOW_LEAD_TIME_MS, getMalaysiaTimeMs(slotDate, SAME_DAY_CUTOFF_TIME));
}

export function listAvailableWindows(input: {
  slotDate: string;
  settings: SlotSettings;
  nowMs: number;
}): string[] {
  const { slotDate, settings, nowMs } = input;
  if (settings.closedDates.includes(slotDate)) return [];
  return settings.deliveryWindows.filter((slotWindow) => nowMs <= getWindowDeadlineMs(slotDate, slotWindow));
}

/** Finds the first date with an open window, and the last moment to order for that date. */
export function findNextDelivery(input: {
  settings: SlotSettings;
  nowMs: number;
}): { slotDate: string; orderByMs: number } | null {
  const today = getMalaysiaDate(input.nowMs);
  for (let dayCount = 0; dayCount <= MAX_SCHEDULE_DAY_COUNT; dayCount++) {
    const slotDate = addDays(today, dayCount);
    const lastWindow = listAvailableWindows({ ...input, slotDate }).at(-1);
    if (lastWindow) return { slotDate, orderByMs: getWindowDeadlineMs(slotDate, lastWindow) };
  }
  return null;
}

function isSlotDateInRange({ slotDate, scheduledFor }: DeliverySlot, nowMs: number): boolean {
  const daysAhead = countDaysBetween(getMalaysiaDate(nowMs), slotDate);
  if (scheduledFor === null) return daysAhead === 0 || daysAhead === 1;
  return scheduledFor === slotDate && daysAhead >= 1 && daysAhead <= MAX_SCHEDULE_DAY_COUNT;
}

export function validateSlot(input: {
  slot: DeliverySlot;
  settings: SlotSettings;
  nowMs: number;
}): SlotProblem | null {
  const { slot, settings, nowMs } = input;
  if (!isSlotDateInRange(slot, nowMs)) return 'dateOutOfRange';
  if (slot.slotDate < getEarliestSlotDate(nowMs)) return 'pastCutoff';
  if (settings.closedDates.includes(slot.slotDate)) return 'closedDate';
  const availableWindows = listAvailableWindows({ slotDate: slot.slotDate, settings, nowMs });
  return availableWindows.includes(slot.slotWindow) ? null : 'windowUnavailable';
}
