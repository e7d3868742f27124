import { getMaxOrderQty, type Product } from '../catalog';
import { addQty, calculateLineTotalSen, roundDownToStep, subtractQty, sumSen } from '../common';
import {
  type BuyerTerms,
  calculateLinePrice,
  findReachedTier,
  findThresholdHint,
  mergeLinesByProduct,
  type PriceTier,
  type ThresholdHint,
} from '../pricing';

interface ProductQty {
  productId: string;
  qty: number;
}

export interface PlannedRow {
  /** The requested quantity, lowered to `maxQty`. */
  qty: number;
  /** The stock that the cart and the earlier rows of this product leave. */
  maxQty: number;
  isLimitedByStock: boolean;
  cartQty: number;
  /** What the cart and the other rows add to this product's cart line. */
  otherQty: number;
  tierKind: PriceTier['kind'];
  unitPriceSen: number;
  /** Of the product's whole cart line. */
  lineTotalSen: number;
  /** For the product's whole cart line. `rowQty` is the quantity of this row that reaches it. */
  hint: (ThresholdHint & { rowQty: number }) | null;
}

export interface CartAdditionPlan<Request> {
  rows: (Request & { plan: PlannedRow })[];
  /** What to add to the cart: one line per product. */
  lines: ProductQty[];
  totalSen: number;
}

interface CartAdditionInput<Request> {
  requests: Request[];
  cartLines: ProductQty[];
  getBuyerTerms: (productId: string) => BuyerTerms;
}

/** Limits each request to the stock, and prices it at the tier that its cart line will reach after the addition. */
export function planCartAddition<Request extends { product: Product; qty: number }>(
  input: CartAdditionInput<Request>,
): CartAdditionPlan<Request> {
  const cartQtyById = new Map(input.cartLines.map((line) => [line.productId, line.qty]));
  const lineQtyById = new Map(cartQtyById);

  const allocations = input.requests.map((request) => {
    const { product } = request;
    const takenQty = lineQtyById.get(product.id) ?? 0;
    const maxQty = roundDownToStep(
      Math.max(0, subtractQty(getMaxOrderQty(product), takenQty)),
      product.qtyStep,
    );
    const qty = Math.min(request.qty, maxQty);
    lineQtyById.set(product.id, addQty(takenQty, qty));
    return { request, qty, maxQty };
  });

  const rows = allocations.map(({ request, qty, maxQty }) => {
    const { product } = request;
    const cartLine = { product, qty: lineQtyById.get(product.id) ?? 0, ...input.getBuyerTerms(product.id) };
    const otherQty = subtractQty(cartLine.qty, qty);
    const { unitPriceSen, lineTotalSen } = calculateLinePrice(cartLine);
    const hint = qty > 0 ? findThresholdHint(cartLine) : null;
    const plan: PlannedRow = {
      qty,
      maxQty,
      isLimitedByStock: qty < request.qty,
      cartQty: cartQtyById.get(product.id) ?? 0,
      otherQty,
      tierKind: findReachedTier(cartLine).kind,
      unitPriceSen,
      lineTotalSen,
      hint: hint && { ...hint, rowQty: subtractQty(hint.qty, otherQty) },
    };
    return { ...request, plan };
  });

  const pricedLines = mergeLinesByProduct(
    rows.map(({ product, plan }) => ({
      productId: product.id,
      qty: plan.qty,
      unitPriceSen: plan.unitPriceSen,
    })),
  ).filter((line) => line.qty > 0);
  return {
    rows,
    lines: pricedLines.map(({ productId, qty }) => ({ productId, qty })),
    totalSen: sumSen(pricedLines.map((line) => calculateLineTotalSen(line.qty, line.unitPriceSen))),
  };
}
