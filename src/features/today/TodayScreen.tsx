import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { DoseDayTitle } from '../../components/DoseDayTitle';
import { EmergencyPacketButton } from '../../components/EmergencyPacketButton';
import { useAppNavigation } from '../../components/routes';
import { useTabScreenProps } from '../../components/useTabScreenProps';
import { formatWeekdayDate } from '../../domain/timeFormat';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { HorizontalStack } from '../../ui/Stack';
import { AsNeededSection } from './AsNeededSection';
import { BinderStatusNotice } from './BinderStatusNotice';
import { DuplicateDoseNotices } from './DuplicateDoseNotices';
import { MyTasksSection } from './MyTasksSection';
import { NextAppointmentSection } from './NextAppointmentSection';
import { PacketChecklist } from './PacketChecklist';
import { ReminderPrompt } from './ReminderPrompt';
import { ScheduledDoses } from './ScheduledDoses';
import { SyncNotices } from './SyncNotices';
import { TodayPromptCard } from './TodayPromptCard';

export const TodayScreen = observer(function TodayScreen() {
  const { binderId, canEdit } = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  return (
    <Screen {...useTabScreenProps()}>
      <DoseDayTitle
        date={display.today}
        title="Today"
        dateText={formatWeekdayDate(display.today, display)}
      />
      <HorizontalStack overflow="wrap">
        <EmergencyPacketButton binderId={binderId} style={styles.action} />
        {canEdit && (
          <Button
            label="Log a note"
            icon={PencilLine}
            variant="secondary"
            style={styles.action}
            onPress={() => navigation.navigate('LogEntryForm', { binderId })}
          />
        )}
      </HorizontalStack>
      <DuplicateDoseNotices />
      <SyncNotices />
      <BinderStatusNotice />
      <TodayPromptCard />
      <ReminderPrompt />
      <ScheduledDoses />
      <AsNeededSection />
      <NextAppointmentSection />
      <MyTasksSection />
      <PacketChecklist />
    </Screen>
  );
});

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%', minHeight: 58, paddingHorizontal: 10 },
});
