import { describe, expect, it, vi } from 'vitest';

import { buildSeedProducts } from '../../../dev/evaluation/buildSeedProducts';
import { buildSearchIndex, buildSearchIndexAsync } from './searchIndex';
import { searchProductIds } from './searchProductIds';

const products = await buildSeedProducts();

describe('buildSearchIndexAsync', () => {
  it('gives the same results as buildSearchIndex', async () => {
    const searchIndex = await buildSearchIndexAsync(products, () => Promise.resolve());

    expect(searchProductIds(searchIndex, 'bawang')).toEqual(
      searchProductIds(buildSearchIndex(products), 'bawang'),
    );
  });

  it('awaits waitUntilIdle before every 10 products', async () => {
    const waitUntilIdle = vi.fn(() => Promise.resolve());

    await buildSearchIndexAsync(products.slice(0, 25), waitUntilIdle);

    expect(waitUntilIdle).toHaveBeenCalledTimes(3);
  });

  it('stops when waitUntilIdle rejects', async () => {
    const waitUntilIdle = () => Promise.reject(new Error('cancelled'));

    await expect(buildSearchIndexAsync(products, waitUntilIdle)).rejects.toThrow('cancelled');
  });
});
