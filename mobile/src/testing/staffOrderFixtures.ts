import type { Order } from '@petik/domain';
import { buildOrder, buildProduct, buildUser } from '@petik/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

import type { CollectionQuery, QueryFilter } from '../services/types';
import { renderScreen } from './renderScreen';

/** The date of `TEST_NOW_MS`. */
export const TODAY = '2027-01-11';

export function buildTodayOrder(reference: string, overrides: Partial<Order> = {}): Order {
  return buildOrder({ id: reference, reference, slotDate: TODAY, ...overrides });
}

function matchesFilter(order: Order, [field, operator, value]: QueryFilter): boolean {
  const fieldValue = String(order[field as keyof Order]);
  if (operator === 'in') return value.includes(fieldValue);
  if (operator === '<') return fieldValue < String(value);
  if (operator === '>=') return fieldValue >= String(value);
  throw new Error(`operator "${operator}" is not supported`);
}

export function createOrdersData(orders: Order[]) {
  return ({ filters = [] }: CollectionQuery<unknown>) =>
    orders.filter((order) => filters.every((filter) => matchesFilter(order, filter)));
}

/** `renderScreen` options for a staff member, with `bayam` in the catalog and `orders` in the database. */
export function createStaffOrderState(orders: Order[], stockQty = 40) {
  const orderEntries = orders.flatMap((order) => [
    [`orders/${order.id}`, order],
    [`orders/${order.id}/statusEvents`, []],
    [`orders/${order.id}/payments`, []],
  ]);
  return {
    profile: buildUser({ role: 'staff' }),
    products: [buildProduct({ stockQty })],
    dataByPath: { orders: createOrdersData(orders), ...Object.fromEntries(orderEntries) },
  };
}

/** Live queries deliver after the first render, so this also waits until the skeleton has gone. */
export async function renderLoadedScreen(...renderArguments: Parameters<typeof renderScreen>) {
  const rendered = await renderScreen(...renderArguments);
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return rendered;
}
