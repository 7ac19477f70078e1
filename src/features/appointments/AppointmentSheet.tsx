import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { ContactField } from '../../components/ContactField';
import { MemberField } from '../../components/MemberField';
import type { RouteProps } from '../../components/routes';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { appointmentDraftSchema, createAppointmentDraft } from '../../domain/appointmentDraft';
import { listQuestions } from '../../store/appointments';
import { saveAppointment } from '../../store/appointmentWrites';
import { Card } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { DateTimeField } from '../../ui/form/DateTimeFields';
import { FormSheet } from '../../ui/form/FormSheet';
import { NoteCardField } from '../../ui/form/NoteCardField';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { QuestionFields } from './QuestionFields';

export const AppointmentSheet = observer(function AppointmentSheet({
  route,
}: RouteProps<'AppointmentForm'>) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const reportWrite = useWriteFeedback();
  const [original] = useState(() => {
    const appointment = binderStore.findRecord('appointment', route.params.appointmentId);
    return appointment && { appointment, questions: listQuestions(binderStore, appointment.id) };
  });
  const form = useSheetForm({
    schema: appointmentDraftSchema,
    defaultValues: createAppointmentDraft(original, display),
    save: (draft) => reportWrite(saveAppointment(binderStore, original, draft)),
  });
  const { control } = form;

  return (
    <FormSheet title={original ? 'Edit appointment' : 'New appointment'} form={form}>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label="What it’s for"
          placeholder="Checkup"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="providerId"
          rules={{ deps: 'title' }}
          render={({ field: { value, onChange } }) => (
            <ContactField label="Provider" kind="doctor" value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={control}
          name="start"
          render={({ field: { value, onChange } }) => (
            <DateTimeField label="When" value={value} onChange={onChange} />
          )}
        />
      </Card>
      <TimeZoneNote />
      <Card>
        <FormTextField
          control={control}
          name="location"
          label="Place"
          hint="Clinic name or address."
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="driverId"
          render={({ field: { value, onChange } }) => (
            <MemberField label="Who’s driving" value={value} onChange={onChange} />
          )}
        />
      </Card>
      <QuestionFields control={control} />
      <Disclosure
        label="Notes after the visit"
        isInitiallyExpanded={Boolean(original?.appointment.notesAfter)}
        hasError={Boolean(form.formState.errors.notesAfter)}
      >
        <NoteCardField
          control={control}
          name="notesAfter"
          label="What the doctor said"
          placeholder="What the doctor said"
        />
      </Disclosure>
    </FormSheet>
  );
});
