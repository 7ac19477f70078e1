import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import type { RouteProps } from '../../components/routes';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { createNoteRule } from '../../domain/formRules';
import { saveVisitNotes } from '../../store/appointmentWrites';
import { FormSheet } from '../../ui/form/FormSheet';
import { NoteCardField } from '../../ui/form/NoteCardField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { Footnote } from '../../ui/Section';

const schema = type({ notesAfter: createNoteRule() });

export const VisitNotesSheet = observer(function VisitNotesSheet({
  route,
}: RouteProps<'VisitNotesForm'>) {
  const { appointmentId } = route.params;
  const binderStore = useBinderStore();
  const reportWrite = useWriteFeedback();
  const [original] = useState(() => ({
    id: appointmentId,
    notesAfter: binderStore.findRecord('appointment', appointmentId)?.notesAfter ?? '',
  }));
  const form = useSheetForm({
    schema,
    defaultValues: { notesAfter: original.notesAfter },
    save: ({ notesAfter }) => reportWrite(saveVisitNotes(binderStore, original, notesAfter)),
  });

  return (
    <FormSheet title="Visit notes" form={form}>
      <NoteCardField
        control={form.control}
        name="notesAfter"
        label="What the doctor said"
        placeholder="What did the doctor say?"
        autoFocus
      />
      <Footnote>
        Notes don’t change the medication list. If a medication changed, update it in Meds too.
      </Footnote>
    </FormSheet>
  );
});
