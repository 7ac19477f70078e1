import { autorun } from 'mobx';
import { useEffect, useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { isLogFilterActive, type LogFilter } from '../../domain/logFilter';
import type { LogEntry } from '../../domain/records';
import { searchLogEntries } from '../../store/logEntries';

export interface LogSearch {
  status: 'inactive' | 'searching' | 'finished' | 'failed';
  /** While searching, the previous matches or null, so that the list does not flicker. */
  matches: LogEntry[] | null;
}

/** Searches again whenever `filter` or a log entry changes. */
export function useLogSearch(filter: LogFilter): LogSearch {
  const binderStore = useBinderStore();
  const [result, setResult] = useState<(LogSearch & { filter: LogFilter }) | null>(null);
  const isActive = isLogFilterActive(filter);
  if (!isActive && result) setResult(null);

  useEffect(() => {
    if (!isActive) return;
    let controller = new AbortController();
    const dispose = autorun(() => {
      controller.abort();
      controller = new AbortController();
      searchLogEntries(binderStore, filter, controller.signal).then(
        (matches) => matches && setResult({ filter, status: 'finished', matches }),
        (error: unknown) => {
          console.error(error);
          setResult({ filter, status: 'failed', matches: [] });
        },
      );
    });
    return () => {
      dispose();
      controller.abort();
    };
  }, [binderStore, filter, isActive]);

  if (!isActive) return { status: 'inactive', matches: null };
  if (result?.filter === filter) return result;
  return { status: 'searching', matches: result?.matches ?? null };
}
