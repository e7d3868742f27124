import type { Product } from '@petik/domain';
import { buildProduct, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { StaffProductsScreen } from './StaffProductsScreen';

const PRODUCTS = [
  buildProduct({ id: 'bayam', stockQty: 40, reservedQty: 12 }),
  buildProduct({ id: 'tomato', names: { en: 'Tomato' }, stockQty: 2 }),
  buildProduct({ id: 'leek', names: { en: 'Leek' }, active: false, isVisible: false }),
];

function renderProducts(products: Product[] | null = PRODUCTS) {
  return renderScreen(StaffProductsScreen, { profile: buildUser({ role: 'staff' }), products });
}

it('lists the active products with their stock, and opens one', async () => {
  const { user, navigationActions } = await renderProducts();

  await user.press(screen.getByText('40 kg in stock · 12 held'));

  expect(screen.queryByText('Leek')).toBeNull();
  expect(navigationActions).toMatchObject([
    { payload: { name: 'StaffProductForm', params: { productId: 'bayam' } } },
  ]);
});

it('filters to low stock', async () => {
  const { user } = await renderProducts();

  await user.press(screen.getByRole('radio', { name: 'Low stock 1' }));

  expect(screen.getByText('Tomato')).toBeOnTheScreen();
  expect(screen.queryByText('Amaranth')).toBeNull();
});

it('finds an archived product by search', async () => {
  await renderProducts();

  await fireEvent.changeText(screen.getByRole('searchbox'), 'leek');

  expect(await screen.findByText('Leek')).toBeOnTheScreen();
});

it('offers to add the first product', async () => {
  const { user, navigationActions } = await renderProducts([]);

  await user.press(screen.getByRole('button', { name: 'Add product' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'StaffProductForm' } }]);
});

it('shows a skeleton while the catalog loads', async () => {
  await renderProducts(null);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
