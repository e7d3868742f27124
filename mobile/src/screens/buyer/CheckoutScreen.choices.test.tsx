import { createCartLine, getMalaysiaTimeMs, MINUTE_MS } from '@petik/domain';
import { buildBusinessProfile, buildProduct, TEST_NOW_MS } from '@petik/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { checkoutChoicesValue } from '../../store/checkoutChoices';
import { serverTimeReceived } from '../../store/clockSlice';
import { getPlaceOrderButton, renderCheckout } from '../../testing/renderCheckout';

const getOption = (name: RegExp) => screen.getByRole('radio', { name });

async function scheduleDelivery(options: Parameters<typeof renderCheckout>[0], date: string) {
  const rendering = await renderCheckout(options);
  await rendering.user.press(getOption(/^Schedule/));
  await fireEvent.changeText(screen.getByLabelText('Date picker'), date);
  return rendering;
}

it.each([
  { minuteCount: 5, isKept: true },
  { minuteCount: 90, isKept: false },
])('keeps the date and method after $minuteCount minutes away: $isKept', async ({ minuteCount, isKept }) => {
  const { user, store } = await scheduleDelivery({}, '2027-01-14');
  await user.press(getOption(/Cash on delivery/));
  await screen.unmount();

  await renderCheckout({
    nowMs: TEST_NOW_MS + minuteCount * MINUTE_MS,
    actions: [checkoutChoicesValue.set(checkoutChoicesValue.select(store.getState()))],
  });

  expect(screen.getByRole('radio', { name: /^Schedule/, checked: isKept })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Cash on delivery/, checked: isKept })).toBeOnTheScreen();
});

it('forgets the choices once the order is placed', async () => {
  const { user, store } = await scheduleDelivery({}, '2027-01-14');

  await user.press(getPlaceOrderButton());

  expect(checkoutChoicesValue.select(store.getState())).toBeNull();
});

it('offers the same window as an ordinary order when midnight passes on one scheduled for tomorrow', async () => {
  const { store } = await scheduleDelivery({ nowMs: getMalaysiaTimeMs('2027-01-11', '23:58') }, '2027-01-12');

  const serverNowMs = getMalaysiaTimeMs('2027-01-12', '00:01');
  await act(() => store.dispatch(serverTimeReceived({ serverNowMs, deviceNowMs: Date.now() })));

  expect(screen.getByRole('button', { name: /Today, 7–10\sam/ })).toBeOnTheScreen();
});

it('names the tier of a wholesale line', async () => {
  await renderCheckout({
    businessProfile: buildBusinessProfile({ status: 'approved' }),
    cartLines: [createCartLine({ product: buildProduct(), qty: 10, isApprovedBusiness: true })],
  });

  expect(screen.getByText('10 kg × RM 2.80 · Wholesale')).toBeOnTheScreen();
});
