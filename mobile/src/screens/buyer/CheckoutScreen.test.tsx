import { getMalaysiaTimeMs } from '@petik/domain';
import { buildAddress, buildOrder, buildServiceArea, buildShopSettings } from '@petik/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { checkoutNoteValue, networkChanged } from '../../store';
import { getPlaceOrderButton, listSentRequests, renderCheckout } from '../../testing/renderCheckout';

const getOption = (name: RegExp) => screen.getByRole('radio', { name });

it('places an order in one tap with the window and payment method of the last order', async () => {
  const lastOrder = buildOrder({ slotWindow: '07:00-10:00', paymentMethod: 'cod' });
  const { user, services } = await renderCheckout({
    dataByPath: { orders: [lastOrder] },
    actions: [checkoutNoteValue.set(' Back door ')],
  });

  await user.press(getPlaceOrderButton());

  expect(listSentRequests(services)).toEqual([
    {
      requestId: expect.any(String),
      lines: [{ productId: 'bayam', qty: 2, acceptedPriceSen: 350 }],
      address: lastOrder.addressSnapshot,
      acceptedDeliveryFeeSen: 800,
      slotDate: '2027-01-12',
      slotWindow: '07:00-10:00',
      scheduledFor: null,
      note: 'Back door',
      paymentMethod: 'cod',
    },
  ]);
});

it('starts a first order at the earliest open window', async () => {
  await renderCheckout({ nowMs: getMalaysiaTimeMs('2027-01-11', '11:00') });

  expect(getOption(/^Today/)).toBeChecked();
  expect(getOption(/^2–5\spm/)).toBeChecked();
  expect(getOption(/^7–10\sam/)).toBeDisabled();
});

it('schedules the date from the picker', async () => {
  const { user, services } = await renderCheckout();

  await user.press(getOption(/^Schedule/));
  await fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-14');
  await user.press(getPlaceOrderButton());

  expect(listSentRequests(services)).toMatchObject([{ slotDate: '2027-01-14', scheduledFor: '2027-01-14' }]);
});

it('offers the next open day for a closed date', async () => {
  const { user } = await renderCheckout({ shopSettings: buildShopSettings({ closedDates: ['2027-01-14'] }) });

  await user.press(getOption(/^Schedule/));
  await fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-14');

  expect(screen.getByText('We are closed on that day.')).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
  await user.press(screen.getByRole('button', { name: /15 Jan/ }));
  expect(getPlaceOrderButton()).toBeEnabled();
});

it('leaves out cash on delivery where the area does not allow it', async () => {
  await renderCheckout({
    serviceAreas: [buildServiceArea({ codAllowed: false })],
    dataByPath: { orders: [buildOrder({ paymentMethod: 'cod' })] },
  });

  expect(screen.queryByRole('radio', { name: /Cash on delivery/ })).toBeNull();
  expect(getOption(/E-wallet/)).toBeChecked();
});

it('asks for another method when a new address rules out the chosen one', async () => {
  const { user } = await renderCheckout({
    addresses: [
      buildAddress(),
      buildAddress({ id: '1', label: 'Stall', postcode: '40000', isDefault: false }),
    ],
    serviceAreas: [
      buildServiceArea(),
      buildServiceArea({ postcode: '40000', codAllowed: false, deliveryFeeSen: 1000 }),
    ],
  });

  await user.press(getOption(/Cash on delivery/));
  await user.press(screen.getByRole('button', { name: 'Change address' }));
  await user.press(await screen.findByRole('radio', { name: /Stall/ }));

  expect(screen.getByText('That way to pay is not available. Choose another.')).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
  expect(getPlaceOrderButton()).toHaveTextContent(/17\.00/);
});

it('says when a method that staff confirm by hand is next available', async () => {
  await renderCheckout({
    nowMs: getMalaysiaTimeMs('2027-01-11', '23:00'),
    shopSettings: buildShopSettings({ paymentConfirmationHours: '08:00-18:00' }),
  });

  expect(getOption(/Bank transfer/)).toBeDisabled();
  expect(screen.getByText('Available tomorrow from 8 am')).toBeOnTheScreen();
});

it('says why when no payment method exists', async () => {
  await renderCheckout({
    shopSettings: buildShopSettings({ bankAccount: null, paymentPageUrl: null }),
    serviceAreas: [buildServiceArea({ codAllowed: false })],
  });

  expect(screen.getByText(/has not set up online payment/)).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
});

it('refuses an address outside the service areas', async () => {
  await renderCheckout({ serviceAreas: [] });

  expect(screen.getByText("We don't deliver here yet")).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
});

it('opens the address form for a buyer without an address', async () => {
  const { user, navigationActions } = await renderCheckout({ addresses: [] });

  await user.press(screen.getByRole('button', { name: /Add a delivery address/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'AddressForm' } }]);
});

it('keeps a note of 501 characters and refuses to send it', async () => {
  const note = 'a'.repeat(501);
  await renderCheckout({ actions: [checkoutNoteValue.set(note)] });

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(note);
  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
});

it('is disabled until the device is back online', async () => {
  const { store } = await renderCheckout({ isOffline: true });
  expect(getPlaceOrderButton()).toBeDisabled();

  await act(() => store.dispatch(networkChanged(true)));

  expect(getPlaceOrderButton()).toBeEnabled();
});
