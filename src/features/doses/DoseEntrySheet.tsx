import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { parseDoseEntry, type DoseEntry } from '../../domain/doseEntry';
import { OUTCOME_LABELS } from '../../domain/doseText';
import { createNoteRule } from '../../domain/formRules';
import { formatQuantityNumber, getPluralUnit } from '../../domain/quantity';
import type { DoseEvent } from '../../domain/records';
import { getLocalDateTime } from '../../domain/time';
import { Card } from '../../ui/Card';
import { DateTimeField } from '../../ui/form/DateTimeFields';
import { FormSheet } from '../../ui/form/FormSheet';
import { SelectField } from '../../ui/form/SelectField';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { listOptions } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SkipReasonField } from './SkipReasonField';

const schema = type({
  status: "'given' | 'skipped'",
  givenAt: type({ date: 'string', time: 'string' }).or('null'),
  givenBy: 'string',
  quantityText: 'string',
  note: createNoteRule(),
});

interface DoseEntrySheetProps {
  title: string;
  /** Says which doses are being recorded. */
  header: ReactNode;
  /** Null hides the amount field, when several doses are recorded together. */
  quantity: Pick<DoseEvent, 'quantityThousandths' | 'unit'> | null;
  canSkip: boolean;
  /** Without `givenAt`, the time is the moment of saving. */
  initialEntry?: Partial<DoseEntry>;
  save: (entry: DoseEntry) => boolean;
  renderFooter?: (close: () => void) => ReactNode;
}

export const DoseEntrySheet = observer(function DoseEntrySheet({
  title,
  header,
  quantity,
  canSkip,
  initialEntry = {},
  save,
  renderFooter,
}: DoseEntrySheetProps) {
  const binderStore = useBinderStore();
  const { timeZone, today } = useTimeDisplay();
  const { device } = useServices();
  const initialGivenBy = initialEntry.givenBy ?? binderStore.access.memberId ?? '';
  const initialQuantity = quantity?.quantityThousandths ?? null;
  const form = useSheetForm({
    schema,
    defaultValues: {
      status: initialEntry.status ?? 'given',
      givenAt: null,
      givenBy: initialGivenBy,
      quantityText: initialQuantity === null ? '' : formatQuantityNumber(initialQuantity),
      note: initialEntry.note ?? '',
    },
    save: (values): boolean => {
      const quantityText = quantity && values.quantityText;
      // A skip hides the "Given by" field, so a member chosen there does not apply.
      const givenBy = values.status === 'skipped' ? initialGivenBy : values.givenBy;
      const result = parseDoseEntry({ ...values, givenBy, quantityText }, device.nowMs, timeZone);
      if (result.kind === 'valid') return save(result.entry);
      form.setError(result.fieldName, { message: result.reason });
      return false;
    },
  });
  const { control } = form;
  const [status, note, givenBy] = useWatch({ control, name: ['status', 'note', 'givenBy'] });
  const memberOptions = binderStore
    .listRecords('member')
    .filter((member) => member.status === 'active' || member.id === givenBy)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

  return (
    <FormSheet title={title} form={form}>
      {header}
      {canSkip && (
        <SegmentedControl
          label="What happened"
          options={listOptions(OUTCOME_LABELS)}
          value={status}
          onChange={(value) => form.setValue('status', value, { shouldDirty: true })}
        />
      )}
      <Card>
        {status === 'given' && quantity && (
          <FormTextField
            control={control}
            name="quantityText"
            label={`Amount given, in ${getPluralUnit(quantity.unit)}`}
            keyboardType="decimal-pad"
            returnKeyType="done"
            autoFocus={initialQuantity === null}
          />
        )}
        {status === 'given' && (
          <Controller
            control={control}
            name="givenAt"
            render={({ field, fieldState }) => (
              <DateTimeField
                label="When"
                value={
                  field.value ?? getLocalDateTime(initialEntry.givenAt ?? device.nowMs, timeZone)
                }
                maximumDate={today}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        )}
        {status === 'given' && memberOptions.length > 1 && (
          <SelectField
            label="Given by"
            options={memberOptions}
            value={givenBy}
            onChange={(value) => form.setValue('givenBy', value, { shouldDirty: true })}
          />
        )}
        {status === 'skipped' && (
          <SkipReasonField
            note={note}
            onChange={(value) => form.setValue('note', value, { shouldDirty: true })}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
          multiline
        />
      </Card>
      <TimeZoneNote />
      {renderFooter?.(form.close)}
    </FormSheet>
  );
});
