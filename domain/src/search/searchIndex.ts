import MiniSearch from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';

import type { Product } from '../catalog';
import { getNameKey, hasHanCharacter, tokenizeName } from './normalizeName';

export type SearchableProduct = Pick<Product, 'id' | 'names' | 'aliases' | 'generatedAliases'>;

/** In ranking order. */
export const NAME_SOURCES = ['name', 'alias', 'generatedAlias'] as const;

export interface NameEntry {
  productId: string;
  source: (typeof NAME_SOURCES)[number];
}

export interface NameIndex {
  /** Whole names and aliases, by `getNameKey`. */
  entriesByNameKey: SearchableMap<NameEntry[]>;
}

export interface SearchIndex extends NameIndex {
  /** Parts of names, for a query that starts inside a name or has another word order. */
  termIndex: MiniSearch<{ id: string; terms: string }>;
}

const PRODUCTS_PER_CHUNK = 10;

function createEmptyIndex(): SearchIndex {
  return {
    entriesByNameKey: new SearchableMap(),
    termIndex: new MiniSearch({
      fields: ['terms'],
      tokenize: (text) => text.split(' '),
      processTerm: (term) => term,
    }),
  };
}

/** A prefix search over these finds any substring: 红萝卜 gives 红萝卜, 萝卜 and 卜. Pinyin works alike. */
function listSuffixes(tokens: string[]): string[] {
  return tokens.map((_, index) => tokens.slice(index).join(''));
}

function listNames({ names, aliases, generatedAliases }: SearchableProduct) {
  const textsBySource = { name: Object.values(names), alias: aliases, generatedAlias: generatedAliases };
  return NAME_SOURCES.flatMap((source) => textsBySource[source].map((text) => ({ source, text })));
}

function addName(nameIndex: NameIndex, nameKey: string, entry: NameEntry): void {
  if (nameKey !== '') nameIndex.entriesByNameKey.fetch(nameKey, () => []).push(entry);
}

function addProduct(searchIndex: SearchIndex, product: SearchableProduct): void {
  const terms = new Set<string>();
  for (const { source, text } of listNames(product)) {
    const tokens = tokenizeName(text);
    addName(searchIndex, tokens.join(''), { productId: product.id, source });
    const isChinese = source === 'generatedAlias' || hasHanCharacter(text);
    for (const term of isChinese ? listSuffixes(tokens) : tokens) terms.add(term);
  }
  searchIndex.termIndex.add({ id: product.id, terms: [...terms].join(' ') });
}

/** For exact matches only. It leaves out `termIndex`, which takes most of a search index's build time. */
export function buildNameIndex(products: SearchableProduct[]): NameIndex {
  const nameIndex: NameIndex = { entriesByNameKey: new SearchableMap() };
  for (const product of products) {
    for (const { source, text } of listNames(product)) {
      addName(nameIndex, getNameKey(text), { productId: product.id, source });
    }
  }
  return nameIndex;
}

export function buildSearchIndex(products: SearchableProduct[]): SearchIndex {
  const searchIndex = createEmptyIndex();
  for (const product of products) addProduct(searchIndex, product);
  return searchIndex;
}

/** Awaits `waitUntilIdle` before each chunk, so that the UI thread can render. Its rejection cancels the build. */
export async function buildSearchIndexAsync(
  products: SearchableProduct[],
  waitUntilIdle: () => Promise<void>,
): Promise<SearchIndex> {
  const searchIndex = createEmptyIndex();
  for (const [index, product] of products.entries()) {
    if (index % PRODUCTS_PER_CHUNK === 0) await waitUntilIdle();
    addProduct(searchIndex, product);
  }
  return searchIndex;
}
