import { describe, expect, it } from 'vitest';

import { buildSeedProducts } from '../../../dev/evaluation/buildSeedProducts';
import { readSearchQueries } from '../../../dev/evaluation/evaluationSets';
import { buildSearchIndex } from './searchIndex';
import { MAX_SEARCH_QUERY_LENGTH, searchProductIds } from './searchProductIds';

const searchIndex = buildSearchIndex(await buildSeedProducts());

describe('searchProductIds', () => {
  it.each([
    ['kang', 'kangkung'],
    ['kangkong', 'kangkung'],
    ['KANG KONG', 'kangkung'],
    ['空心菜', 'kangkung'],
    ['water spinach', 'kangkung'],
    ['tomatoe', 'tomato'],
    ['番茄', 'tomato'],
    ['fanqie', 'tomato'],
    ['紅蘿蔔', 'carrot'],
    ['lobak merah', 'carrot'],
    ['merah lobak', 'carrot'],
    ['ladies finger', 'okra'],
    ['lady’s finger', 'okra'],
    ['bendi', 'okra'],
    ['bawang putih', 'garlic'],
    ['bawang merah', 'shallot'],
    ['daun bawang', 'spring-onion'],
    ['ｋａｉｌａｎ', 'kailan'],
    ['  kai lan ', 'kailan'],
    ['brocoly', 'broccoli'],
    ['putih lobek', 'white-radish'],
    ['fresh galangal', 'galangal'],
  ])('returns for %j first %s', (query, expectedProductId) => {
    expect(searchProductIds(searchIndex, query)[0]).toBe(expectedProductId);
  });

  it('finds a substring of Chinese names', () => {
    expect(searchProductIds(searchIndex, '白菜').toSorted()).toEqual(['chinese-cabbage', 'siew-pak-choy']);
  });

  it('finds a substring of pinyin', () => {
    expect(searchProductIds(searchIndex, 'luobo').toSorted()).toEqual(['carrot', 'white-radish']);
  });

  it('lists a product that contains the name after the product that has it', () => {
    expect(searchProductIds(searchIndex, 'tomato')).toEqual(['tomato', 'cherry-tomato']);
  });

  it.each(['chicken', 'ayam', '', '  ', '?!'])('returns nothing for %j', (query) => {
    expect(searchProductIds(searchIndex, query)).toEqual([]);
  });

  it('returns nothing for a query longer than MAX_SEARCH_QUERY_LENGTH', () => {
    expect(searchProductIds(searchIndex, 'tomato '.repeat(MAX_SEARCH_QUERY_LENGTH))).toEqual([]);
  });

  it('returns the expected product first for at least 98 of the 100 evaluation queries', () => {
    const misses = readSearchQueries().filter(({ query, expected }) => {
      const [firstProductId] = searchProductIds(searchIndex, query);
      return !expected.split('|').some((productId) => productId === firstProductId);
    });

    expect(misses.length, JSON.stringify(misses)).toBeLessThanOrEqual(2);
  });
});
