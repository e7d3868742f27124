import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '../common/malaysiaTime';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_RESEND_INTERVAL_MS = MINUTE_MS;
export const MAX_CODES_PER_HOUR = 5;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** Keeps the digits of typed or pasted text, such as `Code: 481 205` or full-width digits. */
export function extractSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export const signInCodeSchema = z
  .string('required')
  .regex(/^\d*$/, 'invalidCode')
  .length(SIGN_IN_CODE_LENGTH, 'invalidCode');

export const newPasswordSchema = z
  .string('required')
  .min(1, 'required')
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'tooLong');

export interface CodeSendRefusal {
  kind: 'resendTooSoon' | 'tooManyCodes';
  retryAfterMs: number;
}

export function listSendTimesInLastHour(sendTimesMs: number[], nowMs: number): number[] {
  return sendTimesMs.filter((sendTimeMs) => sendTimeMs > nowMs - HOUR_MS);
}

/** Applies both resend limits to the times at which codes went to one email address. */
export function findCodeSendRefusal(sendTimesMs: number[], nowMs: number): CodeSendRefusal | null {
  const recentSendTimesMs = listSendTimesInLastHour(sendTimesMs, nowMs);
  const intervalEndMs = Math.max(...recentSendTimesMs) + CODE_RESEND_INTERVAL_MS;
  if (recentSendTimesMs.length >= MAX_CODES_PER_HOUR) {
    const hourEndMs = Math.min(...recentSendTimesMs) + HOUR_MS;
    return { kind: 'tooManyCodes', retryAfterMs: Math.max(hourEndMs, intervalEndMs) - nowMs };
  }
  return nowMs < intervalEndMs ? { kind: 'resendTooSoon', retryAfterMs: intervalEndMs - nowMs } : null;
}
