import type { Order } from '@petik/domain';
import { buildOrderLine } from '@petik/domain/testing';
import { screen } from '@testing-library/react-native';

import { buildTodayOrder, createStaffOrderState, renderLoadedScreen } from '../../testing/staffOrderFixtures';
import { StaffPackOrderScreen } from './StaffPackOrderScreen';

function renderPackOrder(overrides: Partial<Order> = {}, stockQty = 40) {
  const order = buildTodayOrder('PK7M4Q2X', {
    status: 'confirmed',
    lines: [buildOrderLine({ qty: 10, unitPriceSen: 280 })],
    ...overrides,
  });
  return renderLoadedScreen(StaffPackOrderScreen, {
    ...createStaffOrderState([order], stockQty),
    params: { orderId: order.id },
    functions: { advanceOrders: () => ({ kind: 'ok', results: [{ orderId: order.id, kind: 'ok' }] }) },
  });
}

describe('StaffPackOrderScreen', () => {
  it('starts a short line at the quantity in stock', async () => {
    await renderPackOrder({}, 4);

    expect(screen.getByLabelText('Packed Amaranth')).toHaveDisplayValue('4');
  });

  it('shows the new total and refund for "9,6", and packs with that quantity', async () => {
    const { user, services } = await renderPackOrder({ paymentStatus: 'paid', paidSen: 3600 });

    await user.paste(screen.getByLabelText('Packed Amaranth'), '9,6');
    expect(screen.getByText('RM 34.88')).toBeOnTheScreen();
    expect(screen.getByText('RM 1.12')).toBeOnTheScreen();
    await user.press(screen.getByRole('button', { name: 'Mark packed' }));

    expect(await screen.findByText('PK7M4Q2X: Packed')).toBeOnTheScreen();
    expect(services.callFunction).toHaveBeenCalledWith('advanceOrders', {
      moves: [
        {
          orderId: 'PK7M4Q2X',
          fromStatus: 'confirmed',
          toStatus: 'packed',
          packedLines: [{ productId: 'bayam', packedQty: 9.6 }],
        },
      ],
    });
  });

  it('refuses more than was ordered, beside the field', async () => {
    const { user, services } = await renderPackOrder();

    await user.paste(screen.getByLabelText('Packed Amaranth'), '11');
    await user.press(screen.getByRole('button', { name: 'Mark packed' }));

    expect(await screen.findByText('More than was ordered')).toBeOnTheScreen();
    expect(services.callFunction).not.toHaveBeenCalled();
  });

  it('has no form for an order that is already packed', async () => {
    await renderPackOrder({ status: 'packed' });

    expect(screen.getByText('Nothing left to pack')).toBeOnTheScreen();
  });
});
