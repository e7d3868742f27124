import { describe, expect, it } from 'vitest';

import { buildSeedProducts } from '../../../dev/evaluation/buildSeedProducts';
import { scoreOrderListLines } from '../../../dev/evaluation/scoreOrderListLines';

const { unambiguousLineCount, missedLines, wrongLines } = scoreOrderListLines(await buildSeedProducts());

describe('parseOrderList on the held-out lines', () => {
  it('matches at least 95% of the unambiguous lines', () => {
    expect(missedLines.length / unambiguousLineCount, missedLines.join('\n')).toBeLessThanOrEqual(0.05);
  });

  it('matches no line to a wrong product or quantity', () => {
    expect(wrongLines).toEqual([]);
  });
});
