import { describe, expect, it } from 'vitest';

import { validateOrderListText } from './orderListLimits';

describe('validateOrderListText', () => {
  it('accepts 300 lines, not counting blank ones', () => {
    expect(validateOrderListText('timun 1kg\n\n'.repeat(300))).toBeNull();
  });

  it('rejects 301 lines', () => {
    expect(validateOrderListText('timun 1kg\n'.repeat(301))).toBe('tooManyLines');
  });

  it('rejects 20,001 characters', () => {
    expect(validateOrderListText('a'.repeat(20_001))).toBe('tooManyCharacters');
  });

  it('rejects blank text', () => {
    expect(validateOrderListText(' \n ')).toBe('empty');
  });
});
