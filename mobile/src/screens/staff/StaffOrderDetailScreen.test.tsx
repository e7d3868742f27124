import type { Order } from '@petik/domain';
import { buildProduct } from '@petik/domain/testing';
import { screen } from '@testing-library/react-native';

import { buildTodayOrder, createStaffOrderState, renderLoadedScreen } from '../../testing/staffOrderFixtures';
import { StaffOrderDetailScreen } from './StaffOrderDetailScreen';

function renderDetail(
  overrides: Partial<Order> = {},
  options: Parameters<typeof renderLoadedScreen>[1] = {},
) {
  const state = createStaffOrderState([buildTodayOrder('PK7M4Q2X', overrides)]);
  return renderLoadedScreen(StaffOrderDetailScreen, {
    ...state,
    params: { orderId: 'PK7M4Q2X' },
    ...options,
  });
}

describe('StaffOrderDetailScreen', () => {
  it('calls the buyer', async () => {
    const { user, services } = await renderDetail();

    await user.press(screen.getByRole('button', { name: 'Call Test User' }));

    expect(services.openUrl).toHaveBeenCalledWith('tel:+60123456789');
  });

  it('flags a line that is short and off sale', async () => {
    await renderDetail({}, { products: [buildProduct({ stockQty: 7.5, isVisible: false })] });

    expect(screen.getByText('Short by 2.5 kg')).toBeOnTheScreen();
    expect(screen.getByText('Off sale')).toBeOnTheScreen();
  });

  it('offers no status move while a payment is pending', async () => {
    await renderDetail({ paymentMethod: 'ewallet', paymentStatus: 'pending' });

    expect(screen.getByRole('button', { name: 'Record payment, PK7M4Q2X' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Confirm order|Skip|packed/ })).toBeNull();
  });

  it('cancels a packed order only with a reason, and with the choice to restock', async () => {
    const { user, services } = await renderDetail(
      { status: 'packed' },
      { functions: { cancelOrderAsStaff: () => ({ kind: 'ok' }) } },
    );
    await user.press(screen.getByRole('button', { name: 'Cancel order' }));
    const reasonField = await screen.findByLabelText('Reason');

    await user.press(screen.getByRole('button', { name: 'Cancel this order' }));
    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
    await user.paste(reasonField, 'Road closed');
    await user.press(screen.getByRole('checkbox', { name: /Return the goods to stock/ }));
    await user.press(screen.getByRole('button', { name: 'Cancel this order' }));

    expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
    expect(jest.mocked(services.callFunction).mock.calls).toEqual([
      [
        'cancelOrderAsStaff',
        { orderId: 'PK7M4Q2X', fromStatus: 'packed', reason: 'Road closed', shouldRestock: true },
      ],
    ]);
  });

  it('shows the order of a deleted account without a way to call', async () => {
    const cancellation = { cause: 'accountDeleted', reason: '', isRestocked: false } as const;
    await renderDetail({
      userId: null,
      buyer: null,
      addressSnapshot: null,
      status: 'cancelled',
      cancellation,
    });

    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Call|Cancel/ })).toBeNull();
  });

  it('says when the order does not exist', async () => {
    await renderDetail({}, { dataByPath: { orders: [], 'orders/PK7M4Q2X': null } });

    expect(screen.getByText('Order not found')).toBeOnTheScreen();
  });
});
