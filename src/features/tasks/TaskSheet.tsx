import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import { MemberField } from '../../components/MemberField';
import type { RouteProps } from '../../components/routes';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { createNameRule } from '../../domain/formRules';
import { saveTask } from '../../store/tasks';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { OptionalDateField } from '../../ui/form/DateTimeFields';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';

const schema = type({
  title: createNameRule('Enter what needs doing.'),
  assigneeId: 'string | null',
  dueDate: 'string | null',
});

export const TaskSheet = observer(function TaskSheet({ route }: RouteProps<'TaskForm'>) {
  const binderStore = useBinderStore();
  const { today } = useTimeDisplay();
  const reportWrite = useWriteFeedback();
  const deleteRecord = useDeleteRecord();
  const [task] = useState(() => binderStore.findRecord('task', route.params.taskId));
  const form = useSheetForm({
    schema,
    defaultValues: {
      title: task?.title ?? '',
      assigneeId: task?.assigneeId ?? null,
      dueDate: task?.dueDate ?? null,
    },
    save: (fields) => reportWrite(saveTask(binderStore, task, fields)),
  });

  return (
    <FormSheet title={task ? 'Edit task' : 'New task'} form={form}>
      {task && <ConflictNotice targetId={task.id} />}
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          label="What needs doing"
          placeholder="Pick up refill"
          returnKeyType="done"
          autoFocus={!task}
        />
        <Controller
          control={form.control}
          name="assigneeId"
          render={({ field: { value, onChange } }) => (
            <MemberField label="Who’s doing it" value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={form.control}
          name="dueDate"
          render={({ field: { value, onChange } }) => (
            <OptionalDateField
              label="Due date"
              initialDate={today}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
      {task && (
        <DeleteButton
          label="Delete task"
          onPress={() => {
            if (deleteRecord('task', task.id, 'Task deleted')) form.close();
          }}
        />
      )}
    </FormSheet>
  );
});
