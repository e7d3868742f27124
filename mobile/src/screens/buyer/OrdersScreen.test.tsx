import { buildOrder } from '@petik/domain/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ORDER_PAGE_SIZE } from '../../components/orders/OrderList';
import { renderScreen } from '../../testing';
import { OrdersScreen } from './OrdersScreen';

const findOrderRow = () => screen.findByRole('button', { name: /PK7M4Q2X/ });

it('follows an order live and opens it', async () => {
  const { user, services, navigationActions } = await renderScreen(OrdersScreen, {
    dataByPath: { orders: [buildOrder()] },
  });
  expect(await findOrderRow()).toHaveTextContent(/Tomorrow, 7–10 am.*RM 43\.00.*Placed/);

  await act(() => services.database.setData('orders', [buildOrder({ status: 'packed' })]));
  await user.press(await screen.findByRole('button', { name: /PK7M4Q2X.*Packed/ }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'OrderDetail', params: { orderId: 'test-order' } } },
  ]);
});

it('queries by the chosen status, and offers all orders when none matches', async () => {
  const { user, services } = await renderScreen(OrdersScreen, {
    dataByPath: { orders: ({ filters }) => (filters?.length === 1 ? [buildOrder()] : []) },
  });

  await user.press(screen.getByRole('radio', { name: 'Delivered' }));
  await user.press(await screen.findByRole('button', { name: 'Show all orders' }));

  expect(services.database.listQueries('orders').at(-1)?.filters).toContainEqual([
    'status',
    'in',
    ['delivered'],
  ]);
  expect(await findOrderRow()).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const orders = Array.from({ length: ORDER_PAGE_SIZE + 1 }, (_, index) =>
    buildOrder({ id: `order-${index}`, reference: `ORDER${index}` }),
  );
  const { services } = await renderScreen(OrdersScreen, { dataByPath: { orders } });

  await fireEvent(await screen.findByRole('button', { name: /ORDER0/ }), 'endReached');

  await waitFor(() =>
    expect(services.database.listQueries('orders').at(-1)?.limit).toBe(2 * ORDER_PAGE_SIZE),
  );
});

it('offers Retry when the list fails to load', async () => {
  const { user, services } = await renderScreen(OrdersScreen, { dataByPath: { orders: [] } });
  await screen.findByText('No orders yet');

  await act(() => services.database.denyPermission('orders'));
  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('links to Spending', async () => {
  const { user, navigationActions } = await renderScreen(OrdersScreen);

  await user.press(screen.getByRole('button', { name: 'Spending' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Spending' } }]);
});
