import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import type { RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { getInstructionErrors } from '../../domain/medicationInstructionEdit';
import { MEDICATION_FORMS, type MedicationForm } from '../../domain/records/medication';
import { DEFAULT_UNITS, hasVariableDose, setUnit } from '../../domain/scheduleDosingValues';
import { createScheduleDraft } from '../../domain/scheduleDraft';
import { isStoppedWithoutRestart, setDosing } from '../../domain/scheduleValues';
import { capitalizeFirst } from '../../domain/text';
import { getLocalDateTime } from '../../domain/time';
import { Card } from '../../ui/Card';
import { FormSheet } from '../../ui/form/FormSheet';
import { SelectField } from '../../ui/form/SelectField';
import { FormTextField, TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { useTheme } from '../../ui/theme';
import { DetailFields, InstructionsField } from './DetailFields';
import { RefillFields } from './RefillFields';
import { ScheduleSection } from './ScheduleSection';
import { ScheduleSummary } from './ScheduleSummary';
import { useMedicationForm } from './useMedicationForm';

const MAX_FOOTER_HEIGHT = 260;
const MEDICATION_FORM_OPTIONS = MEDICATION_FORMS.map((value) => ({
  value,
  label: capitalizeFirst(value),
}));

export const MedicationFormSheet = observer(function MedicationFormSheet({
  route,
}: RouteProps<'MedicationForm'>) {
  const { medicationId, intent } = route.params;
  const binderStore = useBinderStore();
  const { nowMs } = useServices().device;
  const { isLargeText } = useTheme();
  const storedMedication = binderStore.findRecordIncludingDeleted('medication', medicationId);
  const [original] = useState(storedMedication);
  const { form, baseline, scheduleValues, setScheduleValues } = useMedicationForm(original, intent);
  const { field: formField } = useController({ control: form.control, name: 'form' });
  const instructions = useWatch({ control: form.control, name: 'instructions' });

  const { dosing } = scheduleValues;
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  const storedSchedule = storedMedication?.schedule ?? baseline.schedule;
  const draft = createScheduleDraft(scheduleValues, baseline, now, storedSchedule);
  const errors = form.formState.isSubmitted
    ? {
        ...getInstructionErrors({ instructions, schedule: scheduleValues }),
        ...(draft.kind === 'invalid' && draft.errors),
      }
    : {};
  const isStopped = isStoppedWithoutRestart(scheduleValues);
  const needsInstructions = !isStopped && hasVariableDose(dosing);
  const startsTomorrow = draft.kind === 'changed' && draft.editStart === 'tomorrow';
  const instructionsField = <InstructionsField form={form} startsTomorrow={startsTomorrow} />;

  const changeForm = (medicationForm: MedicationForm) => {
    formField.onChange(medicationForm);
    if (original) return;
    setScheduleValues(setDosing(scheduleValues, setUnit(dosing, DEFAULT_UNITS[medicationForm])));
  };

  // The summary stays in view beside Save, except where large text would fill the sheet with it.
  const summary = !isStopped && (
    <ScheduleSummary
      draft={draft}
      storedSchedule={storedSchedule}
      now={now}
      onChangeEditStart={(editStart) => setScheduleValues({ ...scheduleValues, editStart })}
    />
  );

  return (
    <FormSheet
      title={original ? 'Edit medication' : 'New medication'}
      form={form}
      footer={
        summary &&
        !isLargeText && (
          <ScrollView style={{ maxHeight: MAX_FOOTER_HEIGHT }} alwaysBounceVertical={false}>
            {summary}
          </ScrollView>
        )
      }
    >
      {original && <ConflictNotice targetId={original.id} />}
      {original && storedMedication?.deletedAt !== null && (
        <Notice
          title="Someone deleted this medication"
          message="It can be brought back from Recently deleted, under More."
        />
      )}
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="sentences"
          autoCorrect={false}
          autoFocus={!original}
          returnKeyType="done"
        />
        {!isStopped && (
          <TextField
            label="Strength"
            placeholder="As on the label"
            error={errors['dosing.strength']}
            value={dosing.strength}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onChange={(strength) =>
              setScheduleValues(setDosing(scheduleValues, { ...dosing, strength }))
            }
          />
        )}
        <SelectField
          label="Form"
          options={MEDICATION_FORM_OPTIONS}
          value={formField.value}
          onChange={changeForm}
        />
      </Card>
      <ScheduleSection
        values={scheduleValues}
        errors={errors}
        onChange={setScheduleValues}
        baseline={baseline}
        storedSchedule={storedSchedule}
        draft={draft}
        now={now}
        summary={isLargeText && summary}
        instructionsField={needsInstructions && instructionsField}
        instructions={instructions}
      />
      <DetailFields form={form} instructionsField={!needsInstructions && instructionsField} />
      <RefillFields form={form} medication={storedMedication} dosing={dosing} draft={draft} />
    </FormSheet>
  );
});
