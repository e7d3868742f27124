import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../common/malaysiaTime';
import { extractSignInCode, findCodeSendRefusal } from './signInRules';

describe('extractSignInCode', () => {
  it.each([
    ['481 205', '481205'],
    ['Code: 081205', '081205'],
    ['４８１２０５', '481205'],
    ['481205 是您的 Petik 验证码，10 分钟内有效', '481205'],
    ['48', '48'],
  ])('reads "%s" as %s', (text, expectedCode) => {
    expect(extractSignInCode(text)).toBe(expectedCode);
  });
});

describe('findCodeSendRefusal', () => {
  it('allows the first code', () => {
    expect(findCodeSendRefusal([], 0)).toBeNull();
  });

  it('waits for the later limit when both apply', () => {
    const sendTimesMs = [0, 10, 20, 30, 59.5].map((minutes) => minutes * MINUTE_MS);

    expect(findCodeSendRefusal(sendTimesMs, 59.5 * MINUTE_MS)).toEqual({
      kind: 'tooManyCodes',
      retryAfterMs: MINUTE_MS,
    });
  });
});
