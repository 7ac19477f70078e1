import { useCallback, useState } from 'react';

import { useComputed } from './useComputed';

const PAGE_SIZE = 40;

interface PagedRecords<Item> {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
}

/** Keeps a growing window of a long list current. `load` must be memoized with `useCallback`. */
export function usePagedRecords<Item>(load: (limit: number) => Item[]): PagedRecords<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useComputed(useCallback(() => load(limit), [load, limit]));
  const hasMore = items.length >= limit;
  return { items, hasMore, loadMore: () => setLimit(hasMore ? limit + PAGE_SIZE : limit) };
}
