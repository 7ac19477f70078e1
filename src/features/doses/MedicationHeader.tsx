import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MedicationIcon } from '../../components/MedicationIcon';
import { formatMedicationName } from '../../domain/medicationName';
import type { Medication } from '../../domain/records';
import { isDosingStep } from '../../domain/schedule';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import type { MedicationText } from '../../store/medicationText';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface MedicationHeaderProps {
  medication: Medication;
  scheduleText: MedicationText;
}

/** The name, the schedule with its pauses and upcoming changes, and the typed instructions. */
export function MedicationHeader({
  medication,
  scheduleText,
}: MedicationHeaderProps): ReactElement {
  const { isLargeText } = useTheme();
  const { name, route, purpose } = medication;
  const { step, status, summary, notes, instructions } = scheduleText;
  const [firstNote, ...otherNotes] = notes;
  const subtitles = [
    isDosingStep(step) ? summary : '',
    capitalizeFirst(joinDetails([purpose, route])),
  ];

  return (
    <>
      <HorizontalStack gap="lg">
        {!isLargeText && (
          <MedicationIcon medication={medication} isStopped={status === 'stopped'} size={64} />
        )}
        <View style={{ flex: 1 }}>
          <Text variant="heading" role="heading">
            {formatMedicationName(name, step.strength)}
          </Text>
          {subtitles.filter(Boolean).map((subtitle) => (
            <Text key={subtitle} variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ))}
        </View>
      </HorizontalStack>
      {firstNote && (
        <Notice
          title={firstNote}
          message={otherNotes.join('\n')}
          icon={CalendarClock}
          tone={status === 'stopped' ? 'neutral' : 'blue'}
        />
      )}
      {instructions !== '' && (
        <Card style={{ gap: 0 }}>
          <Text variant="secondaryStrong" color="textSecondary">
            Instructions
          </Text>
          <Text selectable>{instructions}</Text>
        </Card>
      )}
    </>
  );
}
