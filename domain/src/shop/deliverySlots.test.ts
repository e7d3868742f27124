import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY_MS, getMalaysiaTimeMs } from '../common/malaysiaTime';
import { findNextDelivery, getEarliestSlotDate, listAvailableWindows, validateSlot } from './deliverySlots';

const TODAY = '2027-01-11';
const settings = { deliveryWindows: ['07:00-10:00', '20:00-22:00'], closedDates: ['2027-01-15'] };

function validateSlotAt(nowMs, slotDate, scheduledFor) {
  return validateSlot({ slot: { slotDate, slotWindow: '20:00-22:00', scheduledFor }, settings, nowMs });
}

it('allows today at exactly 18:00:00', () => {
  expect(getEarliestSlotDate(getMalaysiaTimeMs(TODAY, '18:00'))).toBe(TODAY);
});

it('moves to tomorrow one millisecond after 18:00:00', () => {
  expect(getEarliestSlotDate(getMalaysiaTimeMs(TODAY, '18:00') + 1)).toBe('2027-01-12');
});

it('omits a window that starts in less than 60 minutes', () => {
  const nowMs = getMalaysiaTimeMs(TODAY, '06:01');

  expect(listAvailableWindows({ slotDate: TODAY, settings, nowMs })).toEqual(['20:00-22:00']);
});

it("rejects today's slot at 18:01", () => {
  expect(validateSlotAt(getMalaysiaTimeMs(TODAY, '18:01'), TODAY, null)).toBe('pastCutoff');
});

it('rejects scheduling for 11 January at 16:30 UTC on the 10th, which is 0 days ahead', () => {
  expect(validateSlotAt(Date.parse('2027-01-10T16:30Z'), TODAY, TODAY)).toBe('dateOutOfRange');
});

it.each([
  ['2027-01-12', null],
  ['2027-01-15', 'closedDate'],
  ['2027-01-25', null],
  ['2027-01-26', 'dateOutOfRange'],
])('validates a schedule for %s on 11 January as %s', (date, expectedProblem) => {
  expect(validateSlotAt(getMalaysiaTimeMs(TODAY, '09:00'), date, date)).toBe(expectedProblem);
});

it('rejects an ordinary order for the day after tomorrow', () => {
  expect(validateSlotAt(getMalaysiaTimeMs(TODAY, '09:00'), '2027-01-13', null)).toBe('dateOutOfRange');
});

it('skips a closed date when it finds the next delivery', () => {
  const nowMs = getMalaysiaTimeMs('2027-01-14', '19:00');

  expect(findNextDelivery({ settings, nowMs })?.slotDate).toBe('2027-01-16');
});

it('never offers a window before the earliest slot date', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 400 * DAY_MS }), (offsetMs) => {
      const nowMs = getMalaysiaTimeMs(TODAY) + offsetMs;

      expect(findNextDelivery({ settings, nowMs }).slotDate >= getEarliestSlotDate(nowMs)).toBe(true);
    }),
    { seed: 1 },
  );
});
