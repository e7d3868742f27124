import type { Product } from '../catalog/productSchema';
import { calculateLineTotalSen, sumSen } from '../common/money';
import type { CartLine } from './cartLine';
import { checkLine, type LineProblem } from './lineCheck';
import { calculateSavingSen } from './linePrice';
import { type BuyerTerms, findReachedTier, type PriceTier } from './priceTiers';
import { findThresholdHint, type ThresholdHint } from './suggestedQty';

export interface EvaluatedCartLine {
  line: CartLine;
  product: Product | null;
  /** Null without a readable product. */
  tierKind: PriceTier['kind'] | null;
  /** Today's price, or the accepted price when the product cannot be read. */
  unitPriceSen: number;
  /** 0 for a sold-out or unavailable line, which cannot be ordered in any quantity. */
  lineTotalSen: number;
  savingSen: number;
  problems: LineProblem[];
  thresholdHint: ThresholdHint | null;
}

export interface CartSummary {
  lines: EvaluatedCartLine[];
  subtotalSen: number;
  /** The subtotal at the prices that the buyer has accepted, which is what Checkout submits. */
  acceptedSubtotalSen: number;
  savingSen: number;
  /** Lines that need a new quantity or removal. */
  blockedLines: EvaluatedCartLine[];
  priceChangedLines: EvaluatedCartLine[];
}

/** Describes a line while the catalog is unknown: nothing can be checked, so the accepted price stands. */
export function evaluateUncheckedCartLine(line: CartLine): EvaluatedCartLine {
  return {
    line,
    product: null,
    tierKind: null,
    unitPriceSen: line.priceSenAtAdd,
    lineTotalSen: calculateLineTotalSen(line.qty, line.priceSenAtAdd),
    savingSen: 0,
    problems: [],
    thresholdHint: null,
  };
}

export function evaluateCartLine(
  input: { line: CartLine; product: Product | undefined } & BuyerTerms,
): EvaluatedCartLine {
  const { line, product } = input;
  const { price, problems } = checkLine({ ...input, qty: line.qty, acceptedPriceSen: line.priceSenAtAdd });
  if (!product || !price) return { ...evaluateUncheckedCartLine(line), lineTotalSen: 0, problems };

  const pricing = { ...input, product, qty: line.qty };
  const isSoldOut = problems.some(({ kind }) => kind === 'soldOut');
  return {
    line,
    product,
    tierKind: findReachedTier(pricing).kind,
    unitPriceSen: price.unitPriceSen,
    lineTotalSen: isSoldOut ? 0 : price.lineTotalSen,
    savingSen: isSoldOut
      ? 0
      : calculateSavingSen({ ...price, qty: line.qty, retailPriceSen: product.retailPriceSen }),
    problems,
    thresholdHint: problems.length === 0 ? findThresholdHint(pricing) : null,
  };
}

export function summarizeCart(lines: EvaluatedCartLine[]): CartSummary {
  return {
    lines,
    subtotalSen: sumSen(lines.map(({ lineTotalSen }) => lineTotalSen)),
    acceptedSubtotalSen: sumSen(lines.map(({ line }) => calculateLineTotalSen(line.qty, line.priceSenAtAdd))),
    savingSen: sumSen(lines.map(({ savingSen }) => savingSen)),
    blockedLines: lines.filter(({ problems }) => problems.some(({ kind }) => kind !== 'priceChanged')),
    priceChangedLines: lines.filter(({ problems }) => problems.some(({ kind }) => kind === 'priceChanged')),
  };
}
