import { useCallback, useState } from 'react';

import { PAGE_SIZE } from '../store/recordPages';
import { useComputed } from './useComputed';

interface PagedRecords<Item> {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
}

/**
 * Keeps a growing window of a long list current. `load` must be memoized with `useCallback`. When it
 * reads through `queryRecordPages`, `loadMore` queries only the next page.
 */
export function usePagedRecords<Item>(load: (limit: number) => Item[]): PagedRecords<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useComputed(useCallback(() => load(limit), [load, limit]));
  const hasMore = items.length >= limit;
  return { items, hasMore, loadMore: () => setLimit(hasMore ? limit + PAGE_SIZE : limit) };
}
