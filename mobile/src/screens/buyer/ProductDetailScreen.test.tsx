import { getPriceTerms } from '@petik/domain';
import { buildBusinessProfile, buildProduct, TEST_NOW_MS } from '@petik/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { productsReceived, selectCartQty } from '../../store';
import { renderScreen } from '../../testing';
import { ProductDetailScreen } from './ProductDetailScreen';

const product = buildProduct({
  volumeBreaks: [{ minQty: 30, priceSen: 250 }],
  imageUrls: ['productImage/a', 'productImage/b'],
});
const consumerState = { products: [product], params: { productId: product.id } };
const businessState = { ...consumerState, businessProfile: buildBusinessProfile({ status: 'approved' }) };

const getAddButton = () => screen.getByRole('button', { name: /Add to cart/ });

describe('tiers', () => {
  it('starts an approved business at the wholesale minimum and names the saving', async () => {
    await renderScreen(ProductDetailScreen, businessState);

    expect(screen.getByRole('radio', { name: /^Wholesale/ })).toBeChecked();
    expect(screen.getByText('You save RM 7.00 against retail on 10 kg.')).toBeOnTheScreen();
  });

  it('sets the quantity of a tapped tier', async () => {
    const { user } = await renderScreen(ProductDetailScreen, businessState);

    await user.press(screen.getByRole('radio', { name: /^Bulk/ }));

    expect(getAddButton()).toHaveTextContent(/RM 75.00/);
  });

  it('says why a tier beyond the stock cannot be chosen', async () => {
    const { user } = await renderScreen(ProductDetailScreen, {
      ...businessState,
      products: [{ ...product, stockQty: 20 }],
    });

    await user.press(screen.getByRole('radio', { name: /^Bulk/ }));

    expect(screen.getByText('Only 20 kg available')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Wholesale/ })).toBeChecked();
  });

  it('offers the threshold when one step below it costs more', async () => {
    const { user } = await renderScreen(ProductDetailScreen, businessState);
    await user.press(screen.getByRole('button', { name: 'Less Amaranth' }));
    expect(getAddButton()).toHaveTextContent(/RM 31.50/);

    await user.press(screen.getByRole('button', { name: 'Make it 10' }));

    expect(getAddButton()).toHaveTextContent(/RM 28.00/);
  });

  it('shows a consumer the wholesale tiers locked, with the way to apply', async () => {
    const { user, navigationActions } = await renderScreen(ProductDetailScreen, consumerState);

    await user.press(screen.getByRole('button', { name: 'Apply' }));

    expect(
      screen.getByLabelText('Wholesale, RM 2.80, from 10 kg, for approved businesses'),
    ).toBeOnTheScreen();
    expect(navigationActions).toMatchObject([{ payload: { name: 'BusinessApplication' } }]);
  });
});

it('adds the quantity to the cart and goes back', async () => {
  const { user, store, navigationActions } = await renderScreen(ProductDetailScreen, consumerState);

  await user.press(screen.getByRole('button', { name: 'More Amaranth' }));
  await user.press(getAddButton());

  expect(selectCartQty(store.getState(), product.id)).toBe(2);
  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

it('disables Add to cart and offers alternatives when the product sells out', async () => {
  const kailan = buildProduct({ id: 'kailan', names: { en: 'Kailan' } });
  const { store } = await renderScreen(ProductDetailScreen, {
    ...consumerState,
    products: [product, kailan],
  });

  await act(() =>
    store.dispatch(
      productsReceived({ products: [{ ...product, stockQty: 0 }, kailan], updatedAt: TEST_NOW_MS }),
    ),
  );

  expect(getAddButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add Kailan' })).toBeOnTheScreen();
});

it('says so when the product is hidden while open', async () => {
  const { store } = await renderScreen(ProductDetailScreen, consumerState);

  await act(() => store.dispatch(productsReceived({ products: [], updatedAt: TEST_NOW_MS })));

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

it('charts the price of the buyer’s own tier', async () => {
  const entry = { ...getPriceTerms(product), date: '2027-01-02', wholesalePriceSen: 320 };

  await renderScreen(ProductDetailScreen, {
    ...businessState,
    dataByPath: { [`products/${product.id}/priceHistory`]: [entry] },
  });

  expect(await screen.findByLabelText('Wholesale: lowest RM 2.80, highest RM 3.20')).toBeOnTheScreen();
  expect(screen.getByText('13% lower this week')).toBeOnTheScreen();
});

it('opens the tapped photo in full screen', async () => {
  const { user } = await renderScreen(ProductDetailScreen, consumerState);

  await user.press(screen.getByRole('button', { name: 'Photo 2 of 2' }));

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('reverts a favorite that could not be saved and offers Retry', async () => {
  const { user, services } = await renderScreen(ProductDetailScreen, consumerState);
  jest.mocked(services.database.commitWrites).mockResolvedValue({ kind: 'networkError' });

  await user.press(screen.getByRole('button', { name: 'Add to favourites' }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

it('tells a business with a contract price that the chart is not what it pays', async () => {
  await renderScreen(ProductDetailScreen, {
    ...businessState,
    contractPrices: [{ productId: product.id, priceSen: 260 }],
    dataByPath: {
      [`products/${product.id}/priceHistory`]: [{ ...getPriceTerms(product), date: '2027-01-02' }],
    },
  });

  expect(await screen.findByText('Your agreed price is RM 2.60 from 10 kg.')).toBeOnTheScreen();
});
