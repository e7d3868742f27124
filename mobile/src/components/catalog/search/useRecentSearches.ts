import { z } from 'zod';
import { usePersistedValue } from '../../../hooks/usePersistedValue';
import { definePersistedValue } from '../../../store';

const MAX_RECENT_SEARCH_COUNT = 8;

const recentSearchesValue = definePersistedValue({
  key: 'recentSearches',
  schema: z.array(z.string()),
  defaultValue: [],
});

export function useRecentSearches() {
  const [recentSearches, setRecentSearches] = usePersistedValue(recentSearchesValue);

  return {
    recentSearches,
    recordSearch: (query: string) =>
      setRecentSearches((queries) =>
        [query, ...queries.filter((other) => other.toLowerCase() !== query.toLowerCase())].slice(
          0,
          MAX_RECENT_SEARCH_COUNT,
        ),
      ),
    clearRecentSearches: () => setRecentSearches([]),
  };
}
