import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import { Controller } from 'react-hook-form';

import { useTimeDisplay } from '../../components/BinderContext';
import { createNameRule, createNoteRule } from '../../domain/formRules';
import { profileSchema } from '../../domain/records/profile';
import { Card } from '../../ui/Card';
import { OptionalDateField } from '../../ui/form/DateTimeFields';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { useProfileForm } from './useProfileForm';

/** Starts the picker near an older adult's year, which saves scrolling through decades. */
const INITIAL_BIRTH_DATE = '1945-01-01';

const schema = type({
  fullName: createNameRule(),
  birthDate: profileSchema.get('birthDate'),
  sex: createNameRule(),
  language: createNameRule(),
  address: createNoteRule(),
  preferredHospital: createNameRule(),
});

export const IdentitySheet = observer(function IdentitySheet() {
  const { today } = useTimeDisplay();
  const form = useProfileForm(
    schema,
    ({ fullName, birthDate, sex, language, address, preferredHospital }) => ({
      fullName,
      birthDate,
      sex,
      language,
      address,
      preferredHospital,
    }),
  );
  const { control } = form;
  return (
    <FormSheet title="Personal details" form={form}>
      <Card>
        <FormTextField
          control={control}
          name="fullName"
          label="Full name"
          hint="As it appears on their insurance card."
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="birthDate"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <OptionalDateField
              label="Date of birth"
              value={value}
              onChange={onChange}
              initialDate={INITIAL_BIRTH_DATE}
              maximumDate={today}
              error={error?.message}
            />
          )}
        />
        <FormTextField control={control} name="sex" label="Sex" />
        <FormTextField control={control} name="language" label="Language" autoCapitalize="words" />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="address"
          label="Address"
          autoCapitalize="words"
          multiline
        />
        <FormTextField
          control={control}
          name="preferredHospital"
          label="Preferred hospital"
          autoCapitalize="words"
        />
      </Card>
    </FormSheet>
  );
});
