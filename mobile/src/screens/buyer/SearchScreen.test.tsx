import { buildBusinessProfile, buildProduct } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { SearchScreen } from './SearchScreen';

const products = [
  buildProduct({ id: 'carrot', names: { en: 'Carrot' }, retailPriceSen: 400, wholesalePriceSen: 390 }),
  buildProduct({
    id: 'choy-sum',
    names: { en: 'Choy Sum', ms: 'Sawi', zh: '菜心' },
    retailPriceSen: 580,
    wholesalePriceSen: 300,
  }),
  buildProduct({
    id: 'tomato',
    names: { en: 'Tomato' },
    stockQty: 0,
    supplierId: 'hill-farm',
    supplierName: 'Hill Farm',
  }),
];

const listResultNames = () =>
  screen.queryAllByText(/^(Carrot|Choy Sum|Tomato)$/).map((text) => text.children[0]);
const typeQuery = (query: string) => fireEvent.changeText(screen.getByLabelText('Search'), query);

it.each(['sawi', '菜心', 'choy'])('finds a product by %s', async (query) => {
  await renderScreen(SearchScreen, { products });

  await typeQuery(query);

  expect(listResultNames()).toEqual(['Choy Sum']);
});

it('clears the query and filters from the empty state', async () => {
  const { user } = await renderScreen(SearchScreen, { products, params: { categoryId: 'leafy' } });
  await typeQuery('durian');
  expect(screen.getByText('No vegetables match')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(listResultNames()).toHaveLength(3);
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('offers a submitted query again as a recent search', async () => {
  const { user } = await renderScreen(SearchScreen, { products });
  await user.type(screen.getByLabelText('Search'), 'sawi', { submitEditing: true });
  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  await user.press(screen.getByRole('button', { name: 'sawi' }));

  expect(listResultNames()).toEqual(['Choy Sum']);
});

describe('the filter sheet', () => {
  const state = { products, params: { opensFilterSheet: true } };

  it('leaves out sold-out products and shows the count', async () => {
    const { user } = await renderScreen(SearchScreen, state);

    await user.press(await screen.findByRole('checkbox', { name: 'In stock' }));
    await user.press(screen.getByRole('button', { name: 'Show 2 results' }));

    expect(listResultNames()).toEqual(['Carrot', 'Choy Sum']);
  });

  it('keeps only favorites', async () => {
    const { user } = await renderScreen(SearchScreen, { ...state, favoriteProductIds: ['carrot'] });

    await user.press(await screen.findByRole('checkbox', { name: 'Favourites' }));
    await user.press(screen.getByRole('button', { name: 'Show 1 result' }));

    expect(listResultNames()).toEqual(['Carrot']);
  });

  it('keeps only one supplier', async () => {
    const { user } = await renderScreen(SearchScreen, state);

    await user.press(await screen.findByRole('button', { name: 'Supplier: All' }));
    await user.press(await screen.findByRole('radio', { name: 'Hill Farm' }));
    await user.press(screen.getByRole('button', { name: 'Show 1 result' }));

    expect(listResultNames()).toEqual(['Tomato']);
  });

  it('sorts by the buyer’s own price, with sold-out products last', async () => {
    const { user } = await renderScreen(SearchScreen, {
      ...state,
      businessProfile: buildBusinessProfile({ status: 'approved' }),
    });

    await user.press(await screen.findByRole('radio', { name: 'Lowest price' }));
    await user.press(screen.getByRole('button', { name: 'Show 3 results' }));

    expect(listResultNames()).toEqual(['Choy Sum', 'Carrot', 'Tomato']);
  });
});

it('leads to the cart once a result is added', async () => {
  const { user, navigationActions } = await renderScreen(SearchScreen, { products });
  expect(screen.queryByRole('button', { name: /View cart/ })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Add Carrot' }));
  await user.press(screen.getByRole('button', { name: /View cart.*RM\s4\.00/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Tabs', params: { screen: 'Cart' } } }]);
});
