import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import type { Medication } from '../../domain/records';
import type { ScheduleStep } from '../../domain/records/medication';
import { getDisplayedStep } from '../../domain/schedule';
import { getLocalDateTime } from '../../domain/time';

/** The medication as it was when the sheet opened, so that a deletion loses no typed text. */
export function useOpenedMedication(
  medicationId: string,
): { medication: Medication; step: ScheduleStep } | null {
  const binderStore = useBinderStore();
  const [openedMedication] = useState(() => {
    const medication = binderStore.findRecord('medication', medicationId);
    const now = getLocalDateTime(binderStore.store.clock.getNow(), binderStore.timeZone);
    return medication && { medication, step: getDisplayedStep(medication.schedule, now) };
  });
  return openedMedication;
}
