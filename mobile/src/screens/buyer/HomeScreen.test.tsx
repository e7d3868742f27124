import type { Product } from '@petik/domain';
import {
  buildAddress,
  buildBusinessProfile,
  buildCategory,
  buildProduct,
  buildServiceArea,
  TEST_NOW_MS,
} from '@petik/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { productsReceived, selectCartQty, selectChosenAddress, type AppStore } from '../../store';
import { renderScreen } from '../../testing';
import { HomeScreen } from './HomeScreen';

const amaranth = buildProduct({ id: 'amaranth', names: { en: 'Amaranth' } });
const kailan = buildProduct({ id: 'kailan', names: { en: 'Kailan' } });
const spinach = buildProduct({ id: 'spinach', names: { en: 'Spinach' } });
const businessProfile = buildBusinessProfile({ status: 'approved' });

const getCard = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name}.*RM`) });
const listCardNames = () =>
  screen
    .getAllByText(/^(Amaranth|Basil|Kailan|Spinach|No longer available)$/)
    .map((text) => text.children[0]);
const receiveProducts = (store: AppStore, products: Product[]) =>
  act(() => store.dispatch(productsReceived({ products, updatedAt: TEST_NOW_MS })));

describe('prices on a card', () => {
  it('shows a consumer only the retail price', async () => {
    await renderScreen(HomeScreen, { products: [amaranth] });

    expect(getCard('Amaranth')).toHaveTextContent(/RM 3.50/);
    expect(getCard('Amaranth')).not.toHaveTextContent(/RM 2.80/);
  });

  it('shows an approved business its price, the threshold and retail', async () => {
    await renderScreen(HomeScreen, { products: [amaranth], businessProfile });

    expect(getCard('Amaranth')).toHaveTextContent(/RM 2.80.*From 10 kg.*retail RM 3.50/);
  });

  it('labels a contract price as the buyer’s own', async () => {
    await renderScreen(HomeScreen, {
      products: [amaranth],
      businessProfile,
      contractPrices: [{ productId: 'amaranth', priceSen: 260 }],
    });

    expect(getCard('Amaranth')).toHaveTextContent(/RM 2.60.*Your price from 10 kg/);
  });

  it('adds the wholesale minimum on the first tap', async () => {
    const { user, store } = await renderScreen(HomeScreen, { products: [amaranth], businessProfile });

    await user.press(screen.getByRole('button', { name: 'Add Amaranth' }));

    expect(selectCartQty(store.getState(), 'amaranth')).toBe(10);
  });

  it('shows retail as the price of a line below the minimum', async () => {
    const { user } = await renderScreen(HomeScreen, { products: [amaranth], businessProfile });

    await user.press(screen.getByRole('button', { name: 'Add Amaranth' }));
    await user.press(screen.getByRole('button', { name: 'Less Amaranth' }));

    expect(getCard('Amaranth')).toHaveTextContent(/RM 3.50\/ kgRM 2.80 from 10 kg/);
  });
});

describe('the order of cards', () => {
  it('puts a sold-out product last, without an add button', async () => {
    await renderScreen(HomeScreen, { products: [{ ...amaranth, stockQty: 0 }, kailan] });

    expect(listCardNames()).toEqual(['Kailan', 'Amaranth']);
    expect(screen.queryByRole('button', { name: 'Add Amaranth' })).toBeNull();
  });

  it('keeps a product in position when it sells out', async () => {
    const { store } = await renderScreen(HomeScreen, { products: [amaranth, kailan] });

    await receiveProducts(store, [{ ...amaranth, stockQty: 0 }, kailan]);

    expect(listCardNames()).toEqual(['Amaranth', 'Kailan']);
    expect(getCard('Amaranth')).toHaveTextContent(/Out of stock/);
  });

  it('rearranges from the first snapshot after the app returns from the background', async () => {
    const { store, services } = await renderScreen(HomeScreen, { products: [amaranth, kailan] });

    await act(() => services.emitForeground());
    await receiveProducts(store, [{ ...amaranth, stockQty: 0 }, kailan]);
    await receiveProducts(store, [amaranth, { ...kailan, stockQty: 0 }]);

    expect(listCardNames()).toEqual(['Kailan', 'Amaranth']);
  });

  it('appends a new product to its section', async () => {
    const { store } = await renderScreen(HomeScreen, { products: [amaranth, kailan] });

    await receiveProducts(store, [amaranth, buildProduct({ id: 'basil', names: { en: 'Basil' } }), kailan]);

    expect(listCardNames()).toEqual(['Amaranth', 'Kailan', 'Basil']);
  });

  it('keeps the cell of a product that becomes hidden', async () => {
    const { store } = await renderScreen(HomeScreen, { products: [amaranth, kailan, spinach] });

    await receiveProducts(store, [amaranth, spinach]);

    expect(listCardNames()).toEqual(['Amaranth', 'No longer available', 'Spinach']);
  });

  it('leads with the products restocked today', async () => {
    const yesterdayMs = TEST_NOW_MS - 24 * 60 * 60 * 1000;
    await renderScreen(HomeScreen, {
      products: [
        { ...amaranth, restockedAt: yesterdayMs },
        { ...kailan, restockedAt: TEST_NOW_MS },
      ],
    });

    expect(screen.getByText('Restocked 9:00 am')).toBeOnTheScreen();
    expect(listCardNames()).toEqual(['Kailan', 'Amaranth', 'Kailan']);
  });

  it('shows only the chosen category', async () => {
    const categories = [buildCategory(), buildCategory({ id: 'stems', names: { en: 'Stems' } })];
    const { user } = await renderScreen(HomeScreen, {
      products: [amaranth, { ...kailan, categoryId: 'stems' }],
      categories,
    });

    await user.press(screen.getByRole('radio', { name: 'Stems' }));

    expect(listCardNames()).toEqual(['Kailan']);
  });
});

describe('the delivery address', () => {
  const addresses = [
    buildAddress({ id: '0', label: 'Kitchen', postcode: '47500' }),
    buildAddress({ id: '1', label: 'Stall', postcode: '47500', isDefault: false }),
    buildAddress({ id: '2', label: 'Farm', postcode: '39000', isDefault: false }),
  ];
  const state = { addresses, serviceAreas: [buildServiceArea({ postcode: '47500' })] };

  it('changes to the one chosen in the sheet', async () => {
    const { user, store } = await renderScreen(HomeScreen, state);

    await user.press(screen.getByRole('button', { name: /Kitchen · 47500/ }));
    await user.press(await screen.findByRole('radio', { name: /Stall/ }));

    expect(selectChosenAddress(store.getState())?.label).toBe('Stall');
  });

  it('opens the form directly when none is saved', async () => {
    const { user, navigationActions } = await renderScreen(HomeScreen, { addresses: [] });

    await user.press(screen.getByRole('button', { name: /Add your address/ }));

    expect(navigationActions).toMatchObject([{ payload: { name: 'AddressForm' } }]);
  });

  it('cannot be one outside the service areas', async () => {
    const { user } = await renderScreen(HomeScreen, state);

    await user.press(screen.getByRole('button', { name: /Kitchen · 47500/ }));

    expect(await screen.findByRole('radio', { name: /We don't deliver here yet/ })).toBeDisabled();
  });
});

describe('states', () => {
  it('shows a skeleton while the catalog loads', async () => {
    await renderScreen(HomeScreen, { products: null });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers Retry on a first launch offline', async () => {
    await renderScreen(HomeScreen, { products: null, isOffline: true });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('explains a shop without products', async () => {
    await renderScreen(HomeScreen, { products: [] });

    expect(screen.getByText('The stall is being set up')).toBeOnTheScreen();
  });

  it('gives a rejected business the reason and a way to reapply', async () => {
    const { user, navigationActions } = await renderScreen(HomeScreen, {
      products: [amaranth],
      businessProfile: buildBusinessProfile({ status: 'rejected', rejectionReason: 'Unknown number' }),
    });

    await user.press(screen.getByRole('button', { name: 'Apply again' }));

    expect(screen.getByText('Unknown number')).toBeOnTheScreen();
    expect(navigationActions).toMatchObject([{ payload: { name: 'BusinessApplication' } }]);
  });
});
