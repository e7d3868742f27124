import { splitTimeRange } from '@petik/domain';

/** Every half hour from `00:00` to `24:00`. */
const TIMES = Array.from({ length: 49 }, (_, index) => {
  return `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`;
});
export const WHOLE_HOURS = TIMES.slice(1).filter((time) => time.endsWith(':00'));
const LAST_INDEX = TIMES.length - 1;
const DEFAULT_WINDOW_STEP_COUNT = 6;

export const findTimeIndex = (time: string) => TIMES.findIndex((candidate) => candidate >= time);

/** Keeps the range inside one day and at least half an hour long. */
export function createTimeRange(startIndex: number, endIndex: number): string {
  const validStartIndex = Math.max(0, Math.min(startIndex, LAST_INDEX - 1));
  const validEndIndex = Math.max(validStartIndex + 1, Math.min(endIndex, LAST_INDEX));
  return `${TIMES[validStartIndex]}-${TIMES[validEndIndex]}`;
}

/** Suggests three hours from the end of the last window. */
export function suggestNextWindow(deliveryWindows: string[]): string {
  const lastWindow = deliveryWindows.at(-1);
  const startIndex = findTimeIndex(lastWindow ? splitTimeRange(lastWindow).endTime : '07:00');
  return createTimeRange(startIndex, startIndex + DEFAULT_WINDOW_STEP_COUNT);
}
