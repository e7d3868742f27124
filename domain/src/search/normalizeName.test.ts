import { describe, expect, it } from 'vitest';

import { getNameKey, normalizeName, tokenizeName } from './normalizeName';

describe('normalizeName', () => {
  it.each([
    ['  Kai-Lan ', 'kai lan'],
    ['ＴＯＭＡＴＯ', 'tomato'],
    ['Lady’s finger', 'ladys finger'],
    ['Jalapeño', 'jalapeno'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });
});

describe('getNameKey', () => {
  it('ignores spacing', () => {
    expect(getNameKey('Kang Kong')).toBe('kangkong');
  });
});

describe('tokenizeName', () => {
  it('splits Latin text by word and Chinese text by character', () => {
    expect(tokenizeName('Baby芥兰 A1')).toEqual(['baby', '芥', '兰', 'a1']);
  });
});
