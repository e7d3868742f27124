import { createCartLine, type PlaceOrderRequest } from '@petik/domain';
import { buildAddress, buildProduct, buildServiceArea } from '@petik/domain/testing';
import { screen } from '@testing-library/react-native';

import { CheckoutScreen } from '../screens/buyer/CheckoutScreen';
import type { FakeServices } from './createFakeServices';
import { renderScreen } from './renderScreen';

/** Renders Checkout for a first order of 2 kg at 350 sen, to a served address with a fee of 800 sen. */
export async function renderCheckout(options: Parameters<typeof renderScreen>[1] = {}) {
  const product = buildProduct();
  const rendering = await renderScreen(CheckoutScreen, {
    products: [product],
    cartLines: [createCartLine({ product, qty: 2, isApprovedBusiness: false })],
    addresses: [buildAddress()],
    serviceAreas: [buildServiceArea()],
    dataByPath: { orders: [] },
    functions: { placeOrder: () => ({ kind: 'ok', orderId: 'PK7M4Q2X' }) },
    ...options,
  });
  await screen.findByText('Your order');
  return rendering;
}

export const getPlaceOrderButton = () => screen.getByRole('button', { name: /Place order/ });

export function listSentRequests({ callFunction }: FakeServices): PlaceOrderRequest[] {
  const placeOrderCalls = jest.mocked(callFunction).mock.calls.filter(([name]) => name === 'placeOrder');
  return placeOrderCalls.map(([, request]) => request as PlaceOrderRequest);
}
