import { createFieldEdit, subtractQty } from '@petik/domain';

import type { Planner } from './operation';

/** Publishes a delivery for one product and a new retail price for another, or for the same. */
export const planPriceSheet: Planner = ({ backend, ledger, random, state }) => {
  const deliveredProduct = [...state.products].sort(
    (left, right) => left.stockQty - left.reservedQty - (right.stockQty - right.reservedQty),
  )[0];
  const repricedProduct = random.drawItem(state.products);
  if (!deliveredProduct || !repricedProduct) return undefined;

  const requestId = random.drawId();
  const deliveredQty = random.drawInteger(10, 40);
  const priceEdit = createFieldEdit(repricedProduct, { retailPriceSen: random.drawInteger(300, 440) });
  const changes = [...new Set([deliveredProduct, repricedProduct])].map((product) => ({
    productId: product.id,
    ...(product === repricedProduct ? priceEdit : { values: {}, replacedValues: {} }),
    deliveredQty: product === deliveredProduct ? deliveredQty : null,
    isLargeMoveConfirmed: false,
  }));

  return async () => {
    const { kind } = await backend.callFunction('publishPriceSheet', { requestId, changes }, backend.staff);
    if (kind === 'ok' || kind === 'alreadyPublished') {
      ledger.stockEdits.set(requestId, { productId: deliveredProduct.id, qtyChange: deliveredQty });
    }
    return kind;
  };
};

export const planStockCount: Planner = ({ backend, ledger, random, state }) => {
  const product = random.drawItem(state.products);
  if (!product) return undefined;

  // Orders move in tenths, so they cannot bring the stock to this count, which the server would take as applied.
  const stockQty =
    (random.drawInteger(0, random.drawBoolean(30) ? 5 : 60) * 1000 + random.drawInteger(1, 99)) / 1000;
  const request = {
    requestId: random.drawId(),
    productId: product.id,
    edit: createFieldEdit(product, { stockQty }),
  };

  return async () => {
    const { kind } = await backend.callFunction('updateProduct', request, backend.staff);
    if (kind !== 'ok') return kind;
    ledger.stockEdits.set(request.requestId, {
      productId: product.id,
      qtyChange: subtractQty(stockQty, product.stockQty),
    });
    return stockQty < product.reservedQty ? 'belowReserved' : 'ok';
  };
};

/** Restores the archived product if there is one, so that most of the catalog stays on sale. */
export const planVisibilityChange: Planner = ({ backend, random, state }) => {
  const product = state.products.find(({ active }) => !active) ?? random.drawItem(state.products);
  if (!product) return undefined;

  const request = { productId: product.id, active: !product.active };
  return async () => (await backend.callFunction('setProductActive', request, backend.staff)).kind;
};
