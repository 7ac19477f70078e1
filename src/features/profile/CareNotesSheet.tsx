import { type } from 'arktype';
import { observer } from 'mobx-react-lite';

import { createNoteRule } from '../../domain/formRules';
import { Card } from '../../ui/Card';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { CARE_NOTES } from './careNotes';
import { useProfileForm } from './useProfileForm';

const schema = type({
  familyAlerts: createNoteRule(),
  usualMentalState: createNoteRule(),
  mobility: createNoteRule(),
  sensoryNotes: createNoteRule(),
});

export const CareNotesSheet = observer(function CareNotesSheet() {
  const form = useProfileForm(
    schema,
    ({ familyAlerts, usualMentalState, mobility, sensoryNotes }) => ({
      familyAlerts,
      usualMentalState,
      mobility,
      sensoryNotes,
    }),
  );
  return (
    <FormSheet title="Good to know" form={form}>
      {CARE_NOTES.map((field) => (
        <Card key={field.name}>
          <FormTextField {...field} control={form.control} multiline />
        </Card>
      ))}
    </FormSheet>
  );
});
