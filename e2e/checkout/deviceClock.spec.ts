import { countDaysBetween, DAY_MS, getMalaysiaDate } from '@petik/domain';

import { expect, test } from '../support';
import { createRetailCart, submitCheckout, waitForOnlyOrder } from './checkoutSteps';

test('a wrong device clock and time zone change neither the slot nor the countdown', async ({
  data,
  openApp,
}) => {
  const buyer = await data.createConsumer();
  const app = await openApp({
    user: buyer,
    cart: createRetailCart(await data.createProduct(), 2),
    timezoneId: 'America/Los_Angeles',
    shouldLaunch: false,
  });
  await app.page.clock.setSystemTime(Date.now() - 3 * DAY_MS);
  await app.goTo('/Checkout');

  await submitCheckout(app, 'bank_transfer');

  await expect(app.page.getByRole('timer')).toContainText(/(30:00|29:\d\d)/);
  const { slotDate, createdAt } = await waitForOnlyOrder(buyer);
  expect([0, 1]).toContain(countDaysBetween(getMalaysiaDate(createdAt), slotDate));
});
