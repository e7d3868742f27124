import type { PriceTerms, Unit, VolumeBreak } from '../catalog/productSchema';
import { MAX_VOLUME_BREAK_COUNT } from '../common/limits';
import { isStepMultiple } from '../common/quantity';

export type PriceTermsProblem =
  | 'fractionalStep'
  | 'incompleteWholesaleTerms'
  | 'wholesaleAboveRetail'
  | 'thresholdOffStep'
  | 'tooManyVolumeBreaks'
  | 'volumeBreakQtyNotRising'
  | 'volumeBreakPriceNotFalling'
  | 'volumeBreakPriceNotPositive';

/** Returns the first rule between fields that the terms break. Field schemas check each value by itself. */
export function validatePriceTerms(
  terms: PriceTerms & { unit: Unit; qtyStep: number },
): PriceTermsProblem | null {
  const { unit, qtyStep, retailPriceSen, wholesalePriceSen, wholesaleMinQty, volumeBreaks } = terms;
  if (unit !== 'kg' && !Number.isInteger(qtyStep)) return 'fractionalStep';
  if (wholesalePriceSen === null && wholesaleMinQty === null && volumeBreaks.length === 0) return null;
  if (wholesalePriceSen === null || wholesaleMinQty === null) return 'incompleteWholesaleTerms';
  if (wholesalePriceSen > retailPriceSen) return 'wholesaleAboveRetail';
  if (!isStepMultiple(wholesaleMinQty, qtyStep)) return 'thresholdOffStep';
  if (volumeBreaks.length > MAX_VOLUME_BREAK_COUNT) return 'tooManyVolumeBreaks';

  let previousBreak: VolumeBreak = { minQty: wholesaleMinQty, priceSen: wholesalePriceSen };
  for (const volumeBreak of volumeBreaks) {
    if (!isStepMultiple(volumeBreak.minQty, qtyStep)) return 'thresholdOffStep';
    if (volumeBreak.minQty <= previousBreak.minQty) return 'volumeBreakQtyNotRising';
    if (volumeBreak.priceSen <= 0) return 'volumeBreakPriceNotPositive';
    if (volumeBreak.priceSen >= previousBreak.priceSen) return 'volumeBreakPriceNotFalling';
    previousBreak = volumeBreak;
  }
  return null;
}

/** Moves the volume breaks by the same amount as the wholesale price. */
export function shiftVolumeBreaks(terms: PriceTerms, newWholesalePriceSen: number): VolumeBreak[] {
  const differenceSen = newWholesalePriceSen - (terms.wholesalePriceSen ?? newWholesalePriceSen);
  return terms.volumeBreaks.map(({ minQty, priceSen }) => ({ minQty, priceSen: priceSen + differenceSen }));
}
