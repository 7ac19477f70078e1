import type { ReactElement } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { BinderStatusNotice } from '../../components/BinderStatusNotice';
import { EmergencyPacketButton } from '../../components/EmergencyPacketButton';
import { MyTasksSection } from '../../components/MyTasksSection';
import { NextAppointmentSection } from '../../components/NextAppointmentSection';
import { PacketChecklist } from '../../components/PacketChecklist';
import { ReminderPrompt } from '../../components/ReminderPrompt';
import { SyncNotices } from '../../components/SyncNotices';
import { TodayPromptCard } from '../../components/TodayPromptCard';
import { useTabScreenProps } from '../../components/useTabScreenProps';
import { Screen } from '../../ui/Screen';

export function TodayScreen(): ReactElement {
  const { binderId } = useBinderStore();
  return (
    <Screen title="Today" {...useTabScreenProps()}>
      <EmergencyPacketButton binderId={binderId} />
      <SyncNotices />
      <BinderStatusNotice />
      <TodayPromptCard />
      <NextAppointmentSection />
      <MyTasksSection />
      <PacketChecklist />
      <ReminderPrompt />
    </Screen>
  );
}
