import { getLocalizedText, type Locale } from '@petik/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from './createStore';
import { selectSearchableProducts } from './searchIndex';

/** Collation is slow on Hermes, so this runs only when a name changes. */
export const selectProductIdsByName = createSelector(
  [selectSearchableProducts, (_: RootState, locale: Locale) => locale],
  (products, locale) => {
    const collator = new Intl.Collator(locale);
    return products
      .map(({ id, names }) => ({ id, name: getLocalizedText(names, locale) }))
      .sort((left, right) => collator.compare(left.name, right.name))
      .map(({ id }) => id);
  },
);
