import { buildUser, TEST_NOW_MS } from '@petik/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import {
  buildTodayOrder,
  createOrdersData,
  createStaffOrderState,
  renderLoadedScreen,
} from '../../testing/staffOrderFixtures';
import { StaffOrdersScreen } from './StaffOrdersScreen';

const reportedOrder = buildTodayOrder('PKREPORT', {
  paymentMethod: 'bank_transfer',
  paymentStatus: 'pending',
  paymentDueAt: TEST_NOW_MS + 600_000,
  paymentReportedAt: TEST_NOW_MS,
  paymentIssue: 'reported',
});

describe('the order queue', () => {
  it('shows overdue open orders under Today, and no other history', async () => {
    await renderLoadedScreen(
      StaffOrdersScreen,
      createStaffOrderState([
        buildTodayOrder('PKTODAY2'),
        buildTodayOrder('PKLATE22', { slotDate: '2027-01-09', status: 'packed' }),
        buildTodayOrder('PKPAST22', { slotDate: '2027-01-09', status: 'delivered' }),
        buildTodayOrder('PKNEXT22', { slotDate: '2027-01-12' }),
      ]),
    );

    expect(screen.getByRole('tab', { name: 'Today 2' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Tomorrow 1' })).toBeOnTheScreen();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
    expect(screen.queryByText(/PKPAST22|PKNEXT22/)).toBeNull();
  });

  it('filters by what needs doing', async () => {
    const { user } = await renderLoadedScreen(
      StaffOrdersScreen,
      createStaffOrderState([
        buildTodayOrder('PKPLACED'),
        buildTodayOrder('PKTOPACK', { status: 'confirmed' }),
      ]),
    );

    await user.press(screen.getByRole('radio', { name: 'To pack 1' }));

    expect(screen.getByText(/PKTOPACK/)).toBeOnTheScreen();
    expect(screen.queryByText(/PKPLACED/)).toBeNull();
  });

  it('shows a new order live', async () => {
    const { services } = await renderLoadedScreen(StaffOrdersScreen, createStaffOrderState([]));
    expect(screen.getByText('Nothing to do here')).toBeOnTheScreen();

    await act(() => services.database.setData('orders', createOrdersData([buildTodayOrder('PKFRESH2')])));

    expect(await screen.findByText(/PKFRESH2/)).toBeOnTheScreen();
  });

  it('offers Retry when the orders cannot be read', async () => {
    const { services } = await renderScreen(StaffOrdersScreen, { profile: buildUser({ role: 'staff' }) });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await waitFor(() => expect(services.database.listQueries('orders')).toHaveLength(3));
    await act(() => services.database.denyPermission('orders'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('moves an order with one tap, and says when someone else changed it first', async () => {
    const { user, services } = await renderLoadedScreen(StaffOrdersScreen, {
      ...createStaffOrderState([buildTodayOrder('PKPLACED')]),
      functions: {
        advanceOrders: () => ({
          kind: 'ok',
          results: [{ orderId: 'PKPLACED', kind: 'statusChanged', status: 'cancelled' }],
        }),
      },
    });

    await user.press(screen.getByRole('button', { name: 'Confirm order, PKPLACED' }));

    expect(services.callFunction).toHaveBeenCalledWith('advanceOrders', {
      moves: [{ orderId: 'PKPLACED', fromStatus: 'placed', toStatus: 'confirmed' }],
    });
    expect(await screen.findByText('Already changed to: Cancelled')).toBeOnTheScreen();
  });

  it('asks for packed quantities before it packs a short order', async () => {
    const { user, navigationActions } = await renderLoadedScreen(
      StaffOrdersScreen,
      createStaffOrderState([buildTodayOrder('PKSHORT2', { status: 'confirmed' })], 4),
    );
    expect(screen.getByText('1 item short')).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Mark packed, PKSHORT2' }));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'StaffPackOrder', params: { orderId: 'PKSHORT2' } } },
    ]);
  });

  it('records the cash with the delivery', async () => {
    const { user, services } = await renderLoadedScreen(StaffOrdersScreen, {
      ...createStaffOrderState([buildTodayOrder('PKCASH22', { status: 'out_for_delivery' })]),
      functions: { advanceOrders: () => ({ kind: 'ok', results: [{ orderId: 'PKCASH22', kind: 'ok' }] }) },
    });

    await user.press(screen.getByRole('button', { name: 'Mark delivered, PKCASH22' }));
    await user.press(await screen.findByRole('button', { name: 'Delivered, cash received' }));

    expect(services.callFunction).toHaveBeenCalledWith('advanceOrders', {
      moves: [
        { orderId: 'PKCASH22', fromStatus: 'out_for_delivery', toStatus: 'delivered', isCashCollected: true },
      ],
    });
  });

  it('packs a selected window, holds back unpaid and short orders, and gives a result for each', async () => {
    const orders = [
      buildTodayOrder('PKREADY2', { createdAt: 1 }),
      buildTodayOrder('PKSHORT2', { createdAt: 2 }),
      reportedOrder,
    ];
    const { user, services } = await renderLoadedScreen(StaffOrdersScreen, {
      ...createStaffOrderState(orders, 15),
      functions: { advanceOrders: () => ({ kind: 'ok', results: [{ orderId: 'PKREADY2', kind: 'ok' }] }) },
    });

    await user.press(screen.getByRole('button', { name: /^Select all for Today/ }));
    await user.press(screen.getByRole('button', { name: 'Update 3 orders' }));
    await user.press(await screen.findByRole('radio', { name: /^Packed/ }));
    await user.press(screen.getByRole('button', { name: /^Mark packed/ }));

    expect(services.callFunction).toHaveBeenCalledWith('advanceOrders', {
      moves: [{ orderId: 'PKREADY2', fromStatus: 'placed', toStatus: 'packed', isCashCollected: false }],
    });
    expect(await screen.findByText('1 of 3 updated')).toBeOnTheScreen();
    expect(screen.getByText('Confirm its payment first')).toBeOnTheScreen();
    expect(screen.getByText(/^Short of stock/)).toBeOnTheScreen();
  });

  it('opens the packed quantities from the result of a short order', async () => {
    const orders = [
      buildTodayOrder('PKREADY2', { createdAt: 1 }),
      buildTodayOrder('PKSHORT2', { createdAt: 2 }),
    ];
    const { user, navigationActions } = await renderLoadedScreen(StaffOrdersScreen, {
      ...createStaffOrderState(orders, 15),
      functions: { advanceOrders: () => ({ kind: 'ok', results: [{ orderId: 'PKREADY2', kind: 'ok' }] }) },
    });
    await user.press(screen.getByRole('button', { name: /^Select all for Today/ }));
    await user.press(screen.getByRole('button', { name: 'Update 2 orders' }));
    await user.press(await screen.findByRole('radio', { name: /^Packed/ }));
    await user.press(screen.getByRole('button', { name: /^Mark packed/ }));

    await user.press(await screen.findByRole('button', { name: /Short of stock/ }));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'StaffPackOrder', params: { orderId: 'PKSHORT2' } } },
    ]);
  });
});

describe('the payment queue', () => {
  it('asks for permission to notify when it is first opened', async () => {
    const { user, services } = await renderLoadedScreen(StaffOrdersScreen, createStaffOrderState([]));

    await user.press(screen.getByRole('radio', { name: 'Check payment' }));

    expect(services.push.register).toHaveBeenCalledTimes(1);
  });

  it('confirms a payment against the figures that staff saw, even if the order changes meanwhile', async () => {
    const { user, services } = await renderLoadedScreen(StaffOrdersScreen, {
      ...createStaffOrderState([reportedOrder]),
      functions: { recordPayment: () => ({ kind: 'paymentChanged' }) },
    });
    await user.press(screen.getByRole('button', { name: 'Confirm payment, PKREPORT' }));
    const paidOrder = { ...reportedOrder, paidSen: 4300, paymentStatus: 'paid', paymentIssue: null } as const;
    await act(() => services.database.setData('orders', createOrdersData([paidOrder])));

    await user.press(await screen.findByRole('button', { name: 'Record payment' }));

    expect(await screen.findByText(/^Someone has just changed this payment/)).toBeOnTheScreen();
    expect(services.callFunction).toHaveBeenCalledWith(
      'recordPayment',
      expect.objectContaining({ amountSen: 4300, expectedPaidSen: 0, transactionId: null }),
    );
  });

  it('keeps an old, expired report, warns of the refund, and can dismiss it', async () => {
    const expiredOrder = {
      ...reportedOrder,
      slotDate: '2026-12-01',
      status: 'cancelled',
      paymentStatus: 'failed',
    } as const;
    const { user, services } = await renderLoadedScreen(StaffOrdersScreen, {
      ...createStaffOrderState([expiredOrder]),
      functions: { dismissPaymentReport: () => ({ kind: 'ok' }) },
    });

    await user.press(screen.getByRole('radio', { name: 'Check payment 1' }));
    await user.press(screen.getByRole('button', { name: 'Confirm payment, PKREPORT' }));
    expect(await screen.findByText(/becomes a refund due/)).toBeOnTheScreen();
    await user.press(screen.getByRole('button', { name: 'No payment found' }));

    expect(services.callFunction).toHaveBeenCalledWith('dismissPaymentReport', {
      orderId: 'PKREPORT',
      expectedReportedAt: TEST_NOW_MS,
    });
  });

  it('shows a refund above the amount due beside the field, and keeps the input', async () => {
    const { user } = await renderLoadedScreen(StaffOrdersScreen, {
      ...createStaffOrderState([
        buildTodayOrder('PKREFUND', { paymentStatus: 'paid', paidSen: 5000, paymentIssue: 'refundDue' }),
      ]),
      functions: { recordRefund: () => ({ kind: 'aboveRefundDue', refundDueSen: 700 }) },
    });
    await user.press(screen.getByRole('radio', { name: 'Check payment 1' }));
    await user.press(screen.getByRole('button', { name: 'Record refund, PKREFUND' }));
    const amountField = await screen.findByLabelText('Amount refunded');
    expect(amountField).toHaveDisplayValue('7.00');

    await user.paste(amountField, '70');
    await user.press(screen.getByRole('button', { name: 'Record refund' }));

    expect(await screen.findByText('The refund due is RM 7.00')).toBeOnTheScreen();
    expect(amountField).toHaveDisplayValue('70');
  });
});
