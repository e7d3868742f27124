import { type ListLineEdit, type ParsedListLine, parseOrderList, type SearchIndex } from '@petik/domain';
import { useState } from 'react';

import { usePersistedValue } from '../../hooks/usePersistedValue';
import { selectProducts, useAppStore } from '../../store';
import { savedProductIdByNameValue } from '../../store/quickOrderValues';

export interface ListEntry {
  index: number;
  line: ParsedListLine;
  edit: ListLineEdit;
}

export type ListReviewState = ReturnType<typeof useListReview>;

/** Holds the parsed lines and the buyer's edits. `entries` is null while the list is being written. */
export function useListReview() {
  const store = useAppStore();
  const [entries, setEntries] = useState<ListEntry[] | null>(null);
  const [savedProductIdByName, setSavedProductIdByName] = usePersistedValue(savedProductIdByNameValue);

  function startReview(listText: string, searchIndex: SearchIndex) {
    const products = selectProducts(store.getState());
    const lines = parseOrderList({ listText, searchIndex, products, savedProductIdByName });
    setEntries(lines.map((line, index) => ({ index, line, edit: {} })));
  }

  function editEntry({ index }: ListEntry, change: ListLineEdit) {
    setEntries(
      (previousEntries) =>
        previousEntries?.map((entry) =>
          entry.index === index ? { ...entry, edit: { ...entry.edit, ...change } } : entry,
        ) ?? null,
    );
  }

  /** Discards an entered quantity, because the chosen product may have another unit. */
  function chooseProduct(entry: ListEntry, productId: string) {
    editEntry(entry, { productId, qty: undefined });
    const { nameKey } = entry.line;
    if (nameKey !== null) setSavedProductIdByName((savedIds) => ({ ...savedIds, [nameKey]: productId }));
  }

  return { entries, startReview, editEntry, chooseProduct, closeReview: () => setEntries(null) };
}
