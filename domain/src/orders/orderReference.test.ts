import { describe, expect, it } from 'vitest';

import { parseOrderReference } from './orderReference';

describe('parseOrderReference', () => {
  it.each(['PK7M4Q2X', ' pk7m-4q2x ', '7m4q2x', 'ＰＫ７Ｍ４Ｑ２Ｘ'])('reads "%s"', (text) => {
    expect(parseOrderReference(text)).toBe('PK7M4Q2X');
  });

  it.each(['', 'PK7', 'Restoran Contoh'])('returns null for "%s"', (text) => {
    expect(parseOrderReference(text)).toBeNull();
  });
});
