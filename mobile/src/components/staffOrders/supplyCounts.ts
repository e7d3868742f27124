import type { LineSupply } from '@petik/domain';

/** One order's entry in `SupplyProblems`. */
export type OrderSupply = Record<string, LineSupply> | undefined;

export function countShortLines(supply: OrderSupply): number {
  return Object.values(supply ?? {}).filter(({ shortQty }) => shortQty > 0).length;
}

export function countHiddenLines(supply: OrderSupply): number {
  return Object.values(supply ?? {}).filter(({ isHidden }) => isHidden).length;
}
