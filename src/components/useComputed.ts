import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';

/**
 * Derives a value inside an `observer` component, which then renders again only when the value
 * changes structurally. `derive` must be memoized with `useCallback`.
 */
export function useComputed<Value>(derive: () => Value): Value {
  return useMemo(() => computed(derive, { equals: compareStructural }), [derive]).get();
}
