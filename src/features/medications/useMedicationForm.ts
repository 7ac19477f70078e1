import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useBinderStore } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import {
  createMedicationSchema,
  getMedicationValues,
  type MedicationValuesSchema,
} from '../../domain/medicationValues';
import type { Medication } from '../../domain/records';
import { createScheduleDraft, type ScheduleBaseline } from '../../domain/scheduleDraft';
import {
  addPause,
  endSuspension,
  getScheduleValues,
  type ScheduleValues,
} from '../../domain/scheduleValues';
import { getLocalDateTime } from '../../domain/time';
import { useSheetForm, type SheetForm } from '../../ui/form/useSheetForm';
import { useSaveMedication } from './useSaveMedication';

export type MedicationSheetForm = SheetForm<MedicationValuesSchema>;

interface MedicationFormState {
  form: MedicationSheetForm;
  baseline: ScheduleBaseline;
  scheduleValues: ScheduleValues;
  setScheduleValues: (values: ScheduleValues) => void;
}

const INTENT_EDITS = { pause: addPause, restart: endSuspension };

/** `original` is the medication as the form opened it, or null for a new one. */
export function useMedicationForm(
  original: Medication | null,
  intent?: keyof typeof INTENT_EDITS,
): MedicationFormState {
  const { timeZone } = useBinderStore();
  const { device } = useServices();
  const [{ baseline, schema, defaultValues }] = useState(() => {
    const getNow = () => getLocalDateTime(device.nowMs, timeZone);
    const openedBaseline = { schedule: original?.schedule ?? [], openedAt: getNow() };
    const { schedule, openedAt } = openedBaseline;
    const values = getScheduleValues(schedule, openedAt);
    return {
      baseline: openedBaseline,
      schema: createMedicationSchema(
        (edited) => createScheduleDraft(edited, openedBaseline, getNow()).kind !== 'invalid',
      ),
      defaultValues: getMedicationValues(
        original,
        intent ? INTENT_EDITS[intent](values, openedAt.date) : values,
        openedAt,
      ),
    };
  });
  const form = useSheetForm({ schema, defaultValues, save: useSaveMedication(original, baseline) });
  const { field } = useController({ control: form.control, name: 'schedule' });
  return { form, baseline, scheduleValues: field.value, setScheduleValues: field.onChange };
}
