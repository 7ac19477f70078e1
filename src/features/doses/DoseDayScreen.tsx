import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { DoseDayTitle } from '../../components/DoseDayTitle';
import { DoseGroupSection } from '../../components/DoseGroupSection';
import type { RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useComputed } from '../../components/useComputed';
import { groupDoses } from '../../domain/doseStatus';
import { formatDoseQuantity } from '../../domain/doseText';
import { joinDetails } from '../../domain/text';
import { addDays, type LocalDate } from '../../domain/time';
import { formatDate, formatDatePattern, formatInstantTime } from '../../domain/timeFormat';
import { listAsNeededDoses, listDayDoses } from '../../store/doses';
import { IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { DoseSummaryRow } from './DoseSummaryRow';

const DayDoses = observer(function DayDoses({ date }: { date: LocalDate }) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const { groups, asNeededDoses } = useComputed(
    useCallback(
      () => ({
        groups: groupDoses(listDayDoses(binderStore, date, device.nowMs)),
        asNeededDoses: listAsNeededDoses(binderStore, date),
      }),
      [binderStore, date, device],
    ),
  );
  if (groups.length + asNeededDoses.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="No doses"
        message="None were scheduled or recorded on this day."
      />
    );
  }

  return (
    <>
      <TimeZoneNote />
      {groups.map((group) => (
        <DoseGroupSection key={group.date + group.time} group={group} listDate={date} />
      ))}
      {asNeededDoses.length > 0 && (
        <Section title="As needed">
          <RowGroup>
            {asNeededDoses.map(({ medication, event }) => (
              <DoseSummaryRow
                key={event.id}
                medication={medication}
                strength={event.strength}
                subtitle={joinDetails([
                  `Given ${formatInstantTime(event.givenAt, display)} by ${binderStore.getMemberName(event.givenBy)}`,
                  formatDoseQuantity(event),
                ])}
                detail={event.note}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
});

/** A separate screen, so that an earlier day's list is never mistaken for today's. */
export const DoseDayScreen = observer(function DoseDayScreen({ route }: RouteProps<'DoseDay'>) {
  const display = useTimeDisplay();
  const [date, setDate] = useState(route.params.date);
  const nextDate = addDays(date, 1);
  return (
    <Screen
      barRight={
        <>
          <IconButton
            label="Previous day"
            icon={ChevronLeft}
            onPress={() => setDate(addDays(date, -1))}
          />
          <IconButton
            label="Next day"
            icon={ChevronRight}
            isDisabled={nextDate >= display.today}
            onPress={() => setDate(nextDate)}
          />
        </>
      }
    >
      <DoseDayTitle
        date={date}
        title={formatDatePattern(date, 'EEEE')}
        dateText={formatDate(date, display)}
      />
      <DayDoses date={date} />
    </Screen>
  );
});
