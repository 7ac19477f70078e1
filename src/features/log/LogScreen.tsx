import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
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
import { Announcement } from '../../ui/Announcement';
import { Button, TextButton } from '../../ui/Button';
import { Footnote } from '../../ui/Section';
import { SectionListScreen } from '../../ui/SectionListScreen';
import { HorizontalStack } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';
import { LogEmptyState } from './LogEmptyState';
import { LogEntryCard } from './LogEntryCard';
import { LogFilterBar } from './LogFilterBar';
import { useLogSearch } from './useLogSearch';

export const LogScreen = observer(function LogScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const runWithinTier = useTierGate();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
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

  const resultText = `${formatCount(matches?.length ?? 0, 'note')} found`;

  const closeSearch = () => {
    setFilter(EMPTY_LOG_FILTER);
    setIsSearchOpen(false);
  };
  const openComposer = () => {
    // An active filter could hide the new entry.
    closeSearch();
    navigation.navigate('LogEntryForm', { binderId });
  };
  const openExport = () =>
    runWithinTier({ limit: 'logExport', binderStore }, () =>
      navigation.navigate('LogExport', { binderId }),
    );

  return (
    <SectionListScreen
      title="Log"
      {...useTabScreenProps(<TextButton label="Export PDF" isInBar onPress={openExport} />)}
      header={
        !isLogEmpty && (
          <>
            <HorizontalStack overflow="stack">
              {canEdit && (
                <Button
                  label="Log a note"
                  icon={PencilLine}
                  onPress={openComposer}
                  style={styles.wideButton}
                />
              )}
              <Button
                label={isSearchOpen ? 'Close' : 'Search'}
                accessibilityLabel={isSearchOpen ? 'Close search' : 'Search and filter notes'}
                icon={isSearchOpen ? X : Search}
                variant="secondary"
                onPress={isSearchOpen ? closeSearch : () => setIsSearchOpen(true)}
                style={canEdit ? styles.searchButton : styles.wideButton}
              />
            </HorizontalStack>
            {isSearchOpen && <LogFilterBar filter={filter} onChange={setFilter} />}
            {status === 'searching' && <Footnote>Searching…</Footnote>}
            {status === 'finished' && (
              <>
                <Announcement message={resultText} />
                <Footnote>{resultText}</Footnote>
              </>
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
          onClearFilter={closeSearch}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  wideButton: { flexGrow: 1 },
  searchButton: { minWidth: 120 },
  subsequentEntry: { paddingTop: SPACING.md },
});
