import { normalizeSearchText } from '@field-visit/domain';
import { useDeferredValue, useMemo } from 'react';

/**
 * The items whose text contains every word of `searchText`, ignoring case and accents.
 * `getText` must keep its identity, because the items are indexed once per list.
 */
export function useSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  searchText: string,
): Item[] {
  const deferredText = useDeferredValue(searchText);
  const index = useMemo(
    () => items.map((item) => ({ item, text: normalizeSearchText(getText(item)) })),
    [items, getText],
  );
  return useMemo(() => {
    const words = normalizeSearchText(deferredText).split(' ');
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ item }) => item);
  }, [index, deferredText]);
}
