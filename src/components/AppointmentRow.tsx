import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { formatAppointmentName } from '../domain/appointment';
import type { Appointment } from '../domain/records';
import { capitalizeFirst, formatCount, joinDetails } from '../domain/text';
import { getLocalDate, type LocalDate } from '../domain/time';
import { formatDatePattern, formatRelativeInstant } from '../domain/timeFormat';
import { findProvider, listQuestions } from '../store/appointments';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RADII, SPACING, TONES, type Tone } from '../ui/tokens';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { useAppNavigation } from './routes';

function DateTile({ date, tone }: { date: LocalDate; tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground} maxScale={1}>
        {formatDatePattern(date, 'MMM').toUpperCase()}
      </Text>
      <Text variant="heading" color={foreground} maxScale={1}>
        {formatDatePattern(date, 'd')}
      </Text>
    </View>
  );
}

interface AppointmentRowProps {
  appointment: Appointment;
  isUpcoming: boolean;
}

export const AppointmentRow = observer(function AppointmentRow({
  appointment,
  isUpcoming,
}: AppointmentRowProps) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { id: appointmentId, startsAt, driverId } = appointment;
  const provider = findProvider(binderStore, appointment);
  const name = formatAppointmentName(appointment, provider);
  const openQuestionCount = isUpcoming
    ? listQuestions(binderStore, appointmentId).filter(({ isAsked }) => !isAsked).length
    : 0;
  const timeText = joinDetails([
    capitalizeFirst(formatRelativeInstant(startsAt, display)),
    isUpcoming && driverId && `${binderStore.getMemberName(driverId)} drives`,
  ]);
  const detailText = joinDetails([
    provider && appointment.title,
    openQuestionCount > 0 && `${formatCount(openQuestionCount, 'question')} to ask`,
    appointment.notesAfter !== '' && 'Has notes',
  ]);

  return (
    <Row
      title={name}
      subtitle={timeText}
      accessibilityLabel={[name, timeText, detailText].filter(Boolean).join(', ')}
      leading={
        <DateTile
          date={getLocalDate(startsAt, display.timeZone)}
          tone={isUpcoming ? 'blue' : 'neutral'}
        />
      }
      onPress={() =>
        navigation.navigate('AppointmentDetail', { binderId: binderStore.binderId, appointmentId })
      }
    >
      {detailText !== '' && (
        <Text variant="secondary" color="textSecondary">
          {detailText}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 52,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
