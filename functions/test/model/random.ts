import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** Includes both bounds. */
  function drawInteger(min: number, max: number): number {
    const value = createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE();
    return min + (value % (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (truePercent = 50) => drawInteger(1, 100) <= truePercent,
    drawItem: <Item>(items: readonly Item[]): Item | undefined =>
      items[drawInteger(0, Math.max(0, items.length - 1))],
    drawId: () => `id-${drawCount++}`,
  };
}
