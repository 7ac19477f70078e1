import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import type { RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { useShareText } from '../../components/useShareText';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import {
  convertLogDraft,
  createLogDraft,
  createLogDraftSchema,
  formatLogEntryMessage,
  type LogDraft,
} from '../../domain/logEntry';
import { getRemoteZoneLabel } from '../../services/timeDisplay';
import { saveLogEntry } from '../../store/logEntries';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { NoteCardField } from '../../ui/form/NoteCardField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { Footnote, Section } from '../../ui/Section';
import { HorizontalStack } from '../../ui/Stack';
import { FlaggedEntryNotice } from './FlaggedEntryNotice';
import { FlagToggle } from './FlagToggle';
import { OccurredAtField } from './OccurredAtField';
import { PainScoreField } from './PainScoreField';

export const LogEntrySheet = observer(function LogEntrySheet({
  route,
}: RouteProps<'LogEntryForm'>) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device, platform } = useServices();
  const reportWrite = useWriteFeedback();
  const deleteRecord = useDeleteRecord();
  const shareText = useShareText();
  const [entry] = useState(() =>
    binderStore.findRecordIncludingDeleted('logEntry', route.params.logEntryId),
  );
  const [schema] = useState(() => createLogDraftSchema(display.timeZone, () => device.nowMs));
  const form = useSheetForm({
    schema,
    defaultValues: createLogDraft(entry),
    save: (draft) => {
      if (!reportWrite(saveLogEntry(binderStore, entry, draft))) return false;
      platform.toasts.show({ message: 'Note saved' });
      return true;
    },
  });
  const { control } = form;
  const [hasFall, hasPain, hasConfusion] = useWatch({
    control,
    name: ['hasFall', 'hasPain', 'hasConfusion'],
  });

  const setFlag = (name: 'hasFall' | 'hasPain' | 'hasConfusion', value: boolean) => {
    platform.haptics.play('selection');
    form.setValue(name, value, { shouldDirty: true });
    if (value) form.clearErrors('text');
  };
  const shareDraft = async (draft: LogDraft) => {
    const fields = convertLogDraft(draft, entry?.occurredAt ?? device.nowMs, display.timeZone);
    const zoneLabel = getRemoteZoneLabel(binderStore, device);
    const message = formatLogEntryMessage(fields, binderStore.binder.name, display, zoneLabel);
    await shareText(message);
  };

  return (
    <FormSheet title={entry ? 'Edit note' : 'New note'} form={form}>
      {entry && <ConflictNotice targetId={entry.id} />}
      <NoteCardField
        control={control}
        name="text"
        label="Note"
        placeholder={`How is ${binderStore.binder.name} doing?`}
        autoFocus={!entry}
      />
      <Section title="Anything to flag?">
        <HorizontalStack overflow="stack">
          <FlagToggle kind="fall" value={hasFall} onChange={(value) => setFlag('hasFall', value)} />
          <FlagToggle kind="pain" value={hasPain} onChange={(value) => setFlag('hasPain', value)} />
          <FlagToggle
            kind="confusion"
            value={hasConfusion}
            onChange={(value) => setFlag('hasConfusion', value)}
          />
        </HorizontalStack>
      </Section>
      {hasPain && (
        <Controller
          control={control}
          name="painScore"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PainScoreField value={value} error={error?.message} onChange={onChange} />
          )}
        />
      )}
      <Controller
        control={control}
        name="chosenTime"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <OccurredAtField
            savedOccurredAt={entry?.occurredAt}
            value={value}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
      <TimeZoneNote />
      {(hasFall || hasPain || hasConfusion) && (
        <FlaggedEntryNotice onShare={() => void form.handleSubmit(shareDraft)()} />
      )}
      <Footnote>Flagged notes appear on the emergency page for 7&nbsp;days.</Footnote>
      {entry && (
        <DeleteButton
          label="Delete note"
          onPress={() => {
            if (deleteRecord('logEntry', entry.id, 'Note deleted')) form.close();
          }}
        />
      )}
    </FormSheet>
  );
});
