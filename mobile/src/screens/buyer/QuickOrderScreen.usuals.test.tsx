import { createCartLine, MAX_ORDER_LINE_COUNT, type Order } from '@petik/domain';
import {
  buildBusinessProfile,
  buildOrder,
  buildOrderLine,
  buildProduct,
  buildUser,
} from '@petik/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { productsReceived, selectCartLines } from '../../store';
import { renderScreen } from '../../testing';
import { QuickOrderScreen } from './QuickOrderScreen';

const amaranth = buildProduct({
  id: 'amaranth',
  names: { en: 'Amaranth' },
  retailPriceSen: 350,
  wholesalePriceSen: 280,
  wholesaleMinQty: 10,
});
const okra = buildProduct({
  id: 'okra',
  names: { en: 'Okra' },
  retailPriceSen: 900,
  wholesalePriceSen: null,
  wholesaleMinQty: null,
});
const pastOrder = buildOrder({
  lines: [
    buildOrderLine({ productId: 'amaranth', qty: 10, unitPriceSen: 300 }),
    buildOrderLine({ productId: 'okra', qty: 2, unitPriceSen: 900 }),
  ],
});

function renderUsuals(options: Parameters<typeof renderScreen>[1] = {}, orders: Order[] = [pastOrder]) {
  return renderScreen(QuickOrderScreen, {
    profile: buildUser({ role: 'business' }),
    businessProfile: buildBusinessProfile({ status: 'approved' }),
    products: [amaranth, okra],
    dataByPath: { orders },
    ...options,
  });
}

const findFillButton = () => screen.findByRole('button', { name: 'Fill in my usual amounts' });

describe('My usuals', () => {
  it('shows the tier price of the usual quantity and its change since the last order', async () => {
    await renderUsuals();

    expect(await screen.findByText('Wholesale · RM 2.80 / kg')).toBeOnTheScreen();
    expect(screen.getByText('Down RM 0.20')).toBeOnTheScreen();
  });

  it('adds every usual quantity to the cart in two taps', async () => {
    const { user, store } = await renderUsuals();

    await user.press(await findFillButton());
    await user.press(screen.getByRole('button', { name: /Add 2 items\s*RM\s46.00/ }));

    expect(selectCartLines(store.getState())).toMatchObject([
      { productId: 'amaranth', qty: 10 },
      { productId: 'okra', qty: 2 },
    ]);
  });

  it('keeps an adjusted quantity when the rest are filled in', async () => {
    const { user } = await renderUsuals();

    await user.press(await screen.findByRole('button', { name: 'Add 2 kg of Okra' }));
    await user.press(screen.getByRole('button', { name: 'More Okra' }));
    await user.press(await findFillButton());

    expect(screen.getByRole('button', { name: /^Okra: 3 kg/ })).toBeOnTheScreen();
  });

  it('lowers a filled quantity when the stock falls', async () => {
    const { user, store } = await renderUsuals();
    await user.press(await findFillButton());

    await act(() =>
      store.dispatch(productsReceived({ products: [{ ...amaranth, stockQty: 4 }, okra], updatedAt: 1 })),
    );

    expect(screen.getByText('Stock allows only 4 kg')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Amaranth: 4 kg/ })).toBeOnTheScreen();
  });

  it('asks before it leaves out a sold-out product', async () => {
    const { user, store } = await renderUsuals({ products: [amaranth, { ...okra, stockQty: 0 }] });

    await user.press(await findFillButton());
    await user.press(screen.getByRole('button', { name: /Add 1 item/ }));
    await user.press(await screen.findByRole('button', { name: 'Add the rest' }));

    expect(selectCartLines(store.getState())).toMatchObject([{ productId: 'amaranth' }]);
  });

  it('adds nothing when the cart would pass its line limit', async () => {
    const cartLines = Array.from({ length: MAX_ORDER_LINE_COUNT - 1 }, (_, index) =>
      createCartLine({ product: buildProduct({ id: `other-${index}` }), qty: 1, isApprovedBusiness: true }),
    );
    const { user, store } = await renderUsuals({ cartLines });

    await user.press(await findFillButton());
    await user.press(screen.getByRole('button', { name: /Add 2 items/ }));

    expect(await screen.findByText(/Your cart is full/)).toBeOnTheScreen();
    expect(selectCartLines(store.getState())).toEqual(cartLines);
  });

  it('lists a favorite that was never ordered', async () => {
    await renderUsuals({ favoriteProductIds: ['okra'] }, []);

    expect(await screen.findByRole('button', { name: 'Add 1 kg of Okra' })).toBeEnabled();
  });

  it('explains the guide to a buyer without orders or favorites', async () => {
    await renderUsuals({}, []);

    expect(await screen.findByText('Your usuals will be here')).toBeOnTheScreen();
  });

  it('offers Retry when the orders cannot be read', async () => {
    const { services } = await renderUsuals({ dataByPath: {} });

    await act(() => services.database.denyPermission('orders'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('labels a contract price as the cart does', async () => {
  await renderUsuals({ contractPrices: [{ productId: 'amaranth', priceSen: 260 }] });

  expect(await screen.findByText('Your price · RM 2.60 / kg')).toBeOnTheScreen();
});

it('counts the cart toward the tier of a suggested and of a typed quantity', async () => {
  const cartLines = [createCartLine({ product: amaranth, qty: 6, isApprovedBusiness: true })];
  const orders = [buildOrder({ lines: [buildOrderLine({ productId: 'amaranth', qty: 4 })] })];
  const { user } = await renderUsuals({ cartLines }, orders);
  expect(await screen.findByText('Wholesale · RM 2.80 / kg')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Add 4 kg of Amaranth' }));
  await user.press(screen.getByRole('button', { name: /Type an amount/ }));
  await fireEvent.changeText(await screen.findByLabelText('Quantity'), '5');

  expect(screen.getByText('RM 14.00')).toBeOnTheScreen();
});
