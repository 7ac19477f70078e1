import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { useComputed } from '../../components/useComputed';
import {
  readActivityFeed,
  type ActivityFeed,
  type ActivityScope,
} from '../../services/activityFeed';
import { findActivityCursor, markActivityViewed } from '../../store/activity';
import { listOptions, type Option } from '../../ui/options';

type ActivityRange = 'unviewed' | 'day' | 'week';

const RANGE_OPTIONS = listOptions<ActivityRange>({
  unviewed: 'New',
  day: 'Last day',
  week: 'Last week',
});

interface ActivityFeedState {
  feed: ActivityFeed;
  range: ActivityRange;
  rangeOptions: Option<ActivityRange>[];
  setRange: (range: ActivityRange) => void;
}

/** Marks new activity as viewed while it is on screen, and keeps listing it until the screen closes. */
export function useActivityFeed(): ActivityFeedState {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const isFocused = useIsFocused();
  const [cursor] = useState(() => findActivityCursor(binderStore));
  const [range, setRange] = useState<ActivityRange>(cursor ? 'unviewed' : 'day');

  const feed = useComputed(
    useCallback(() => {
      const scope: ActivityScope =
        range === 'unviewed' && cursor
          ? { kind: 'unviewed', cursor }
          : { kind: 'recent', dayCount: range === 'week' ? 7 : 1 };
      return readActivityFeed(binderStore, scope, display, device.nowMs);
    }, [binderStore, cursor, device, display, range]),
  );

  const isViewing = range === 'unviewed' && isFocused && device.state.isForeground;
  useEffect(() => {
    if (isViewing) markActivityViewed(binderStore);
  }, [binderStore, feed, isViewing]);

  const rangeOptions = RANGE_OPTIONS.filter(({ value }) => cursor || value !== 'unviewed');
  return { feed, range, rangeOptions, setRange };
}
