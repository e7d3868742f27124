import { buildProduct, TEST_NOW_MS } from '@petik/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import * as productCardModule from '../../components/catalog/ProductCard';
import { productsReceived } from '../../store';
import { renderScreen } from '../../testing';
import { HomeScreen } from './HomeScreen';

const { ProductCard } = productCardModule;

/** Renders Home with a profiler around each real card, and records the cards that commit after the mount. */
async function renderProfiledHome(productCount: number) {
  const renderedProductIds = new Set<string>();
  jest.spyOn(productCardModule, 'ProductCard').mockImplementation(({ productId }) => (
    <Profiler id={productId} onRender={() => renderedProductIds.add(productId)}>
      <ProductCard productId={productId} />
    </Profiler>
  ));
  const products = Array.from({ length: productCount }, (_, index) =>
    buildProduct({ id: `product-${index}`, names: { en: `Product ${index}` } }),
  );
  const rendered = await renderScreen(HomeScreen, { products });
  const mountedCardCount = renderedProductIds.size;
  renderedProductIds.clear();
  return { ...rendered, products, renderedProductIds, mountedCardCount };
}

describe.each([60, 3000])('with %i products', (productCount) => {
  it('mounts only the cards near the viewport', async () => {
    const { mountedCardCount } = await renderProfiledHome(productCount);

    expect(mountedCardCount).toBeGreaterThan(2);
    expect(mountedCardCount).toBeLessThan(40);
  });

  it('renders one card for a stock change', async () => {
    const { store, products, renderedProductIds } = await renderProfiledHome(productCount);
    const changedProducts = products.map((product) =>
      product.id === 'product-1' ? { ...product, stockQty: 3 } : product,
    );

    await act(() => store.dispatch(productsReceived({ products: changedProducts, updatedAt: TEST_NOW_MS })));

    expect([...renderedProductIds]).toEqual(['product-1']);
  });

  it('renders one card for a stepper tap', async () => {
    const { user, renderedProductIds } = await renderProfiledHome(productCount);

    await user.press(screen.getByRole('button', { name: 'Add Product 1' }));
    await user.press(screen.getByRole('button', { name: 'More Product 1' }));

    expect([...renderedProductIds]).toEqual(['product-1']);
  });
});
