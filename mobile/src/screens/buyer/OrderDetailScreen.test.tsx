import { createCartLine, type Order } from '@petik/domain';
import { buildOrder, buildOrderLine, buildProduct, TEST_NOW_MS } from '@petik/domain/testing';
import { act, screen } from '@testing-library/react-native';

import { selectCartLines } from '../../store';
import { renderScreen } from '../../testing';
import { OrderDetailScreen } from './OrderDetailScreen';

const params = { orderId: 'test-order' };

async function renderOrder(fields: Partial<Order> = {}, options: Parameters<typeof renderScreen>[1] = {}) {
  const dataByPath = { 'orders/test-order': buildOrder(fields), 'orders/test-order/statusEvents': [] };
  const rendering = await renderScreen(OrderDetailScreen, { params, dataByPath, ...options });
  await screen.findByText('PK7M4Q2X');
  return rendering;
}

it('follows the status live, and stops offering Cancel once the order is confirmed', async () => {
  const { services } = await renderOrder();
  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeOnTheScreen();

  await act(() => {
    services.database.setData('orders/test-order', buildOrder({ status: 'confirmed' }));
    services.database.setData('orders/test-order/statusEvents', [{ status: 'confirmed', at: TEST_NOW_MS }]);
  });

  expect(await screen.findByText('Being prepared')).toBeOnTheScreen();
  expect(screen.getByText('9:00 am')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

it('shows the tier, the packed quantity and the refund due for a short line', async () => {
  const line = buildOrderLine({ tier: 'wholesale', unitPriceSen: 280, qty: 10, packedQty: 9.6 });
  await renderOrder({ status: 'packed', lines: [line], paymentStatus: 'paid', paidSen: 3600 });

  expect(screen.getByText('9.6 kg × RM 2.80 · Wholesale')).toBeOnTheScreen();
  expect(screen.getByText('Short supply: 10 kg ordered')).toBeOnTheScreen();
  expect(screen.getByText('Refund due: RM 1.12')).toBeOnTheScreen();
});

it("shows the shop's reason for a cancellation", async () => {
  await renderOrder({
    status: 'cancelled',
    cancellation: { cause: 'staff', reason: 'Flood', isRestocked: false },
  });

  expect(screen.getByText('Reason: Flood')).toBeOnTheScreen();
});

it('cancels after a confirmation that names the refund', async () => {
  const { user, services } = await renderOrder(
    { paymentStatus: 'paid', paidSen: 4300 },
    { functions: { cancelOrder: () => ({ kind: 'ok' }) } },
  );

  await user.press(screen.getByRole('button', { name: 'Cancel order' }));
  expect(await screen.findByText(/refunds your RM\s43\.00/)).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Yes, cancel it' }));

  expect(services.callFunction).toHaveBeenCalledWith('cancelOrder', params);
});

it('says when staff confirmed the order before the cancellation arrived', async () => {
  const { user } = await renderOrder(
    {},
    { functions: { cancelOrder: () => ({ kind: 'statusChanged', status: 'confirmed' }) } },
  );

  await user.press(screen.getByRole('button', { name: 'Cancel order' }));
  await user.press(await screen.findByRole('button', { name: 'Yes, cancel it' }));

  expect(await screen.findByText(/already preparing this order/)).toBeOnTheScreen();
});

it('reopens Payment for a pending payment', async () => {
  const { user, navigationActions } = await renderOrder({
    paymentMethod: 'ewallet',
    paymentStatus: 'pending',
  });

  await user.press(screen.getByRole('button', { name: /Pay now/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Payment', params } }]);
});

it("reorders a repriced line at today's price, and names a sold-out and an archived line", async () => {
  const lines = ['Bayam', 'Tomato', 'Okra'].map((name) =>
    buildOrderLine({ productId: name, nameSnapshot: { en: name }, qty: 2, unitPriceSen: 350 }),
  );
  const products = [
    buildProduct({ id: 'Bayam', retailPriceSen: 400 }),
    buildProduct({ id: 'Tomato', stockQty: 0 }),
  ];
  const { user, store } = await renderOrder({ status: 'delivered', lines }, { products });

  await user.press(screen.getByRole('button', { name: 'Reorder' }));

  expect(selectCartLines(store.getState())).toMatchObject([
    { productId: 'Bayam', qty: 2, priceSenAtAdd: 400 },
  ]);
  expect(await screen.findByLabelText('1 item added at today’s price')).toHaveTextContent(
    /Tomato.*Sold out.*Okra.*No longer available/,
  );
});

it('merges a reorder with the cart and opens it', async () => {
  const product = buildProduct();
  const cartLines = [createCartLine({ product, qty: 3, isApprovedBusiness: false })];
  const { user, store, navigationActions } = await renderOrder({}, { products: [product], cartLines });

  await user.press(screen.getByRole('button', { name: 'Reorder' }));

  expect(selectCartLines(store.getState())).toMatchObject([{ qty: 13 }]);
  expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'Cart' } } }]);
});

it('says how much of a line the stock allowed', async () => {
  const { user } = await renderOrder({}, { products: [buildProduct({ stockQty: 4 })] });

  await user.press(screen.getByRole('button', { name: 'Reorder' }));

  expect(await screen.findByText('Only 4 kg added')).toBeOnTheScreen();
});

it('shares the order as text', async () => {
  const { user, services } = await renderOrder();

  await user.press(screen.getByRole('button', { name: 'Share this order' }));

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /^Petik order PK7M4Q2X\n.*Amaranth 10\skg × RM\s3\.50 = RM\s35\.00.*Total RM\s43\.00/s,
    ),
  );
});

it('says so for an order that does not exist', async () => {
  await renderScreen(OrderDetailScreen, { params, dataByPath: { 'orders/test-order': null } });

  expect(await screen.findByText('Order not found')).toBeOnTheScreen();
});
