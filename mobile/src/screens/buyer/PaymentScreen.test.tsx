import { MINUTE_MS, type Order } from '@petik/domain';
import { buildOrder, buildShopSettings, TEST_NOW_MS } from '@petik/domain/testing';
import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { PaymentScreen } from './PaymentScreen';

const PENDING_ORDER = buildOrder({
  paymentMethod: 'bank_transfer',
  paymentStatus: 'pending',
  paymentDueAt: TEST_NOW_MS + 30 * MINUTE_MS,
});

async function renderPayment(fields: Partial<Order> = {}, options: Parameters<typeof renderScreen>[1] = {}) {
  const rendering = await renderScreen(PaymentScreen, {
    params: { orderId: 'test-order' },
    dataByPath: { 'orders/test-order': { ...PENDING_ORDER, ...fields } },
    ...options,
  });
  await screen.findByText('PK7M4Q2X');
  return rendering;
}

it("counts down on the server's time", async () => {
  await renderPayment({}, { nowMs: TEST_NOW_MS + 20 * MINUTE_MS });

  expect(screen.getByRole('timer')).toHaveTextContent(/^(10:00|9:\d\d) left/);
});

it.each([
  ['Account number', '000012345678'],
  ['Reference', 'PK7M4Q2X'],
  ['Amount', '43.00'],
])('copies the %s as %s', async (label, copiedText) => {
  const { user, services } = await renderPayment();

  await user.press(screen.getByRole('button', { name: `Copy: ${label}` }));

  expect(services.copyText).toHaveBeenCalledWith(copiedText);
});

it('asks only for the balance after an underpayment', async () => {
  await renderPayment({ paidSen: 4000 });

  expect(screen.getByText('We received RM 40.00. Please pay the rest.')).toBeOnTheScreen();
  expect(screen.getByText('3.00')).toBeOnTheScreen();
});

it('reports a payment', async () => {
  const { user, services } = await renderPayment(
    {},
    { functions: { reportPayment: () => ({ kind: 'ok' }) } },
  );

  await user.press(screen.getByRole('button', { name: 'I have paid' }));
  await act(() =>
    services.database.setData('orders/test-order', { ...PENDING_ORDER, paymentReportedAt: TEST_NOW_MS }),
  );

  expect(services.callFunction).toHaveBeenCalledWith('reportPayment', { orderId: 'test-order' });
  expect(await screen.findByText('The shop is checking your payment.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'I have paid' })).toBeNull();
});

it('opens the payment page with the reference and amount', async () => {
  const { user, services } = await renderPayment({ paymentMethod: 'ewallet' });

  await user.press(screen.getByRole('button', { name: 'Pay with e-wallet' }));

  expect(services.openWebPage).toHaveBeenCalledWith(
    'https://pay.example.com/checkout?reference=PK7M4Q2X&amountSen=4300',
  );
});

it('shows the QR for an e-wallet when the shop has no payment page', async () => {
  const shopSettings = buildShopSettings({ paymentPageUrl: null, duitNowQrPayload: '000201' });
  await renderPayment({ paymentMethod: 'ewallet' }, { shopSettings });

  expect(screen.getByRole('img', { name: 'DuitNow QR' })).toBeOnTheScreen();
  expect(screen.queryByText('0000 1234 5678')).toBeNull();
});

it('follows the payment live', async () => {
  const { services } = await renderPayment();

  await act(() =>
    services.database.setData('orders/test-order', {
      ...PENDING_ORDER,
      paymentStatus: 'paid',
      paidSen: 4300,
    }),
  );

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

it('hides the bank details at the deadline, before the server cancels, and still takes a report', async () => {
  await renderPayment({}, { nowMs: TEST_NOW_MS + 31 * MINUTE_MS });

  expect(screen.getByText('Time ran out')).toBeOnTheScreen();
  expect(screen.queryByText('0000 1234 5678')).toBeNull();
  expect(screen.getByRole('button', { name: 'I have already paid' })).toBeOnTheScreen();
});

it('does not call an overdue order expired while offline', async () => {
  await renderPayment({}, { nowMs: TEST_NOW_MS + 31 * MINUTE_MS, isOffline: true });

  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order again' })).toBeNull();
});

it('offers to order again after a failed payment', async () => {
  await renderPayment({
    status: 'cancelled',
    paymentStatus: 'failed',
    cancellation: { cause: 'paymentFailed', reason: '', isRestocked: false },
  });

  expect(screen.getByText('Payment failed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Order again' })).toBeEnabled();
});
