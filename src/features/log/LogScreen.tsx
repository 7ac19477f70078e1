import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { usePagedRecords } from '../../components/usePagedRecords';
import { useTabScreenProps } from '../../components/useTabScreenProps';
import { useTierGate } from '../../components/useTierGate';
import { groupLogEntriesByDay } from '../../domain/logEntry';
import { EMPTY_LOG_FILTER } from '../../domain/logFilter';
import { formatCount } from '../../domain/text';
import { formatDayHeading } from '../../domain/timeFormat';
import { listLogEntries } from '../../store/logEntries';
import { Button, TextButton } from '../../ui/Button';
import { Footnote } from '../../ui/Section';
import { SectionListScreen } from '../../ui/SectionListScreen';
import { SPACING } from '../../ui/tokens';
import { LogEmptyState } from './LogEmptyState';
import { LogEntryCard } from './LogEntryCard';
import { LogFilterBar } from './LogFilterBar';
import { useLogSearch } from './useLogSearch';

export const LogScreen = observer(function LogScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const runGatedAction = useTierGate();
  const [filter, setFilter] = useState(EMPTY_LOG_FILTER);
  const { status, matches } = useLogSearch(filter);
  const { items: entries, loadMore } = usePagedRecords(
    useCallback(
      (limit: number) => matches?.slice(0, limit) ?? listLogEntries(binderStore, limit),
      [binderStore, matches],
    ),
  );
  const { binderId, canEdit } = binderStore;
  const isLogEmpty = status === 'inactive' && entries.length === 0;

  const clearFilter = () => setFilter(EMPTY_LOG_FILTER);
  const openComposer = () => {
    // An active filter could hide the new entry.
    clearFilter();
    navigation.navigate('LogEntryForm', { binderId });
  };
  const openExport = () =>
    runGatedAction({ limit: 'logExport', binderStore }, () =>
      navigation.navigate('LogExport', { binderId }),
    );

  return (
    <SectionListScreen
      title="Log"
      {...useTabScreenProps(<TextButton label="Export PDF" isInBar onPress={openExport} />)}
      header={
        !isLogEmpty && (
          <>
            {canEdit && <Button label="Log a note" icon={PencilLine} onPress={openComposer} />}
            <LogFilterBar filter={filter} onChange={setFilter} />
            {status === 'searching' && <Footnote>Searching…</Footnote>}
            {status === 'finished' && (
              <Footnote>{formatCount(matches?.length ?? 0, 'note')} found</Footnote>
            )}
            <TimeZoneNote />
          </>
        )
      }
      sections={groupLogEntriesByDay(entries, display.timeZone).map((day) => ({
        title: formatDayHeading(day.date, display),
        items: day.entries,
      }))}
      renderItem={(entry, { isFirst }) => (
        <View style={!isFirst && styles.subsequentEntry}>
          <LogEntryCard entry={entry} />
        </View>
      )}
      onEndReached={loadMore}
      emptyState={
        <LogEmptyState
          searchStatus={status}
          onAddEntry={openComposer}
          onClearFilter={clearFilter}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ subsequentEntry: { paddingTop: SPACING.md } });
