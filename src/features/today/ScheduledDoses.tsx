import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useComputed } from '../../components/useComputed';
import { groupDoses } from '../../domain/doseStatus';
import { addDays } from '../../domain/time';
import { listTodayDoses } from '../../store/doseOverview';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Footnote } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { CollapsibleDoseGroup } from './CollapsibleDoseGroup';
import { findCurrentGroupIndex } from './finishedGroupText';
import { useViewStartTime } from './useViewStartTime';
import { WeekRings } from './WeekRings';

const NoMedicationsCard = observer(function NoMedicationsCard() {
  const { binderId, binder, canEdit } = useBinderStore();
  const navigation = useAppNavigation();
  const action = {
    label: 'Add a medication',
    icon: Plus,
    onPress: () => navigation.navigate('MedicationForm', { binderId }),
  };
  return (
    <Card style={{ paddingVertical: 0 }}>
      <EmptyState
        icon={Pill}
        title="No doses yet"
        message={
          canEdit
            ? `Add what ${binder.name} takes, and each day’s doses show here to check off.`
            : 'Each day’s doses show here once someone adds a medication.'
        }
        action={canEdit ? action : undefined}
      />
    </Card>
  );
});

export const ScheduledDoses = observer(function ScheduledDoses() {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { today } = useTimeDisplay();
  const { device } = useServices();
  const { isLargeText } = useTheme();
  const groups = useComputed(
    useCallback(() => groupDoses(listTodayDoses(binderStore, device.nowMs)), [binderStore, device]),
  );
  // Groups collapse only when Today comes into view, so that no row moves during a tap.
  const viewStartedAt = useViewStartTime();
  const { binderId, canEdit, timeZone } = binderStore;
  const currentGroupIndex = findCurrentGroupIndex(groups, viewStartedAt, timeZone);
  if (binderStore.listRecords('medication').length === 0) return <NoMedicationsCard />;

  return (
    <>
      {!isLargeText && <WeekRings />}
      <TimeZoneNote />
      {groups.map((group, index) => (
        <CollapsibleDoseGroup
          key={group.date + group.time}
          group={group}
          isSuperseded={index < currentGroupIndex}
          viewStartedAt={viewStartedAt}
        />
      ))}
      {groups.length === 0 && (
        <RowGroup>
          <Row
            title="No doses scheduled today"
            leading={<IconTile icon={CalendarDays} tone="accent" />}
          />
        </RowGroup>
      )}
      {groups.length > 0 && canEdit && (
        <Footnote>Tap a name to skip, set the time or add a note.</Footnote>
      )}
      {isLargeText && (
        <Button
          label="Earlier days"
          variant="secondary"
          onPress={() => navigation.navigate('DoseDay', { binderId, date: addDays(today, -1) })}
        />
      )}
    </>
  );
});
