import { type CheckoutProblem, getMalaysiaTimeMs, MINUTE_MS } from '@petik/domain';
import { buildProduct, buildServiceArea } from '@petik/domain/testing';
import { act, screen } from '@testing-library/react-native';

import {
  checkoutNoteValue,
  clockOffsetRestored,
  productsReceived,
  selectCartLineCount,
  selectClockOffsetMs,
  selectRejectedProductIds,
  serviceAreasReceived,
} from '../../store';
import { getPlaceOrderButton, listSentRequests, renderCheckout } from '../../testing/renderCheckout';

function rejectOnce(problem: CheckoutProblem) {
  const placeOrder = jest
    .fn()
    .mockReturnValueOnce({ kind: 'rejected', changedLines: [], checkoutProblems: [problem] })
    .mockReturnValue({ kind: 'ok', orderId: 'PK7M4Q2X' });
  return { placeOrder };
}

it('empties the cart and the note, then opens a cash order', async () => {
  const { user, store, navigationActions } = await renderCheckout({
    actions: [checkoutNoteValue.set('Back door')],
  });

  await user.press(screen.getByRole('radio', { name: /Cash on delivery/ }));
  await user.press(getPlaceOrderButton());

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Tabs', params: { screen: 'Orders' } } },
    { payload: { name: 'OrderDetail', params: { orderId: 'PK7M4Q2X' } } },
  ]);
  expect(selectCartLineCount(store.getState())).toBe(0);
  expect(checkoutNoteValue.select(store.getState())).toBe('');
});

it('opens Payment above the order for an online method', async () => {
  const { user, navigationActions } = await renderCheckout();

  await user.press(getPlaceOrderButton());

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Tabs' } },
    { payload: { name: 'OrderDetail' } },
    { payload: { name: 'Payment' } },
  ]);
});

it('sends one request for a double tap', async () => {
  const { user, services } = await renderCheckout({ functions: { placeOrder: () => new Promise(() => {}) } });

  await user.press(getPlaceOrderButton());
  await user.press(getPlaceOrderButton());

  expect(listSentRequests(services)).toHaveLength(1);
  expect(getPlaceOrderButton()).toBeBusy();
});

it('submits the accepted price after a price change, and returns the rejected line to the cart', async () => {
  const problems = [{ kind: 'priceChanged', acceptedPriceSen: 350, currentPriceSen: 400 } as const];
  const { user, store, services, navigationActions } = await renderCheckout({
    functions: {
      placeOrder: () => ({
        kind: 'rejected',
        changedLines: [{ productId: 'bayam', problems }],
        checkoutProblems: [],
      }),
    },
  });

  await act(() =>
    store.dispatch(productsReceived({ products: [buildProduct({ retailPriceSen: 400 })], updatedAt: 0 })),
  );
  expect(getPlaceOrderButton()).toHaveTextContent(/15\.00/);
  await user.press(getPlaceOrderButton());

  expect(listSentRequests(services)).toMatchObject([{ lines: [{ acceptedPriceSen: 350 }] }]);
  expect(selectRejectedProductIds(store.getState())).toEqual(['bayam']);
  expect(navigationActions).toMatchObject([{ payload: { name: 'Tabs', params: { screen: 'Cart' } } }]);
});

it('keeps the cart and form and offers tomorrow when a slot chosen at 17:58 is submitted at 18:01', async () => {
  const { user, store, services } = await renderCheckout({
    nowMs: getMalaysiaTimeMs('2027-01-11', '17:58'),
    functions: rejectOnce({ kind: 'slotUnavailable', slotProblem: 'pastCutoff' }),
  });
  await user.type(screen.getByLabelText('Note (optional)'), 'Gate');
  await user.press(screen.getByRole('radio', { name: /Cash on delivery/ }));

  await user.press(getPlaceOrderButton());
  await act(() => store.dispatch(clockOffsetRestored(selectClockOffsetMs(store.getState()) + 3 * MINUTE_MS)));

  expect(screen.getByText('Orders for today closed at 6 pm.')).toBeOnTheScreen();
  expect(selectCartLineCount(store.getState())).toBe(1);

  await user.press(screen.getByRole('button', { name: /^Tomorrow, 7–10\sam/ }));
  await user.press(getPlaceOrderButton());

  expect(listSentRequests(services)).toMatchObject([
    { slotDate: '2027-01-11', slotWindow: '19:00-21:00' },
    { slotDate: '2027-01-12', slotWindow: '07:00-10:00', note: 'Gate', paymentMethod: 'cod' },
  ]);
});

it('submits a new delivery fee only after the buyer accepts it', async () => {
  const { user, store, services } = await renderCheckout({
    functions: rejectOnce({ kind: 'deliveryFeeChanged', currentDeliveryFeeSen: 1000 }),
  });
  const serviceAreas = [buildServiceArea({ deliveryFeeSen: 1000 })];
  await act(() => store.dispatch(serviceAreasReceived({ postcodes: ['47500'], serviceAreas })));

  await user.press(getPlaceOrderButton());
  expect(screen.getByText('Delivery now costs RM 10.00.')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Accept' }));
  await user.press(getPlaceOrderButton());

  expect(listSentRequests(services).map((request) => request.acceptedDeliveryFeeSen)).toEqual([800, 1000]);
});

it.each<[CheckoutProblem, RegExp]>([
  [{ kind: 'areaNotServed' }, /We don't deliver here yet/],
  [{ kind: 'paymentMethodUnavailable' }, /That way to pay is not available/],
  [{ kind: 'tooManyUnpaidOrders', maxOrderCount: 5 }, /You have 5 unpaid orders/],
  [{ kind: 'slotUnavailable', slotProblem: 'windowUnavailable' }, /That delivery time has closed/],
])('stays on the form and explains %j', async (problem, message) => {
  const { user, navigationActions } = await renderCheckout({ functions: rejectOnce(problem) });

  await user.press(getPlaceOrderButton());

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);
});

it('replaces the form after a lost response, and retries the same request', async () => {
  const placeOrder = jest
    .fn()
    .mockReturnValueOnce({ kind: 'networkError' })
    .mockReturnValue({ kind: 'ok', orderId: 'PK7M4Q2X' });
  const { user, services, navigationActions } = await renderCheckout({ functions: { placeOrder } });

  await user.press(getPlaceOrderButton());
  expect(screen.getByText('We could not confirm your order')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Place order/ })).toBeNull();
  await user.press(screen.getByRole('button', { name: /Try again/ }));

  const [firstRequest, secondRequest] = listSentRequests(services);
  expect(secondRequest).toEqual(firstRequest);
  expect(navigationActions[1]).toMatchObject({ payload: { name: 'OrderDetail' } });
});
