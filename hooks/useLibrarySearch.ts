import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useScreenBack } from '@/hooks/useHardwareBack';

/** `query` is null while the search field is closed. `openLibrary` closes it with a new `openedAt`. */
export function useLibrarySearch() {
  const { openedAt } = useLocalSearchParams<{ openedAt?: string }>();
  const [query, setQuery] = useState<string | null>(null);
  const closeSearch = () => setQuery(null);
  useScreenBack(query !== null, closeSearch);

  const [lastOpenedAt, setLastOpenedAt] = useState(openedAt);
  if (openedAt !== undefined && openedAt !== lastOpenedAt) {
    setLastOpenedAt(openedAt);
    closeSearch();
  }

  return { query, setQuery, closeSearch };
}
