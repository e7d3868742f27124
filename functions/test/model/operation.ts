import type { Order } from '@petik/domain';

import type { OrderBackend } from '../support/orderFixtures';
import type { TestCaller } from '../support/testBackend';
import type { Ledger } from './ledger';
import type { Random } from './random';
import type { ShopState } from './shopState';

export interface Buyer extends TestCaller {
  isApprovedBusiness: boolean;
}

export interface PlanContext {
  backend: OrderBackend;
  buyers: Buyer[];
  ledger: Ledger;
  random: Random;
  /** As read before the batch, so an operation acts on a view that may be stale, as a person does. */
  state: ShopState;
}

/** Sends one request, enters an acknowledged effect in the ledger, and returns the outcome. It can be repeated. */
export type Operation = () => Promise<string>;

/** Draws the arguments of an operation. Returns undefined when the state offers no target. */
export type Planner = (context: PlanContext) => Operation | undefined;

const RECENT_ORDER_COUNT = 4;

/** Prefers recent orders, so that the operations of one batch meet on the same order. */
export function drawOrder(
  { state, random }: PlanContext,
  isCandidate: (order: Order) => boolean,
): Order | undefined {
  const candidates = state.orders.filter(isCandidate).sort((left, right) => right.createdAt - left.createdAt);
  return random.drawItem(random.drawBoolean(70) ? candidates.slice(0, RECENT_ORDER_COUNT) : candidates);
}
