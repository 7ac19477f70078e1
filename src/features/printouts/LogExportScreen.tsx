import FileText from 'lucide-react-native/icons/file-text';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useTierGate } from '../../components/useTierGate';
import { getRangeEndingOn, isSameRange, type DateRange } from '../../domain/dateRange';
import { formatCount } from '../../domain/text';
import type { LocalDate } from '../../domain/time';
import { findFirstLogDate, getLogRangeRevision } from '../../store/logRange';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { DateField } from '../../ui/form/DateTimeFields';
import { Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';

const TITLE = 'Export the log';
const DEFAULT_DAY_COUNT = 30;
const QUICK_DAY_COUNTS = [7, DEFAULT_DAY_COUNT, 90];

function listQuickRanges(firstLogDate: LocalDate, today: LocalDate) {
  return [
    ...QUICK_DAY_COUNTS.map((dayCount) => ({
      label: `Last ${dayCount} days`,
      range: getRangeEndingOn(today, dayCount),
    })),
    { label: 'All notes', range: { firstDate: firstLogDate, lastDate: today } },
  ];
}

export const LogExportScreen = observer(function LogExportScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { today } = useTimeDisplay();
  const runWithinTier = useTierGate();
  const [range, setRange] = useState<DateRange>(getRangeEndingOn(today, DEFAULT_DAY_COUNT));

  const firstLogDate = findFirstLogDate(binderStore);
  if (firstLogDate === null) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={FileText}
          title="No notes to export yet"
          message="Once the log has notes, you can make a PDF of any dates here."
        />
      </Screen>
    );
  }

  const quickRanges = listQuickRanges(firstLogDate, today);
  const isReversed = range.lastDate < range.firstDate;
  const { entryCount } = getLogRangeRevision(binderStore, range);
  const openPreview = () =>
    runWithinTier({ limit: 'logExport', binderStore }, () =>
      navigation.navigate('LogExportPreview', { binderId: binderStore.binderId, range }),
    );

  return (
    <Screen
      title={TITLE}
      subtitle="A PDF to print or share"
      footer={
        <Button
          label="Make PDF"
          icon={FileText}
          isDisabled={entryCount === 0}
          onPress={openPreview}
        />
      }
    >
      <Card>
        <ChoiceField
          label="Dates"
          options={quickRanges.map(({ label }, index) => ({ label, value: index }))}
          value={quickRanges.findIndex((option) => isSameRange(option.range, range))}
          onChange={(index) => setRange(quickRanges[index]?.range ?? range)}
        />
        <DateField
          label="First day"
          value={range.firstDate}
          maximumDate={today}
          onChange={(firstDate) => setRange({ ...range, firstDate })}
        />
        <DateField
          label="Last day"
          value={range.lastDate}
          maximumDate={today}
          error={isReversed ? 'Choose a last day on or after the first day.' : undefined}
          onChange={(lastDate) => setRange({ ...range, lastDate })}
        />
      </Card>
      {!isReversed && (
        <Footnote>
          {entryCount === 0
            ? 'No notes were written on these days. Try other dates.'
            : `${formatCount(entryCount, 'note')} will be included.`}
        </Footnote>
      )}
      <TimeZoneNote />
    </Screen>
  );
});
