import { createCartLine, type Product } from '@petik/domain';
import { buildAddress, buildBusinessProfile, buildProduct, buildServiceArea } from '@petik/domain/testing';
import { act, screen } from '@testing-library/react-native';

import { orderRejected, productsReceived, selectCartLines } from '../../store';
import { renderScreen, type TestState } from '../../testing';
import { CartScreen } from './CartScreen';

/** Renders an approved business's cart, whose line was added before `productChanges` were made. */
function renderCart({
  qty = 2,
  productChanges,
  ...state
}: TestState & { qty?: number; productChanges?: Partial<Product> } = {}) {
  return renderScreen(CartScreen, {
    businessProfile: buildBusinessProfile(),
    products: [buildProduct(productChanges)],
    addresses: [buildAddress()],
    serviceAreas: [buildServiceArea({ deliveryFeeSen: 800 })],
    cartLines: [createCartLine({ product: buildProduct(), qty, isApprovedBusiness: true })],
    ...state,
  });
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

it('offers to browse when the cart is empty', async () => {
  const { user, navigationActions } = await renderCart({ cartLines: [] });

  await user.press(await findButton('Browse vegetables'));

  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
  expect(navigationActions).toMatchObject([{ payload: { name: 'Tabs', params: { screen: 'Home' } } }]);
});

it('shows the tier, the saving and the total with the delivery fee', async () => {
  await renderCart({ qty: 10 });

  expect(screen.getByText('Wholesale · RM 2.80 / kg')).toBeOnTheScreen();
  expect(screen.getByText('Wholesale saves you RM 7.00')).toBeOnTheScreen();
  expect(await findButton(/^Checkout/)).toHaveTextContent(/RM\s36\.00/);
});

it('says when the chosen address is not served', async () => {
  await renderCart({ serviceAreas: [] });

  expect(screen.getByText("We don't deliver here yet")).toBeOnTheScreen();
});

it('offers another address when the chosen one is not served', async () => {
  const { user } = await renderCart({ serviceAreas: [] });

  await user.press(await findButton('Change address'));

  expect(await findButton('Add an address')).toBeOnTheScreen();
});

it('names the higher price before a short line drops below the wholesale minimum', async () => {
  await renderCart({ qty: 10, productChanges: { stockQty: 9 } });

  expect(screen.getByText('At 9 kg, the price is RM 3.50 / kg.')).toBeOnTheScreen();
});

it('reaches the wholesale threshold with one tap on the hint', async () => {
  const { user, store } = await renderCart({ qty: 9 });
  expect(screen.getByText('10 kg costs less: RM 28.00')).toBeOnTheScreen();

  await user.press(await findButton('Make it 10'));

  expect(selectCartLines(store.getState())).toMatchObject([{ qty: 10, priceSenAtAdd: 280 }]);
});

it('shows the old and new price until the buyer accepts', async () => {
  const { user } = await renderCart({ productChanges: { retailPriceSen: 400 } });
  expect(screen.getByText('RM 3.50 RM 4.00 / kg')).toBeOnTheScreen();

  await user.press(await findButton('Accept'));

  expect(screen.getByText('Retail · RM 4.00 / kg')).toBeOnTheScreen();
});

it('opens Checkout directly when nothing has changed', async () => {
  const { user, navigationActions } = await renderCart();

  await user.press(await findButton(/^Checkout/));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Checkout' } }]);
});

it('lists price changes before Checkout, and accepts them all on continuing', async () => {
  const { user, store, navigationActions } = await renderCart({ productChanges: { retailPriceSen: 400 } });

  await user.press(await findButton(/^Checkout/));
  expect(navigationActions).toEqual([]);
  await user.press(await findButton('Accept and continue'));

  expect(selectCartLines(store.getState())).toMatchObject([{ priceSenAtAdd: 400 }]);
  expect(navigationActions).toMatchObject([{ payload: { name: 'Checkout' } }]);
});

it('does not continue to Checkout while a line is short', async () => {
  const { user } = await renderCart({ productChanges: { stockQty: 1 } });

  await user.press(await findButton(/^Checkout/));

  expect(await findButton('Continue')).toBeDisabled();
});

it.each([
  {
    productChanges: { stockQty: 3 },
    message: 'Only 3 kg left',
    fixLabel: 'Make it 3',
    expectedLines: [{ qty: 3 }],
  },
  {
    productChanges: { qtyStep: 2 },
    message: 'Now sold in steps of 2 kg',
    fixLabel: 'Make it 6',
    expectedLines: [{ qty: 6 }],
  },
  { productChanges: { stockQty: 0 }, message: 'Sold out', fixLabel: 'Remove', expectedLines: [] },
])('says "$message" and offers "$fixLabel"', async ({ productChanges, message, fixLabel, expectedLines }) => {
  const { user, store } = await renderCart({ qty: 5, productChanges });
  expect(screen.getByText(message)).toBeOnTheScreen();

  await user.press(await findButton(fixLabel));

  expect(selectCartLines(store.getState())).toMatchObject(expectedLines);
});

it('flags a line by its stored name when its supplier is suspended', async () => {
  const { store } = await renderCart();

  await act(() => store.dispatch(productsReceived({ products: [], updatedAt: 0 })));

  expect(screen.getByText('Amaranth')).toBeOnTheScreen();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

it('explains a rejected order until its lines are dealt with', async () => {
  const { user } = await renderCart({
    productChanges: { retailPriceSen: 400 },
    actions: [orderRejected(['bayam'])],
  });
  expect(screen.getByText('Your order was not placed')).toBeOnTheScreen();

  await user.press(await findButton('Accept'));

  expect(screen.queryByText('Your order was not placed')).not.toBeOnTheScreen();
});

it('removes a line with the minus button, and restores it with Undo', async () => {
  const { user, store } = await renderCart({ qty: 1 });

  await user.press(await findButton('Less Amaranth'));
  expect(selectCartLines(store.getState())).toEqual([]);
  await user.press(await findButton('Undo'));

  expect(selectCartLines(store.getState())).toMatchObject([{ productId: 'bayam', qty: 1 }]);
});

it('warns about prices and disables Checkout when offline', async () => {
  await renderCart({ isOffline: true });

  expect(screen.getByText('Prices may have changed')).toBeOnTheScreen();
  expect(await findButton(/^Checkout/)).toBeDisabled();
});

it('shows the stored lines offline without a catalog', async () => {
  await renderCart({ isOffline: true, products: null });

  expect(screen.getByText('Amaranth')).toBeOnTheScreen();
  expect(screen.queryByText('No longer available')).not.toBeOnTheScreen();
});
